import type { ChangeSet, Text } from "@codemirror/state";
import { countWords, isWhitespace } from "@inkpace/shared/words";

/** Widens a position to the nearest whitespace on one side. */
function edgeOfRun(doc: Text, position: number, direction: -1 | 1): number {
    const { from, text } = doc.lineAt(position);
    let index = position - from - (direction < 0 ? 1 : 0);
    while (index >= 0 && index < text.length && !isWhitespace(text.charCodeAt(index))) index += direction;
    return from + index + (direction < 0 ? 1 : 0);
}

/** How many words a change adds, found by recounting only what it touched. */
export function wordDifference(before: Text, after: Text, changes: ChangeSet): number {
    const spans: { from: number; to: number; shiftBefore: number; shiftAfter: number }[] = [];
    changes.iterChangedRanges((fromBefore, toBefore, fromAfter, toAfter) => {
        const last = spans.at(-1);
        const to = last && toBefore <= last.to ? last.to : edgeOfRun(before, toBefore, 1);
        const shiftAfter = toAfter - toBefore;
        if (last && fromBefore <= last.to) Object.assign(last, { to, shiftAfter });
        else
            spans.push({
                from: edgeOfRun(before, fromBefore, -1),
                to,
                shiftBefore: fromAfter - fromBefore,
                shiftAfter,
            });
    });
    return spans.reduce(
        (sum, { from, to, shiftBefore, shiftAfter }) =>
            sum +
            countWords(after.sliceString(from + shiftBefore, to + shiftAfter)) -
            countWords(before.sliceString(from, to)),
        0
    );
}
