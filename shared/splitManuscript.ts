import { separateChapters } from "./combinedFile";
import { readHeading, type Heading } from "./headings";
import type { ChapterText } from "./model";
import { fitTitle, MAX_TITLE_LENGTH } from "./names";
import { countWords } from "./words";

/** A heading, from its first line to just past its last. */
type Placed = Heading & { start: number; end: number };

const WRAPPED_LINE_LENGTH = 55;
const SENTENCE_END = /[.!?…。”"’»*_)]$/;
const MOST_WORDS_BETWEEN_ENTRIES = 8;

const isBlank = (line = "") => line.trim() === "";

function findCandidates(lines: string[]): Placed[] {
    const found: Placed[] = [];
    lines.forEach((line, start) => {
        const heading = readHeading(line);
        if (!heading) return;
        const above = lines[start - 1]?.trim() ?? "";
        const midSentence =
            above.length >= WRAPPED_LINE_LENGTH && !SENTENCE_END.test(above) && found.at(-1)?.end !== start;
        if (midSentence && heading.level === 0) return;

        const below = lines[start + 1]?.trim() ?? "";
        const title = `${heading.title} ${below}`;
        const wraps =
            heading.level === 0 && line.length >= WRAPPED_LINE_LENGTH && below !== "" && isBlank(lines[start + 2]);
        if (wraps && !readHeading(below) && title.length <= MAX_TITLE_LENGTH)
            found.push({ ...heading, title, start, end: start + 2 });
        else found.push({ ...heading, start, end: start + (/^(={3,}|-{3,})$/.test(below) ? 2 : 1) });
    });
    return found;
}

function hasProse(lines: string[], heading: Placed, next: Placed | undefined): boolean {
    let words = 0;
    for (let index = heading.end; index < (next?.start ?? lines.length); index++) {
        const line = lines[index]?.trim() ?? "";
        words += countWords(line);
        if (words > MOST_WORDS_BETWEEN_ENTRIES || (SENTENCE_END.test(line) && /\p{Ll}/u.test(line))) return true;
    }
    return false;
}

/** A contents list is a run of headings with no prose between them, whose first entry comes again later. */
function withoutContents(lines: string[], headings: Placed[]): Placed[] {
    const lastIndexOf = new Map(headings.map(({ key }, index) => [key, index]));
    let first: Placed | undefined;
    return headings.filter((heading, index) => {
        const comesAgain = (lastIndexOf.get(heading.key) ?? index) > index;
        const previous = headings[index - 1];
        const opened = first;
        if (!hasProse(lines, heading, headings[index + 1])) {
            if (!opened && comesAgain) first = heading;
            else if (opened?.key === heading.key && !comesAgain) first = undefined;
            return first === undefined;
        }
        // The list's last entry is followed by the rest of the front matter, so it looks like a chapter.
        first = undefined;
        const continuesList = comesAgain || heading.number === (previous?.number ?? NaN) + 1;
        return !opened || opened.key === heading.key || !continuesList;
    });
}

/** A bare numeral is a heading only where it counts up with its neighbours and nothing else marks the chapters. */
function withoutStrayNumerals(headings: Placed[]): Placed[] {
    const numerals = headings.filter(({ style }) => style === "numeral");
    const others = headings.filter(
        ({ style, number }) => style === "markdown" || (style === "named" && number !== null)
    );
    const countsUp = ({ number }: Placed, index: number) =>
        numerals[index - 1]?.number === Number(number) - 1 || numerals[index + 1]?.number === Number(number) + 1;
    const kept = new Set(others.length > 1 ? [] : numerals.filter(countsUp));
    return headings.filter((heading) => heading.style !== "numeral" || kept.has(heading));
}

/** In Markdown, the book's title, part titles and scene titles stay in the text. */
function withoutOtherLevels(lines: string[], headings: Placed[]): Placed[] {
    const chapterLevel = headings.find(({ style, level }) => style === "named" && level > 0)?.level ?? Infinity;
    return headings.filter((heading, index) => {
        if (heading.style !== "markdown") return true;
        const next = headings[index + 1];
        const onlyIntroduces =
            next && (next.level > heading.level || next.level === 0) && !hasProse(lines, heading, next);
        return heading.level <= chapterLevel && !onlyIntroduces;
    });
}

function textBetween(lines: string[], from: number, to = lines.length): string {
    let [start, end] = [from, to];
    while (start < end && isBlank(lines[start])) start++;
    while (start < end && isBlank(lines[end - 1])) end--;
    return lines.slice(start, end).join("\n");
}

/** Splits a text at its chapter headings. They become the titles, and only blank lines around them are dropped. */
export function splitManuscript({ title, text }: ChapterText): ChapterText[] {
    const ours = separateChapters(text);
    if (ours) return ours.map((chapter) => ({ ...chapter, title: fitTitle(chapter.title) }));

    const lines = text.split("\n");
    const headings = withoutOtherLevels(lines, withoutContents(lines, withoutStrayNumerals(findCandidates(lines))));
    if (!headings[0]) return [{ title, text }];

    const frontMatter = textBetween(lines, 0, headings[0].start);
    return [
        ...(frontMatter ? [{ title: "Front matter", text: frontMatter }] : []),
        ...headings.map((heading, index) => ({
            title: fitTitle(heading.title),
            text: textBetween(lines, heading.end, headings[index + 1]?.start),
        })),
    ];
}
