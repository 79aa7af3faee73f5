const UNCLASSIFIED = 0;
const SPACE = 1;
const LETTER_OR_DIGIT = 2;
const OTHER = 3;

function classify(character: string): number {
    if (/\p{White_Space}/u.test(character)) return SPACE;
    return /[\p{L}\p{Nd}]/u.test(character) ? LETTER_OR_DIGIT : OTHER;
}

// Remembering each character's class makes counting several times faster than matching words.
const classes = new Uint8Array(0x10000);

function classOf(codePoint: number): number {
    const known = classes[codePoint] ?? classify(String.fromCodePoint(codePoint));
    return known === UNCLASSIFIED ? (classes[codePoint] = classify(String.fromCharCode(codePoint))) : known;
}

export const isWhitespace = (charCode: number): boolean => classOf(charCode) === SPACE;

/** Counts the runs of non-whitespace that hold at least one letter or digit. */
export function countWords(text: string): number {
    let words = 0;
    let runIsCounted = false;
    for (let index = 0; index < text.length; index++) {
        let code = text.charCodeAt(index);
        if (code >= 0xd800 && code <= 0xdbff) code = text.codePointAt(index) ?? code;
        const kind = classOf(code);
        if (kind === SPACE) {
            runIsCounted = false;
        } else if (kind === LETTER_OR_DIGIT && !runIsCounted) {
            runIsCounted = true;
            words++;
        }
    }
    return words;
}

export const totalWords = (chapters: readonly { wordCount: number }[]): number =>
    chapters.reduce((total, chapter) => total + chapter.wordCount, 0);
