import type { Chapter, Novel } from "@inkpace/shared/model";
import { findInChapters, type TextMatch } from "@inkpace/shared/search";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { SPACE } from "@/constants/layout";
import { goBack, pageOf } from "@/hooks/routes";
import { useApp, useFormat } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { TextBox } from "../inputs/TextField";
import { Column } from "../ui/Flow";
import { Loading } from "../ui/Loading";
import { Message } from "../ui/Message";
import { Divider } from "../ui/Row";
import { ListScreen } from "../ui/Screen";
import { Tap } from "../ui/Tap";
import { Type } from "../ui/Type";

const MOST_MATCHES_LISTED = 1000;

function MatchRow({ chapter, from, to, before, found, after }: TextMatch & { chapter: Chapter }) {
    const { stores } = useApp();
    function jump() {
        stores.search.setState({ jump: { chapterId: chapter.id, anchor: from, caret: to } });
        router.dismissTo(pageOf(chapter.projectId, "write", { chapter: chapter.id }));
    }
    return (
        <Tap testID="search-match" onPress={jump} style={styles.match}>
            <Type as="caption" numberOfLines={1}>
                {chapter.title}
            </Type>
            <Type as="manuscript">
                {before}
                <Type as="manuscript" style={{ backgroundColor: usePalette().match }}>
                    {found}
                </Type>
                {after}
            </Type>
        </Tap>
    );
}

export function SearchScreen({ novel: { project } }: { novel: Novel }) {
    const { library, desk, stores } = useApp();
    const { number } = useFormat();
    const typed = useStore(stores.search, ({ query }) => query);
    const sought = useDeferredValue(typed.trim() && typed);
    const manuscript = useQuery({
        queryKey: ["manuscript", project.id],
        queryFn: () => desk.saveOrRefuse().then(() => library.readManuscript(project.id, { skipMissing: true })),
    });
    const chapters = manuscript.data?.chapters;
    const result = useMemo(
        () => (chapters && sought ? findInChapters(chapters, sought, MOST_MATCHES_LISTED) : null),
        [chapters, sought]
    );

    function summary(count: number): string {
        if (count <= 1) return count === 0 ? "No matches. Try fewer words." : "1 match";
        return `${number(count)} matches${count > MOST_MATCHES_LISTED ? `. These are the first ${number(MOST_MATCHES_LISTED)}.` : ""}`;
    }

    return (
        <ListScreen
            title="Search the novel"
            back={goBack}
            list={{
                data: result?.matches,
                ItemSeparatorComponent: Divider,
                renderItem: ({ item }) => <MatchRow {...item} />,
            }}>
            <Column gap="m">
                <TextBox
                    autoFocus
                    label="Search for"
                    placeholder="A name, a word, a phrase"
                    autoCapitalize="none"
                    autoCorrect={false}
                    returnKeyType="search"
                    value={typed}
                    onChange={(query) => stores.search.setState({ query })}
                />
                <Loading query={manuscript} label="Reading your chapters" attempt="read this novel" />
                <Message as="caption">{result && summary(result.count)}</Message>
            </Column>
        </ListScreen>
    );
}

const styles = StyleSheet.create({ match: { paddingVertical: SPACE.m } });
