import type { Format } from "./format";
import type { MilestoneKind } from "./model";

interface Wording {
    /** Reads well alone, and before "is next". */
    name: string;
    headline: string;
    cheer: string;
    /** Follows "I" or "I just". */
    deed: string;
}

export function milestoneWording(kind: MilestoneKind, format: Format): Wording {
    const thousand = format.words(1000);
    const wordings: Record<MilestoneKind, Wording> = {
        firstThousand: {
            name: "The first thousand",
            headline: `Your first ${thousand}`,
            cheer: "Starting is the part most people never do. You just did it.",
            deed: `wrote the first ${thousand} of my novel`,
        },
        streak7: {
            name: "A seven-day streak",
            headline: "Seven days in a row",
            cheer: "A week of showing up. This is how novels get written.",
            deed: "reached a 7-day writing streak on my novel",
        },
        percent25: {
            name: "The first quarter",
            headline: "A quarter of the way",
            cheer: "Not long ago this was a blank page.",
            deed: "passed 25% of my novel",
        },
        percent50: {
            name: "Halfway",
            headline: "Halfway there",
            cheer: "From here on, there is more behind you than ahead.",
            deed: "passed 50% of my novel",
        },
        percent75: {
            name: "Three quarters",
            headline: "Three quarters done",
            cheer: "You came through the long middle. The ending is in sight.",
            deed: "passed 75% of my novel",
        },
        target: {
            name: "The finish",
            headline: "You reached your target",
            cheer: "You said you would write it, and you wrote it.",
            deed: "reached the target for my novel",
        },
    };
    return wordings[kind];
}

interface Success {
    kind: MilestoneKind;
    total: number;
    targetWords: number;
    reachedToday: boolean;
}

/** Built from numbers alone, so no manuscript text can be in it. */
export function successMessage({ kind, total, targetWords, reachedToday }: Success, format: Format): string {
    const { deed } = milestoneWording(kind, format);
    const figures = `${format.number(total)} of ${format.words(targetWords)}`;
    return reachedToday ? `I just ${deed}: ${figures}.` : `I ${deed}, and it now stands at ${figures}.`;
}
