import type { SprintRecord } from "./model";

export const SPRINT_MINUTES = [5, 10, 15, 25] as const;

export const wordsPerMinute = ({ words, minutes }: Pick<SprintRecord, "words" | "minutes">): number =>
    Math.round((words / minutes) * 10) / 10;

/** The fastest sprint so far; of equals, the first. */
export function bestSprint(sprints: readonly SprintRecord[]): SprintRecord | undefined {
    return [...sprints].sort((a, b) => b.words / b.minutes - a.words / a.minutes)[0];
}

const SENTENCE_BREAK = /(?:[.!?…]["'’”»)\]]*\s+|[。！？][」』]*)(?=[^\s」』])/g;
const ABBREVIATION = /\b(?:Mrs?|Ms|Dr|St)$/;

/** Where the last sentence of a paragraph begins. A sentence stays open until the next has a first character. */
export function lastSentenceStart(paragraph: string): number {
    let start = 0;
    for (const match of paragraph.matchAll(SENTENCE_BREAK)) {
        const next = match.index + match[0].length;
        const carriesOn = /\p{Ll}/u.test(paragraph.charAt(next)) && /["'’”»…]/.test(match[0]);
        if (!carriesOn && !ABBREVIATION.test(paragraph.slice(Math.max(0, match.index - 4), match.index))) start = next;
    }
    return start;
}
