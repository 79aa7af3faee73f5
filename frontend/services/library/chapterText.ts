import type { Chapter, ChapterKey, Novel } from "@inkpace/shared/model";
import { fitTitle } from "@inkpace/shared/names";
import { losesMuchText } from "@inkpace/shared/textLoss";
import type { Version } from "@inkpace/shared/versions";
import { countWords } from "@inkpace/shared/words";
import { createVersionFiles, type CountedText } from "@/storage/versionFiles";
import { readChapterFile, withChapter } from "./outsideChanges";
import { chapterIn, replacing, type Shelf } from "./shelf";

/** A break this long starts a new sitting, even with the chapter left open. */
const SITTING_BREAK_MS = 30 * 60_000;

export interface Edit {
    text: string;
    wordCount: number;
    caret: number;
    /** The time of the last keystroke, which decides the day. */
    typedAt: Date;
}

export interface OpenChapter {
    chapter: Chapter;
    /** The text as it was read or last saved from here. */
    savedText(): string;
    /** True once something else has given the chapter other text. */
    isStale(): boolean;
    save(edit: Edit): Promise<void>;
}

export function chapterTextActions(shelf: Shelf) {
    const versions = createVersionFiles(shelf.files);
    const keepVersion = (chapter: Chapter, text: CountedText) => versions.keep(chapter, text, shelf.calendar.now());
    const latest = ({ projectId, id }: ChapterKey) =>
        shelf.novels.get(projectId)?.chapters.find((chapter) => chapter.id === id);

    function openAs(opened: Chapter, openedText: string): OpenChapter {
        let saved: CountedText = { ...opened, text: openedText };
        // Holding down delete loses a little at each save, so loss is also measured from the fullest text since the last version.
        let fullest = saved;
        let lastTypedAt = -Infinity;
        const differs = (chapter?: Chapter) => !!chapter?.fileStamp && chapter.textHash !== saved.textHash;

        async function keepWhatIsAtRisk(chapter: Chapter, { text, typedAt }: Edit) {
            const isNewSitting = Math.abs(typedAt.getTime() - lastTypedAt) >= SITTING_BREAK_MS;
            if (fullest !== saved && fullest.text.length > text.length && losesMuchText(fullest.text, text)) {
                await keepVersion(chapter, fullest);
                fullest = saved;
            }
            if (isNewSitting || losesMuchText(saved.text, text)) await keepVersion(chapter, saved);
        }

        async function save(novel: Novel, chapter: Chapter, edit: Edit) {
            const { text, wordCount, caret, typedAt } = edit;
            await keepWhatIsAtRisk(chapter, edit);

            const chapters = [{ ...chapter, wordCount, caret, updatedAt: typedAt.toISOString() }];
            const texts = new Map([[chapter.id, text]]);
            const theirs = differs(chapter) ? await readChapterFile(shelf, chapter) : text;
            if (theirs !== text) {
                const copy = shelf.newChapter(
                    chapter.projectId,
                    fitTitle(chapter.title, " (changed elsewhere)"),
                    chapter.wordCount
                );
                chapters.push(copy);
                texts.set(copy.id, theirs);
            }

            try {
                await shelf.commit({
                    novel: {
                        ...replacing(novel, chapter, ...chapters),
                        project: { ...novel.project, lastChapterId: chapter.id },
                    },
                    texts,
                    own: { origin: "written", difference: wordCount - saved.wordCount, at: typedAt },
                });
            } finally {
                // A save can be decided and still fail to move its file; it is then ours all the same.
                const now = latest(chapter);
                if (now && now !== chapter) {
                    saved = { ...now, text };
                    lastTypedAt = typedAt.getTime();
                    if (text.length >= fullest.text.length) fullest = saved;
                }
            }
            if (theirs !== text) {
                const message = `“${chapter.title}” changed both here and elsewhere. Both are kept: the other text is the next chapter.`;
                shelf.onNotice({ projectId: chapter.projectId, message });
            }
        }

        return {
            chapter: opened,
            savedText: () => saved.text,
            isStale: () => differs(latest(opened)),
            save: (edit) => withChapter(shelf, opened, (novel, chapter) => save(novel, chapter, edit)),
        };
    }

    return {
        openChapter: (key: ChapterKey): Promise<OpenChapter> =>
            withChapter(shelf, key, async (_, chapter) => openAs(chapter, await readChapterFile(shelf, chapter))),

        rememberCaret: (key: ChapterKey, caret: number) =>
            shelf.withNovel(key.projectId, async (novel) => {
                const chapter = chapterIn(novel, key.id);
                if (chapter.caret !== caret)
                    await shelf.commit({ novel: replacing(novel, chapter, { ...chapter, caret }) });
            }),

        listVersions: versions.list,
        readVersion: versions.read,

        restoreVersion: (key: ChapterKey, version: Version) =>
            withChapter(shelf, key, async (novel, chapter) => {
                const text = await versions.read(chapter, version);
                if (chapter.fileStamp)
                    await keepVersion(chapter, { ...chapter, text: await readChapterFile(shelf, chapter) });
                const restored = {
                    ...chapter,
                    wordCount: countWords(text),
                    caret: text.length,
                    updatedAt: shelf.calendar.now().toISOString(),
                };
                await shelf.commit({
                    novel: replacing(novel, chapter, restored),
                    texts: new Map([[chapter.id, text]]),
                    own: { origin: "restored", difference: restored.wordCount - chapter.wordCount },
                });
            }),
    };
}
