import { StateField, type EditorState, type Transaction } from "@codemirror/state";
import { lastSentenceStart } from "@inkpace/shared/sprints";

const LONGEST_SENTENCE = 2_000;

function sentenceStartAtCaret({ doc, selection }: EditorState): number {
    const caret = selection.main.from;
    const from = Math.max(doc.lineAt(caret).from, caret - LONGEST_SENTENCE);
    return from + lastSentenceStart(doc.sliceString(from, caret));
}

/** Everything before this position is locked. It follows the writer's typing, and never moves back. */
export const lockedUntil = StateField.define<number>({
    create: sentenceStartAtCaret,
    update: (position, transaction) =>
        transaction.docChanged ? Math.max(position, sentenceStartAtCaret(transaction.state)) : position,
});

export function touchesLockedText({ startState, changes }: Transaction): boolean {
    const limit = startState.field(lockedUntil, false) ?? 0;
    return limit > 0 && changes.touchesRange(0, limit - 1) !== false;
}
