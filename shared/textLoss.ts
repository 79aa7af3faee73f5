const MUCH_CHARACTERS = 800;
const MUCH_SHARE = 1 / 3;
const TRIFLE_CHARACTERS = 16;
const STRIDES = [4096, 64, 1];

/** Drops the start and the end that both texts share. */
function differingParts(before: string, after: string): [string, string] {
    const room = Math.min(before.length, after.length);
    let head = 0;
    let tail = 0;
    const atHead = (text: string, size: number) => text.slice(head, head + size);
    const atTail = (text: string, size: number) => text.slice(text.length - tail - size, text.length - tail);
    for (const size of STRIDES) {
        while (head + size <= room && atHead(before, size) === atHead(after, size)) head += size;
    }
    for (const size of STRIDES) {
        while (head + tail + size <= room && atTail(before, size) === atTail(after, size)) tail += size;
    }
    return [before.slice(head, before.length - tail), after.slice(head, after.length - tail)];
}

/** The pieces of each list that the other has no match for. */
function unmatched(before: string[], after: string[]): [string[], string[]] {
    const spare = new Map<string, number>();
    for (const piece of after) spare.set(piece, (spare.get(piece) ?? 0) + 1);
    const take = (piece: string) => {
        const left = spare.get(piece) ?? 0;
        if (left > 0) spare.set(piece, left - 1);
        return left > 0;
    };
    return [before.filter((piece) => !take(piece)), after.filter(take)];
}

// Pairs, because any two pieces of prose share most of their single words.
function wordPairs(paragraphs: string[]): string[] {
    const words = paragraphs.join(" ").match(/\S+/g) ?? [];
    return words.map((word, index) => `${word} ${words[index + 1] ?? ""}`);
}

/** Whether enough of `before` was cut or written over that it is worth keeping. Moved paragraphs are no loss. */
export function losesMuchText(before: string, after: string): boolean {
    if (!/\S/.test(after)) return /\S/.test(before);
    const much = Math.min(MUCH_CHARACTERS, Math.max(TRIFLE_CHARACTERS, before.length * MUCH_SHARE));
    const [removed, inserted] = differingParts(before, after);
    if (removed.length < much) return false;
    if (removed.length - inserted.length >= much) return true;

    const [goneParagraphs, newParagraphs] = unmatched(removed.split("\n"), inserted.split("\n"));
    const [gonePairs] = unmatched(wordPairs(goneParagraphs), wordPairs(newParagraphs));
    return gonePairs.reduce((lost, pair) => lost + pair.indexOf(" ") + 1, 0) >= much;
}
