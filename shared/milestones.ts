import { daysSpanned, earlierDay } from "./days";
import { MILESTONE_KINDS, type Day, type Milestone, type MilestoneKind, type Novel } from "./model";
import { fractionOf } from "./numbers";
import { daysWritten, streaksOf } from "./streaks";
import { netWords } from "./tallies";

const STREAK_DAYS = 7;

type Reached = readonly Pick<Milestone, "kind">[];

interface Standing {
    targetWords: number;
    total: number;
    streak: number;
}

function wordsFor(kind: Exclude<MilestoneKind, "streak7">, targetWords: number): number {
    if (kind === "firstThousand") return 1000;
    return Math.ceil(targetWords * { percent25: 0.25, percent50: 0.5, percent75: 0.75, target: 1 }[kind]);
}

const unreached = (reached: Reached) => MILESTONE_KINDS.filter((kind) => !reached.some((one) => one.kind === kind));

export const newlyReached = (reached: Reached, { targetWords, total, streak }: Standing): MilestoneKind[] =>
    unreached(reached).filter((kind) =>
        kind === "streak7" ? streak >= STREAK_DAYS : total >= wordsFor(kind, targetWords)
    );

export const highestFirst = (kinds: readonly MilestoneKind[]): MilestoneKind[] =>
    MILESTONE_KINDS.filter((kind) => kinds.includes(kind)).reverse();

export interface NextMilestone {
    kind: MilestoneKind;
    /** Days for the streak, words for the others. */
    distance: number;
    /** How much of the way from the one before is done. */
    fraction: number;
}

export function nextMilestone(reached: Reached, { targetWords, total, streak }: Standing): NextMilestone | null {
    const open = unreached(reached);
    const marks = MILESTONE_KINDS.filter((kind) => kind !== "streak7")
        .map((kind) => ({ kind, words: wordsFor(kind, targetWords) }))
        .reverse()
        .sort((a, b) => a.words - b.words);
    const next = marks.find(({ kind, words }) => words > total && open.includes(kind));
    if (next) {
        const from = Math.max(0, ...marks.map(({ words }) => words).filter((words) => words <= total));
        return { kind: next.kind, distance: next.words - total, fraction: fractionOf(total - from, next.words - from) };
    }
    if (!open.includes("streak7") || total >= targetWords) return null;
    return { kind: "streak7", distance: Math.max(1, STREAK_DAYS - streak), fraction: fractionOf(streak, STREAK_DAYS) };
}

/** The road up to a day: how long it took, its best day and its best streak. */
export function recapOf({ project, tallies }: Novel, lastDay: Day) {
    const soFar = tallies.filter((tally) => tally.date <= lastDay);
    const firstDay = earlierDay(project.startDate, daysWritten(soFar)[0] ?? lastDay);
    return {
        days: daysSpanned(firstDay, lastDay),
        bestDay: Math.max(0, ...soFar.map(netWords)),
        bestStreak: streaksOf(project, soFar, lastDay).bestStreak,
    };
}
