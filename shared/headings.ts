import { MAX_TITLE_LENGTH } from "./names";

export interface Heading {
    style: "named" | "numeral" | "markdown";
    title: string;
    /** The same for a heading and for its entry in a contents list. */
    key: string;
    number: number | null;
    /** How many `#` it has. */
    level: number;
}

const UNITS =
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
        " "
    );
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const ROMAN_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

const NUMBER_WORD = `(?:${[...UNITS, ...TENS, "hundred"].join("|")})\\b`;
const ROMAN = "(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})";
const NUMBER = `\\d{1,4}|${NUMBER_WORD}(?:[ -](?:and )?${NUMBER_WORD})*|${ROMAN}`;
const NAMED = new RegExp(
    `^(?:(?:chapter|chapitre|kapitel|cap[ií]tulo|capitolo)\\s+(${NUMBER})|(prolog|[eé]pilog)(?:ue)?)(?![\\p{L}\\d'’])(.*)$`,
    "iu"
);
const NUMERAL = new RegExp(`^(\\d{1,3}|${ROMAN.toUpperCase()})\\.?$`);
const MARKDOWN = /^(#{1,6})\s+(.*?)(?:\s+#+)?$/;
/** What may follow the number: nothing, a mark and a title, or a title that is not the rest of a sentence. */
const SUBTITLE = /^$|^\s*[.:—–-](?!\d)|^\s+[\p{Lu}\d“‘"'(].*(?<![.,;])$/u;

function valueOf(numeral: string): number {
    const text = numeral.toLowerCase();
    if (/^\d/.test(text)) return Number(text);
    if (/^[ivxlc]+$/.test(text)) {
        const values = Array.from(text, (letter) => ROMAN_VALUES[letter] ?? 0);
        return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
    }
    return text.split(/[ -]/).reduce((sum, word) => {
        if (word === "hundred") return (sum || 1) * 100;
        return sum + (TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : UNITS.indexOf(word) + 1);
    }, 0);
}

/** Reads a line that looks like a chapter heading. Whether it is one depends on what is around it. */
export function readHeading(line: string): Heading | null {
    const trimmed = line.trim();
    if (trimmed === "" || trimmed.length > MAX_TITLE_LENGTH) return null;

    const [, hashes = "", marked = trimmed] = MARKDOWN.exec(trimmed) ?? [];
    const title = marked.replace(/^([*_]{1,2})(.+)\1$/, "$2");
    const heading = (style: Heading["style"], numeral: string | undefined, name = title): Heading => {
        const number = numeral ? valueOf(numeral) : null;
        return { style, title, number, key: String(number ?? name.toLowerCase()), level: hashes.length };
    };

    const [, numeral, name, rest = ""] = NAMED.exec(title) ?? [];
    if ((numeral || name) && SUBTITLE.test(rest)) return heading("named", numeral, name);
    const bare = NUMERAL.exec(title)?.[1];
    if (hashes) return /[\p{L}\d]/u.test(title) ? heading("markdown", bare) : null;
    return bare ? heading("numeral", bare) : null;
}
