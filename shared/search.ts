/** The source of a regular expression that finds this text as typed, with any style of quotation mark. */
export function searchPattern(query: string): string {
    return query
        .replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&")
        .replace(/['‘’]/g, "['‘’]")
        .replace(/["“”]/g, '["“”]');
}

export interface TextMatch {
    from: number;
    to: number;
    before: string;
    found: string;
    after: string;
}

const CONTEXT_BEFORE = 32;
const CONTEXT_AFTER = 72;

function matchAt(text: string, from: number, to: number): TextMatch {
    const before = text.slice(Math.max(0, from - CONTEXT_BEFORE), from).replace(/\s+/g, " ");
    const after = text.slice(to, to + CONTEXT_AFTER).replace(/\s+/g, " ");
    return {
        from,
        to,
        before: from > CONTEXT_BEFORE ? before.replace(/^(\S* |[\udc00-\udfff]?)/, "…") : before.trimStart(),
        found: text.slice(from, to),
        after: to + CONTEXT_AFTER < text.length ? after.replace(/( \S*|[\ud800-\udbff]?)$/, "…") : after,
    };
}

/** Counts every match, in any case, and describes the first `most`. */
export function findInChapters<Chapter extends { text: string }>(
    chapters: readonly Chapter[],
    query: string,
    most: number
) {
    const pattern = new RegExp(searchPattern(query), "giu");
    const matches: (TextMatch & { chapter: Chapter })[] = [];
    let count = 0;
    for (const chapter of chapters) {
        for (const { index, 0: found } of chapter.text.matchAll(pattern)) {
            if (count++ < most) matches.push({ ...matchAt(chapter.text, index, index + found.length), chapter });
        }
    }
    return { count, matches };
}
