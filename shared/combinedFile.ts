import type { ChapterText } from "./model";

const SHORTEST_RULE = 24;

/**
 * The whole novel as one text, with the title and each chapter's title underlined. The underline is longer than any
 * line of dashes in the novel, so that nothing the writer typed can be taken for a heading when it is read back.
 */
export function combineChapters(title: string, chapters: readonly ChapterText[]): string {
    let length = SHORTEST_RULE;
    for (const text of chapters.flatMap((chapter) => [chapter.title, chapter.text])) {
        for (const [dashes] of text.matchAll(/^-+$/gm)) length = Math.max(length, dashes.length + 1);
    }
    const sections = chapters.map((chapter) => `${chapter.title}\n${"-".repeat(length)}\n\n${chapter.text}`);
    return `${[`${title}\n${"=".repeat(length)}`, ...sections].join("\n\n\n")}\n`;
}

/** The chapters that `combineChapters` was given, or null if the text did not come from there. */
export function separateChapters(text: string): ChapterText[] | null {
    const length = /^[^\n]+\n(=+)\n\n\n/.exec(text)?.[1]?.length ?? 0;
    if (length < SHORTEST_RULE) return null;

    const [opening = "", ...parts] = text
        .replace(/\n$/, "")
        .split(new RegExp(`\\n{1,3}([^\\n]+)\\n-{${length}}(?:\\n\\n?|$)`));
    if (parts.length === 0 || !opening.endsWith("=")) return null;
    return parts.flatMap((title, index) => (index % 2 === 0 ? [{ title, text: parts[index + 1] ?? "" }] : []));
}
