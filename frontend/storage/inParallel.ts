import pLimit from "p-limit";

/** Hears how much is done, from 0 to 1. */
export type OnProgress = (done: number) => void;

/** Maps a step's own progress onto its part of the whole. */
export const partOf =
    (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
    (done) =>
        onProgress?.(from + done * (to - from));

/** Works on a few items at a time. After a failure it starts no more, and rejects only when nothing is still running. */
export async function inParallel<Item, Result>(
    items: readonly Item[],
    work: (item: Item) => Promise<Result>,
    onProgress?: OnProgress
): Promise<Result[]> {
    const results: Result[] = [];
    const failures: unknown[] = [];
    let finished = 0;
    await pLimit(8).map(items, async (item, index) => {
        if (failures.length > 0) return;
        try {
            results[index] = await work(item);
            onProgress?.(++finished / items.length);
        } catch (error) {
            failures.push(error);
        }
    });
    if (failures.length > 0) throw failures[0];
    return results;
}
