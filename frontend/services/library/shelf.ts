import { newlyReached } from "@inkpace/shared/milestones";
import type { Chapter, Novel } from "@inkpace/shared/model";
import { Refusal } from "@inkpace/shared/Refusal";
import { streaksOf } from "@inkpace/shared/streaks";
import { tallyChange } from "@inkpace/shared/tallies";
import { totalWords } from "@inkpace/shared/words";
import pLimit, { type LimitFunction } from "p-limit";
import { openNovelStorage, type StorageAdapters } from "@/storage/novelStorage";
import type { NovelChange } from "@/storage/stageChange";
import type { Calendar } from "../calendar";
import { createSignal } from "../signal";

export interface LibraryAdapters extends StorageAdapters {
    calendar: Calendar;
    newId(): string;
}

interface Change extends NovelChange {
    /** The part of the change in words that is the writer's own doing. The rest counts as imported, with no sheet. */
    own?: { origin: "written" | "restored"; difference: number; at?: Date };
}

/** Something the writer should know that they did not do themselves. */
export interface Notice {
    projectId: string | null;
    message: string;
}

export type Shelf = Awaited<ReturnType<typeof openShelf>>;

export function chapterIn(novel: Novel, chapterId: string): Chapter {
    const chapter = novel.chapters.find(({ id }) => id === chapterId);
    if (!chapter) throw new Refusal("This chapter has been deleted.");
    return chapter;
}

/** The novel with one chapter swapped for any number of others. */
export const replacing = (novel: Novel, chapter: Chapter, ...replacements: Chapter[]): Novel => ({
    ...novel,
    chapters: novel.chapters.flatMap((one) => (one.id === chapter.id ? replacements : [one])),
});

/** What every change to a novel goes through: its turn, its tally, its milestones, and the news of it. */
export async function openShelf(adapters: LibraryAdapters, onNotice: (notice: Notice) => void) {
    const { calendar } = adapters;
    const storage = await openNovelStorage(adapters);
    const turns = new Map<string, LimitFunction>();
    const changed = createSignal();

    function withProgress({ novel, own }: Change): Novel {
        const before = storage.novels.get(novel.project.id);
        const at = own?.at ?? calendar.now();
        const day = calendar.dayOf(at);
        const total = totalWords(novel.chapters);
        const totalBefore = before ? totalWords(before.chapters) : (novel.tallies.at(-1)?.wordsAtEndOfDay ?? 0);
        const imported = total - totalBefore - (own?.difference ?? 0);

        let tallies = tallyChange(novel.tallies, { day, totalBefore, difference: imported, origin: "imported" });
        if (own) tallies = tallyChange(tallies, { ...own, day, totalBefore: totalBefore + imported });

        const standing = { total, targetWords: novel.project.targetWords, ...streaksOf(novel.project, tallies, day) };
        const reached = newlyReached(novel.milestones, standing).map((kind) => ({
            kind,
            reachedAt: at.toISOString(),
            shared: false,
            seen: own?.origin !== "written",
        }));
        const project = own || imported !== 0 ? { ...novel.project, updatedAt: at.toISOString() } : novel.project;
        return { ...novel, project, tallies, milestones: [...novel.milestones, ...reached] };
    }

    function current(projectId: string): Novel {
        const novel = storage.novels.get(projectId);
        if (!novel) throw new Refusal("This novel has been deleted.");
        return novel;
    }

    /** Runs work on one project's files, after all the work asked for earlier. */
    function inTurn<Result>(projectId: string, work: () => Promise<Result>): Promise<Result> {
        const turn = turns.get(projectId) ?? pLimit(1);
        turns.set(projectId, turn);
        return turn(async () => {
            const before = storage.novels.get(projectId);
            try {
                await storage.settle(projectId);
                return await work();
            } finally {
                if (storage.novels.get(projectId) !== before) changed.emit();
            }
        });
    }

    return {
        ...adapters,
        novels: storage.novels,
        onChange: changed.subscribe,
        onNotice,
        inTurn,
        remove: storage.remove,

        /** A project that can't be settled now is tried again before its next use, and holds up no other. */
        async finishInterruptedWork(): Promise<void> {
            for (const projectId of storage.unsettled()) await inTurn(projectId, async () => {}).catch(() => undefined);
        },

        withNovel: <Result>(projectId: string, work: (novel: Novel) => Promise<Result>) =>
            inTurn(projectId, () => work(current(projectId))),

        async commit(change: Change): Promise<Novel> {
            await storage.save({ ...change, novel: withProgress(change) });
            return current(change.novel.project.id);
        },

        /** It gets its number and its file when it is committed with a text. */
        newChapter: (projectId: string, title: string, wordCount = 0): Chapter => ({
            id: adapters.newId(),
            projectId,
            title,
            wordCount,
            position: 0,
            filePath: "",
            updatedAt: calendar.now().toISOString(),
            textHash: "",
            fileStamp: null,
            caret: 0,
        }),
    };
}
