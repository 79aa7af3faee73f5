import type { Chapter, Novel } from "@inkpace/shared/model";
import { fractionOf } from "@inkpace/shared/numbers";
import { progressOf } from "@inkpace/shared/progress";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { EDITOR, SIZE, SPACE } from "@/constants/layout";
import { dashboardOf } from "@/hooks/routes";
import { useApp, useFormat, useSettings, useToday } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { IconButton } from "../inputs/IconButton";
import { Appear } from "../ui/Appear";
import { flow, Line } from "../ui/Flow";
import { Heading } from "../ui/Heading";
import { Hairline } from "../ui/ProgressBar";
import { Type } from "../ui/Type";

interface Props {
    novel: Novel;
    chapter: Chapter;
    wordsAtOpening: number;
    onThemeChange(): void;
    onMenu(): void;
}

export function EditorBar({ novel, chapter, wordsAtOpening, onThemeChange, onMenu }: Props) {
    const { stores } = useApp();
    const { netWords, unsavedWords } = useStore(stores.desk);
    const { netToday, todayGoal } = progressOf(novel, useToday());
    const { paper, today } = usePalette();
    const written = useFormat().signed(netWords - wordsAtOpening);
    const otherTheme = useSettings().theme === "dark" ? "light" : "dark";

    function switchTheme() {
        stores.settings.setState({ theme: otherTheme });
        onThemeChange();
    }

    return (
        <Appear style={{ backgroundColor: paper }}>
            <Line gap="xs" style={styles.bar}>
                <IconButton
                    icon="chevron-left"
                    label="Back"
                    onPress={() => router.dismissTo(dashboardOf(chapter.projectId))}
                />
                <Heading as="body" aria-level={1} numberOfLines={1} maxFontSizeMultiplier={1.6} style={flow.fill}>
                    {chapter.title}
                </Heading>
                <Type
                    as="caption"
                    testID="sitting-words"
                    maxFontSizeMultiplier={1.6}
                    accessibilityHint="Words since you opened the editor">
                    {written}
                </Type>
                <IconButton
                    icon={otherTheme === "dark" ? "moon" : "sun"}
                    tone="muted"
                    label={`Switch to ${otherTheme} theme`}
                    onPress={switchTheme}
                />
                <IconButton icon="more-horizontal" tone="muted" label="Menu" onPress={onMenu} />
            </Line>
            <Hairline label="Today’s goal" fraction={fractionOf(netToday + unsavedWords, todayGoal)} color={today} />
        </Appear>
    );
}

const styles = StyleSheet.create({ bar: { height: EDITOR.barHeight - SIZE.hairline, paddingHorizontal: SPACE.xs } });
