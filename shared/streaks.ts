import { addDays, daysBetween } from "./days";
import type { DailyTally, Day, Goal } from "./model";
import { isRestDay } from "./restDays";

/** How many writing days lie between two days, counted no further than `most`. */
export function daysMissed(goal: Goal, after: Day, before: Day, most = 1): number {
    const gap = daysBetween(after, before);
    let missed = 0;
    for (let offset = 1; offset < gap && missed < most; offset++) {
        if (!isRestDay(goal, addDays(after, offset))) missed++;
    }
    return missed;
}

export const daysWritten = (tallies: readonly DailyTally[]): Day[] =>
    tallies.filter((tally) => tally.wordsAdded > 0).map((tally) => tally.date);

/** A streak that ended yesterday still stands all of today. */
export function streaksOf(
    goal: Goal,
    tallies: readonly DailyTally[],
    today: Day
): { streak: number; bestStreak: number } {
    let run = 0;
    let bestStreak = 0;
    let previous: Day | undefined;
    for (const day of daysWritten(tallies)) {
        run = previous && daysMissed(goal, previous, day) === 0 ? run + 1 : 1;
        bestStreak = Math.max(bestStreak, run);
        previous = day;
    }
    return { streak: previous && daysMissed(goal, previous, today) === 0 ? run : 0, bestStreak };
}
