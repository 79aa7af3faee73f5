import type { Chapter } from "@inkpace/shared/model";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { SIZE, SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useApp";
import { Button } from "../inputs/Button";
import { Banner } from "../ui/Banner";
import { Column } from "../ui/Flow";
import { Notices } from "../ui/Notices";
import { Type } from "../ui/Type";
import { NotSaved } from "./NotSaved";

const LONG_CHAPTER_WORDS = 200_000;

/** They take their room from the text and never cover it. */
export function EditorBanners({ chapter, onSplit }: { chapter: Chapter; onSplit(): void }) {
    const format = useFormat();
    const [keepsLong, setKeepsLong] = useState(false);
    return (
        <Column gap="s" style={styles.banners}>
            <NotSaved />
            <Notices projectId={chapter.projectId} />
            {chapter.wordCount > LONG_CHAPTER_WORDS && !keepsLong && (
                <Banner onDismiss={() => setKeepsLong(true)}>
                    <Type>
                        This chapter is over {format.words(LONG_CHAPTER_WORDS)}. Two shorter ones would be easier to
                        find your way in.
                    </Type>
                    <Button kind="link" icon="scissors" label="Split chapter here" onPress={onSplit} />
                </Banner>
            )}
            <Column />
        </Column>
    );
}

const styles = StyleSheet.create({
    banners: { width: "100%", maxWidth: SIZE.column, alignSelf: "center", paddingHorizontal: SPACE.s },
});
