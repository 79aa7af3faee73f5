import { daysBetween, daysSpanned } from "./days";
import type { Day, Goal, Novel } from "./model";
import { fractionOf, percentOf } from "./numbers";
import { isRestDay, writingDaysLeft } from "./restDays";
import { streaksOf } from "./streaks";
import { netWords, tallyOn, wordsCut } from "./tallies";
import { totalWords } from "./words";

export type Status = "Complete" | "Deadline passed" | "Ahead" | "On track" | "Behind";

export const durationOf = (goal: Pick<Goal, "startDate" | "deadline">): number =>
    daysSpanned(goal.startDate, goal.deadline);

/** Where an even pace would stand at the end of a day. */
export const idealTotal = (goal: Goal, day: Day): number =>
    (goal.targetWords * Math.min(daysSpanned(goal.startDate, day), durationOf(goal))) / durationOf(goal);

export function statusOf(goal: Goal, total: number, today: Day): Status {
    if (total >= goal.targetWords) return "Complete";
    if (today > goal.deadline) return "Deadline passed";
    // Whole numbers on both sides, so that no rounding decides a boundary.
    const shortfall = goal.targetWords * daysSpanned(goal.startDate, today) - total * durationOf(goal);
    if (shortfall <= 0) return "Ahead";
    return shortfall * 100 <= 5 * goal.targetWords * durationOf(goal) ? "On track" : "Behind";
}

const spread = (words: number, days: number) => (words <= 0 || days === 0 ? 0 : Math.ceil(words / days));

/** What each writing day from `today` on asks for, starting from this total. */
export const dailyShare = (goal: Goal, total: number, today: Day): number =>
    spread(goal.targetWords - total, writingDaysLeft(goal, today));

export type Progress = ReturnType<typeof progressOf>;

export function progressOf(
    { project, chapters, tallies }: Pick<Novel, "chapters" | "tallies"> & { project: Goal },
    today: Day
) {
    const total = totalWords(chapters);
    const tally = tallyOn(tallies, today);
    const netToday = netWords(tally);
    const status = statusOf(project, total, today);
    const daysLeft = daysSpanned(today, project.deadline);
    const daysElapsed = daysSpanned(project.startDate, today);
    const resting = isRestDay(project, today);
    const todayGoal = resting ? 0 : dailyShare(project, total - netToday, today);

    return {
        total,
        remaining: Math.max(0, project.targetWords - total),
        percent: percentOf(total, project.targetWords),
        status,
        daysLeft,
        daysElapsed,
        startsIn: Math.max(0, daysBetween(today, project.startDate)),
        requiredPace: status === "Deadline passed" ? null : spread(project.targetWords - total, daysLeft),
        averagePace: Math.round(total / Math.max(1, daysElapsed)),
        netToday,
        writtenToday: tally?.wordsAdded ?? 0,
        cutToday: tally ? wordsCut(tally) : 0,
        resting,
        /** 0 on a day that asks for nothing. */
        todayGoal,
        todayFraction: fractionOf(netToday, Math.max(1, todayGoal)),
        goalMet: netToday >= todayGoal,
        ...streaksOf(project, tallies, today),
    };
}
