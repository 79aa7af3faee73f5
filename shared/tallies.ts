import { daysBetween, daysSpanned } from "./days";
import type { DailyTally, Day } from "./model";

export interface WordChange {
    day: Day;
    /** The project's total before the change. */
    totalBefore: number;
    difference: number;
    /** Imported words move the total without being that day's writing. Restored ones first undo that day's cuts. */
    origin: "written" | "imported" | "restored";
}

export const netWords = (tally: DailyTally | undefined): number =>
    tally ? tally.wordsAtEndOfDay - tally.wordsAtStartOfDay : 0;

export const wordsCut = (tally: DailyTally): number => tally.wordsAdded - netWords(tally);

export const tallyOn = (tallies: readonly DailyTally[], day: Day): DailyTally | undefined =>
    tallies.find((tally) => tally.date === day);

const shifted = (tally: DailyTally, by: number): DailyTally => ({
    ...tally,
    wordsAtStartOfDay: tally.wordsAtStartOfDay + by,
    wordsAtEndOfDay: tally.wordsAtEndOfDay + by,
});

function changed(tally: DailyTally, { difference, origin }: WordChange): DailyTally {
    const net = { written: difference, imported: 0, restored: Math.min(difference, wordsCut(tally)) }[origin];
    return {
        date: tally.date,
        wordsAtStartOfDay: tally.wordsAtStartOfDay + difference - net,
        wordsAtEndOfDay: tally.wordsAtEndOfDay + difference,
        wordsAdded: tally.wordsAdded + (origin === "written" ? Math.max(0, difference) : 0),
    };
}

/** Adds a change to its day. Tallies that it leaves alone keep their identity. */
export function tallyChange(tallies: readonly DailyTally[], change: WordChange): readonly DailyTally[] {
    const { day, totalBefore, difference } = change;
    if (difference === 0) return tallies;

    // After a flight west there are later days; they keep their net words and start from the new total.
    const later = tallies.filter((tally) => tally.date > day);
    const opening = later[0]?.wordsAtStartOfDay ?? totalBefore;
    const before = tallyOn(tallies, day) ?? {
        date: day,
        wordsAtStartOfDay: opening,
        wordsAtEndOfDay: opening,
        wordsAdded: 0,
    };
    const after = changed(before, change);
    return [...tallies.filter((tally) => tally.date < day), after, ...later.map((tally) => shifted(tally, difference))];
}

/** The project's total at the end of each day from `first` to `last`. */
export function totalsByDay(tallies: readonly DailyTally[], first: Day, last: Day): number[] {
    const totals = new Array<number>(daysSpanned(first, last)).fill(0);
    for (const tally of tallies) {
        totals.fill(Math.max(0, tally.wordsAtEndOfDay), Math.max(0, daysBetween(first, tally.date)));
    }
    return totals;
}

/** Each day's net words from `first` to `last`, with a negative day as 0. */
export function wordsByDay(tallies: readonly DailyTally[], first: Day, last: Day): number[] {
    const words = new Array<number>(daysSpanned(first, last)).fill(0);
    for (const tally of tallies) {
        if (tally.date >= first && tally.date <= last)
            words[daysBetween(first, tally.date)] = Math.max(0, netWords(tally));
    }
    return words;
}
