import type { Chapter } from "@inkpace/shared/model";
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";
import { ICON_OVERHANG, SIZE, SPACE } from "@/constants/layout";
import { pageOf } from "@/hooks/routes";
import { useFormat } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { IconButton } from "../inputs/IconButton";
import { flow } from "../ui/Flow";
import { Icon } from "../ui/Icon";
import { Divider } from "../ui/Row";
import { Tap } from "../ui/Tap";
import { Type } from "../ui/Type";

export const ChapterRow = memo(function ChapterRow({
    chapter,
    onMenu,
}: {
    chapter: Chapter;
    onMenu(chapter: Chapter): void;
}) {
    const { id, projectId, title, wordCount, fileStamp } = chapter;
    const format = useFormat();
    return (
        <View testID="chapter-row" style={{ backgroundColor: usePalette().page }}>
            <View style={[flow.line, styles.row]}>
                <Sortable.Handle>
                    <View testID="drag-handle" style={[flow.center, styles.handle]}>
                        <Icon small name="menu" tone="muted" />
                    </View>
                </Sortable.Handle>
                <Tap
                    aria-label={`${title}, ${fileStamp ? format.words(wordCount) : "file missing"}`}
                    onPress={() => router.navigate(pageOf(projectId, "write", { chapter: id }))}
                    style={[flow.fill, flow.line, styles.open]}>
                    <Type numberOfLines={2} style={flow.fill}>
                        {title}
                    </Type>
                    <Type as="caption" tone={fileStamp ? "muted" : "danger"}>
                        {fileStamp ? format.number(wordCount) : "File missing"}
                    </Type>
                </Tap>
                <IconButton
                    icon="more-horizontal"
                    tone="muted"
                    label={`More options for ${title}`}
                    onPress={() => onMenu(chapter)}
                />
            </View>
            <Divider />
        </View>
    );
});

const styles = StyleSheet.create({
    row: { marginHorizontal: -ICON_OVERHANG },
    handle: { width: SIZE.target, height: SIZE.control },
    open: { gap: SPACE.m, paddingVertical: SPACE.s },
});
