import type { Chapter, Novel } from "@inkpace/shared/model";
import { router } from "expo-router";
import type { EditorLink } from "@/editor/editorLink";
import { toast } from "@/stores/toast";
import { useApp } from "./useApp";
import { useTask } from "./useTask";

/** The ways from the open chapter to another. The editor stays mounted, so it keeps the focus and the keyboard. */
export function useChapterCommands({ chapters }: Novel, chapter: Chapter, link: EditorLink) {
    const { library, desk } = useApp();
    const task = useTask();
    const show = ({ id }: Chapter) => router.setParams({ chapter: id });

    function switchTo(attempt: string, next: () => Promise<Chapter>) {
        return task.run(attempt, () => {
            link.send({ type: "switching" });
            return next().then(show);
        });
    }

    function step(by: 1 | -1) {
        const neighbour = chapters[chapter.position - 1 + by];
        if (neighbour) void switchTo("open that chapter", async () => neighbour);
        else toast.say(`This is the ${by === 1 ? "last" : "first"} chapter.`);
    }

    return {
        nextChapter: () => step(1),
        previousChapter: () => step(-1),
        newChapter: () => switchTo("add a chapter", () => library.addChapter(chapter.projectId)),
        splitAt: (caret: number) =>
            task.run("split this chapter", async () => {
                await desk.saveOrRefuse();
                show(await library.splitChapter(chapter, caret));
            }),
    };
}
