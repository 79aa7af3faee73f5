import type { Chapter, Novel } from "@inkpace/shared/model";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import type { EditorLink } from "@/editor/editorLink";
import { toast } from "@/stores/toast";
import { useApp } from "./useApp";
import { useTask } from "./useTask";

/** The ways from the open chapter to another. The editor stays mounted, so it keeps the focus and the keyboard. */
export function useChapterCommands({ chapters }: Novel, chapter: Chapter, link: EditorLink) {
    const { library, desk } = useApp();
    const task = useTask();
    // A second shortcut can come before the screen has caught up with the first.
    const headedFor = useRef(chapter.position);
    useEffect(() => void (headedFor.current = chapter.position), [chapter.position]);

    function show({ id, position }: Chapter) {
        headedFor.current = position;
        router.setParams({ chapter: id });
    }

    function step(by: 1 | -1) {
        const neighbour = chapters[headedFor.current - 1 + by];
        if (!neighbour) return toast.say(`This is the ${by === 1 ? "last" : "first"} chapter.`);
        link.send({ type: "switching" });
        show(neighbour);
    }

    return {
        nextChapter: () => step(1),
        previousChapter: () => step(-1),
        newChapter: () =>
            task.run("add a chapter", async () => {
                link.send({ type: "switching" });
                show(await library.addChapter(chapter.projectId));
            }),
        splitAt: (caret: number) =>
            task.run("split this chapter", async () => {
                await desk.saveOrRefuse();
                show(await library.splitChapter(chapter, caret));
            }),
    };
}
