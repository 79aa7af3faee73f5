import type { ContestGoal } from "./contestCode";
import { earlierDay, laterDay } from "./days";
import type { Format } from "./format";
import type { Day, Friend, Novel } from "./model";
import { totalsByDay } from "./tallies";
import { totalWords } from "./words";

/** Comes from the project, so friends still know the writer after a change of name or phone. */
export const entrantId = (novel: Novel): string => novel.project.id.slice(-12);

export const latestTotal = (friend: Friend): number => friend.totals.at(-1) ?? 0;

/** The writer as their friends will see them. */
export function ownEntry(novel: Novel, name: string, now: Date, today: Day): Friend {
    const { targetWords, startDate, deadline } = novel.project;
    const history = totalsByDay(novel.tallies, startDate, laterDay(startDate, earlierDay(today, deadline)));
    const totals = [...history.slice(0, -1), totalWords(novel.chapters)];
    return { id: entrantId(novel), name, sentAt: now.toISOString(), targetWords, startDate, deadline, totals };
}

const sameGoal = (a: ContestGoal, b: ContestGoal) =>
    a.targetWords === b.targetWords && a.startDate === b.startDate && a.deadline === b.deadline;

/** The novels that a friend's progress most likely belongs with. */
export function likelyNovels(novels: readonly Novel[], friend: Friend): readonly Novel[] {
    const following = novels.filter(({ friends }) => friends.some(({ id }) => id === friend.id));
    const alike = novels.filter(({ project }) => sameGoal(project, friend));
    return [following, alike].find((found) => found.length > 0) ?? novels;
}

export const isOutdated = (novel: Novel, friend: Friend): boolean =>
    novel.friends.some((known) => known.id === friend.id && known.sentAt > friend.sentAt);

export interface Standing {
    place: number;
    total: number;
    targetWords: number;
    /** Null for the writer. */
    friend: Friend | null;
}

/** Most words first. Equal totals share a place. */
export function standingsOf(novel: Novel): Standing[] {
    const entries = [
        { total: totalWords(novel.chapters), targetWords: novel.project.targetWords, friend: null },
        ...novel.friends.map((friend) => ({ total: latestTotal(friend), targetWords: friend.targetWords, friend })),
    ].sort((a, b) => b.total - a.total);
    return entries.map((entry) => ({ ...entry, place: 1 + entries.findIndex(({ total }) => total === entry.total) }));
}

export function inviteMessage(goal: ContestGoal, link: string, format: Format): string {
    const dates = `from ${format.day(goal.startDate)} to ${format.day(goal.deadline)}`;
    return `Write a novel with me: ${format.words(goal.targetWords)}, ${dates}. Open the link, or paste this message into Inkpace.\n${link}`;
}

export function progressMessage(entry: Friend, link: string, format: Format): string {
    const figures = `${format.number(latestTotal(entry))} of ${format.words(entry.targetWords)}`;
    return `${entry.name} is at ${figures}. Open the link, or paste this message into Inkpace, to see the standings.\n${link}`;
}
