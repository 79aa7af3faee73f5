const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

// Every script keeps its digits in runs of ten that begin at zero.
function toAsciiDigit(digit: string): string {
    const codePoint = digit.codePointAt(0) ?? 0;
    let value = 0;
    while (isDigit(codePoint - value - 1)) value++;
    return String(value % 10);
}

/** Reads `50000`, `50,000`, `50.000`, `50 000` or `1,00,000`. Anything else, such as `50.5`, is null. */
export function parseCount(typed: string): number | null {
    const text = typed.trim().replace(/\p{Nd}/gu, toAsciiDigit);
    const isWhole = /^\d+$/.test(text) || /^\d{1,3}([,.'’٬\s])(?:\d{2,3}\1)*\d{3}$/.test(text);
    return isWhole ? Number(text.replace(/\D/g, "")) : null;
}

export const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** How full a bar or ring is, from 0 to 1. */
export const fractionOf = (part: number, whole: number): number => (whole > 0 ? clamp(part / whole, 0, 1) : 0);

export const percentOf = (part: number, whole: number): number => Math.floor((part * 100) / whole);
