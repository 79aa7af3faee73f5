import { addDays, daysBetween, earlierDay, laterDay } from "./days";
import type { Day, Goal, Novel } from "./model";
import { clamp } from "./numbers";
import { dailyShare, durationOf, progressOf } from "./progress";
import { deadlineProblem, isTarget, MAX_DAYS_AFTER_START } from "./projectForm";
import { daysWritten } from "./streaks";
import { wordsByDay } from "./tallies";

const RECENT_DAYS = 7;
const FURTHEST_FINISH_DAYS = 730;
const MOST_WORDS_A_DAY = 10_000;
const TARGET_STEP = 100;

/** Words a day over the last seven days. Today is not over, so it joins them only once it helps. */
export function recentPace({ project, tallies }: Novel, today: Day): number {
    const began = earlierDay(project.startDate, daysWritten(tallies)[0] ?? today);
    const paceUpTo = (last: Day) => {
        const days = wordsByDay(tallies, laterDay(began, addDays(last, 1 - RECENT_DAYS)), last);
        return days.reduce((sum, words) => sum + words, 0) / Math.max(1, days.length);
    };
    return Math.max(paceUpTo(today), paceUpTo(addDays(today, -1)));
}

/** Null once complete, or when too little was written lately to tell. */
export function projectedFinish(novel: Novel, today: Day): Day | null {
    const { remaining, netToday } = progressOf(novel, today);
    const pace = recentPace(novel, today);
    const stillToday = clamp(pace - netToday, 0, pace);
    const days = Math.max(0, Math.ceil((remaining - stillToday) / pace));
    return remaining > 0 && days <= FURTHEST_FINISH_DAYS ? addDays(today, days) : null;
}

export interface WayBack {
    kind: "moreEachDay" | "laterDeadline" | "smallerTarget";
    goal: Goal;
    wordsADay: number;
}

/** The plans open to a writer who is behind. Each passes the project form's rules. */
export function waysBack(novel: Novel, today: Day): WayBack[] {
    const { status, total, netToday, daysLeft } = progressOf(novel, today);
    if (status !== "Behind" && status !== "Deadline passed") return [];

    const { targetWords, startDate, deadline, restDays } = novel.project;
    const morningTotal = total - netToday;
    const planned = targetWords / durationOf(novel.project);
    // What the writer has shown they can keep up, but never so little that the book stalls.
    const pace = clamp(recentPace(novel, today), planned / 2, planned);

    const finish = addDays(today, Math.max(1, Math.ceil((targetWords - morningTotal) / pace) - 1));
    const newStart = daysBetween(startDate, finish) > MAX_DAYS_AFTER_START ? today : startDate;
    const later = { startDate: newStart, deadline: earlierDay(finish, addDays(newStart, MAX_DAYS_AFTER_START)) };
    const smaller = Math.floor(Math.max(total, morningTotal + pace * daysLeft) / TARGET_STEP) * TARGET_STEP;

    const canCatchUp = dailyShare(novel.project, morningTotal, today) <= Math.max(MOST_WORDS_A_DAY, 2 * planned);

    const offer = (kind: WayBack["kind"], possible: boolean, changes: Partial<Goal>): WayBack[] => {
        const goal = { targetWords, startDate, deadline, restDays, ...changes };
        return possible ? [{ kind, goal, wordsADay: dailyShare(goal, morningTotal, today) }] : [];
    };
    return [
        ...offer("moreEachDay", daysLeft > 0 && canCatchUp, {}),
        ...offer("laterDeadline", later.deadline > deadline && !deadlineProblem(later, today), later),
        ...offer("smallerTarget", smaller < targetWords && isTarget(smaller), { targetWords: smaller }),
    ];
}

/** A writer who has just chosen a plan is left to follow it for a week. */
export function shouldSuggestWayBack(novel: Novel, today: Day): boolean {
    const { replannedOn, deadline } = novel.project;
    const chosenLately = replannedOn !== null && daysBetween(replannedOn, today) < RECENT_DAYS;
    return waysBack(novel, today).length > 0 && (today > deadline || !chosenLately);
}
