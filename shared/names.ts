import { firstCharacters, oneLine, utf8Length } from "./plainText";

export const MAX_TITLE_LENGTH = 120;
export const MANIFEST_NAME = "project.txt";
const MAX_STEM_BYTES = 200;
const MAX_SLUG_LENGTH = 24;

export const cleanTitle = (typed: string): string => oneLine(typed).replace(/[/\\:*?"<>|]/g, "-");

/** A title that the app makes itself, cut to fit. */
export function fitTitle(text: string, ending = ""): string {
    return (firstCharacters(cleanTitle(text), MAX_TITLE_LENGTH - ending.length).trimEnd() || "Untitled") + ending;
}

/** The part of a file name that comes from a title, safe on every file system. */
export function fileStem(title: string): string {
    let stem = "";
    let bytes = 0;
    for (const character of cleanTitle(title)
        .replace(/\p{Cs}/gu, "")
        .normalize("NFC")) {
        bytes += utf8Length(character);
        if (bytes > MAX_STEM_BYTES) break;
        stem += character;
    }
    return stem.replace(/[.\s]+$/, "") || "Untitled";
}

export const chapterNumber = (position: number): string => String(position).padStart(2, "0");

export const chapterFileName = (position: number, title: string): string =>
    `${chapterNumber(position)} - ${fileStem(title)}.txt`;

export const fileNameOf = (path: string): string => path.slice(path.lastIndexOf("/") + 1);

export const titleFromFileName = (name: string): string =>
    fitTitle(
        name
            .normalize("NFC")
            .replace(/\.(txt|text|md|markdown)$/i, "")
            .replace(/^\d+ - /, "")
    );

/** Hidden files, Word's lock files and copies of the manifest are not chapters. */
export const isChapterFileName = (name: string): boolean =>
    /\.txt$/i.test(name) && !/^(\.|~\$|project( \(.*\))?\.txt$)/i.test(name);

/** Two names with the same key can be one file, on a file system that ignores case or accents' encoding. */
export const nameKey = (name: string): string => name.normalize("NFC").toLowerCase();

/** Puts `2` before `10`. Not every phone's Intl.Collator does. */
export function compareNaturally(a: string, b: string): number {
    const sortKey = (name: string) => nameKey(name).replace(/\d+/g, (digits) => digits.padStart(12, "0"));
    return Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b));
}

export function folderNameFor(title: string, id: string): string {
    const letters = title
        .normalize("NFKD")
        .replace(/[\p{M}'’]/gu, "")
        .toLowerCase();
    const slug = (letters.match(/[a-z0-9]+/g) ?? []).join("-").slice(0, MAX_SLUG_LENGTH).replace(/-$/, "");
    return `${slug || "novel"}-${id}`;
}

export const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

export function titleFromFolderName(folderName: string): string {
    const words = folderName.replace(UUID, "").replace(/-/g, " ");
    return fitTitle(words.replace(/(^| )[a-z]/g, (start) => start.toUpperCase()));
}

/** Carries on from the highest `Chapter N`, so that a delete never leads to two alike. */
export function nextChapterTitle(titles: readonly string[]): string {
    const numbers = titles.map((title) => Number(/^chapter (\d{1,4})\b/i.exec(title)?.[1] ?? 0));
    const highest = Math.max(0, ...numbers);
    const titlesAfterIt = highest === 0 ? titles.length : titles.length - 1 - numbers.lastIndexOf(highest);
    return `Chapter ${Math.max(highest, Math.min(titles.length, highest + titlesAfterIt)) + 1}`;
}
