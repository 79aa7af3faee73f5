import type { DailyTally, Day } from "./model";

export interface WordChange {
    day: Day;
    /** The project's total before the change. */
    totalBefore: number;
    difference: number;
    /** Imported words move the total without being that day's writing. */
    origin: "written" | "imported";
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

/** Adds a change to its day. Tallies that it leaves alone keep their identity. */
export function tallyChange(tallies: readonly DailyTally[], change: WordChange): readonly DailyTally[] {
    const { day, totalBefore, difference, origin } = change;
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
    const after =
        origin === "imported"
            ? shifted(before, difference)
            : {
                  ...before,
                  wordsAtEndOfDay: before.wordsAtEndOfDay + difference,
                  wordsAdded: before.wordsAdded + Math.max(0, difference),
              };
    return [...tallies.filter((tally) => tally.date < day), after, ...later.map((tally) => shifted(tally, difference))];
}
