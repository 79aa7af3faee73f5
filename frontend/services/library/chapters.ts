import type { Chapter, ChapterKey, ChapterText, Novel } from "@inkpace/shared/model";
import { fitTitle, nextChapterTitle } from "@inkpace/shared/names";
import { Refusal } from "@inkpace/shared/Refusal";
import { countWords } from "@inkpace/shared/words";
import type { OnProgress } from "@/storage/inParallel";
import { readChapterFile, withChapter } from "./outsideChanges";
import { chapterIn, replacing, type Shelf } from "./shelf";

/** A position from 1, or a step from wherever the chapter is when its turn comes. */
export type Place = number | "up" | "down";

const LONGEST_WORD = 40;

/** The nearest place to the caret that cuts no word, with the break between the halves left on the first. */
function splitPoint(text: string, caret: number): number {
    const gap = /^[ \n]*/.exec(text.slice(caret, caret + LONGEST_WORD))?.[0].length ?? 0;
    if (gap > 0 || caret >= text.length) return caret + gap;
    const before = caret < LONGEST_WORD ? ` ${text.slice(0, caret)}` : text.slice(caret - LONGEST_WORD, caret);
    return caret - (/\s(\S*)$/.exec(before)?.[1]?.length ?? 0);
}

export function chapterActions(shelf: Shelf) {
    function append(novel: Novel, additions: readonly ChapterText[], onProgress?: OnProgress) {
        const texts = new Map<string, string>();
        const added = additions.map(({ title, text }) => {
            const chapter = shelf.newChapter(novel.project.id, title, countWords(text));
            texts.set(chapter.id, text);
            return chapter;
        });
        return shelf.commit({ novel: { ...novel, chapters: [...novel.chapters, ...added] }, texts, onProgress });
    }

    return {
        addChapter: (projectId: string): Promise<Chapter> =>
            shelf.withNovel(projectId, async (novel) => {
                const next = await append(novel, [
                    { title: nextChapterTitle(novel.chapters.map(({ title }) => title)), text: "" },
                ]);
                return next.chapters.at(-1) as Chapter;
            }),

        importChapters: (projectId: string, chapters: readonly ChapterText[], onProgress?: OnProgress) =>
            shelf.withNovel(projectId, (novel) => append(novel, chapters, onProgress)),

        renameChapter: (key: ChapterKey, title: string) =>
            withChapter(shelf, key, (novel, chapter) =>
                shelf.commit({ novel: replacing(novel, chapter, { ...chapter, title: fitTitle(title) }) })
            ),

        deleteChapter: (key: ChapterKey, onProgress?: OnProgress) =>
            withChapter(shelf, key, (novel, chapter) => {
                const { project } = novel;
                return shelf.commit({
                    novel: {
                        ...replacing(novel, chapter),
                        project: project.lastChapterId === chapter.id ? { ...project, lastChapterId: null } : project,
                    },
                    own: { origin: "written", difference: -chapter.wordCount },
                    onProgress,
                });
            }),

        moveChapter: (key: ChapterKey, place: Place, onProgress?: OnProgress) =>
            withChapter(shelf, key, (novel, chapter) => {
                const position = typeof place === "number" ? place : chapter.position + (place === "up" ? -1 : 1);
                const chapters = [...replacing(novel, chapter).chapters];
                chapters.splice(Math.max(0, position - 1), 0, chapter);
                return shelf.commit({ novel: { ...novel, chapters }, onProgress });
            }),

        /** Gives the new chapter, which holds everything after the caret. */
        splitChapter: (key: ChapterKey, caret: number): Promise<Chapter> =>
            withChapter(shelf, key, async (novel, chapter) => {
                const text = await readChapterFile(shelf, chapter);
                const point = splitPoint(text, caret);
                const [head, tail] = [text.slice(0, point), text.slice(point)];
                if (!/\S/.test(head) || !/\S/.test(tail)) {
                    throw new Refusal(
                        "Put the cursor where the new chapter should begin, with some text on each side."
                    );
                }
                const first = { ...chapter, wordCount: countWords(head), caret: head.length };
                const second = shelf.newChapter(
                    chapter.projectId,
                    fitTitle(chapter.title, " (continued)"),
                    countWords(tail)
                );
                const texts = new Map([
                    [first.id, head],
                    [second.id, tail],
                ]);
                return chapterIn(
                    await shelf.commit({ novel: replacing(novel, chapter, first, second), texts }),
                    second.id
                );
            }),
    };
}
