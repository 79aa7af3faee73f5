import { daysSpanned, weekdayOf } from "./days";
import type { Day, Goal } from "./model";

function daysWithoutRest({ deadline, restDays }: Goal, from: Day): number {
    const days = daysSpanned(from, deadline);
    const timesItComes = (weekday: number) => Math.ceil((days - ((weekday - weekdayOf(from) + 7) % 7)) / 7);
    return restDays.reduce<number>((left, weekday) => left - timesItComes(weekday), days);
}

/** If only rest days remain before the deadline, they count as writing days. */
export const writingDaysLeft = (goal: Goal, from: Day): number =>
    daysWithoutRest(goal, from) || daysSpanned(from, goal.deadline);

export const isRestDay = (goal: Goal, day: Day): boolean =>
    goal.restDays.includes(weekdayOf(day)) && (day > goal.deadline || daysWithoutRest(goal, day) > 0);

/** The words each writing day asks for when the whole target is spread evenly. */
export const plannedPace = (goal: Goal): number => Math.ceil(goal.targetWords / writingDaysLeft(goal, goal.startDate));
