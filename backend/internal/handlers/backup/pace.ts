import pLimit from "p-limit";

const STEPS_AT_ONCE = 16;
const LARGE_FILE_BYTES = 1e6;

// For the whole process, to bound its memory.
const amongLargeFiles = pLimit(2);

/** Runs a round's steps in parallel, and starts no more once its time is up. The first few always run. */
export function createPace(timeLeftMs: number) {
    const deadline = performance.now() + timeLeftMs;
    let finishedAny = false;
    const failures: unknown[] = [];

    /** Whether every step ran. After a failure it waits for the steps under way, which need the lease. */
    return async <Item>(
        items: Iterable<Item>,
        step: (item: Item) => Promise<unknown>,
        bytesHeld: (item: Item) => number = () => 0
    ): Promise<boolean> => {
        async function attempt(item: Item) {
            if (failures.length > 0 || (finishedAny && performance.now() > deadline)) return false;
            await step(item).catch((error: unknown) => failures.push(error));
            finishedAny = true;
            return true;
        }
        const ran = await pLimit(STEPS_AT_ONCE).map([...items], (item) =>
            bytesHeld(item) > LARGE_FILE_BYTES ? amongLargeFiles(attempt, item) : attempt(item)
        );
        if (failures.length > 0) throw failures[0];
        return ran.every(Boolean);
    };
}

export type Pace = ReturnType<typeof createPace>;
