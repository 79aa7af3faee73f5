import type { Chapter, Novel } from "@inkpace/shared/model";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { dashboardOf } from "@/hooks/routes";
import { useNovels } from "@/hooks/useNovels";
import { ObstacleScreen } from "./ObstacleScreen";

/** Makes a route of a screen about one novel. */
export function withNovel(NovelScreen: ComponentType<{ novel: Novel }>) {
    return function NovelRoute() {
        const { id } = useLocalSearchParams<{ id: string }>();
        const novel = useNovels().find(({ project }) => project.id === id);
        if (novel) return <NovelScreen key={id} novel={novel} />;
        return (
            <ObstacleScreen
                title="This novel isn’t here"
                message="It was deleted, or it is on another device."
                back="/"
            />
        );
    };
}

/** Makes a route of a screen about one chapter. */
export function withChapter(ChapterScreen: ComponentType<{ novel: Novel; chapter: Chapter }>) {
    return withNovel(function ChapterRoute({ novel }) {
        const chapterId = useLocalSearchParams<{ chapter: string }>().chapter;
        const chapter = novel.chapters.find(({ id }) => id === chapterId);
        if (chapter) return <ChapterScreen novel={novel} chapter={chapter} />;
        return (
            <ObstacleScreen
                title="This chapter isn’t here"
                message="It may have been deleted."
                back={dashboardOf(novel.project.id)}
            />
        );
    });
}
