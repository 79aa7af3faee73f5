import { StateEffect, StateField, type ChangeSet } from "@codemirror/state";
import type { EditorView } from "@codemirror/view";

/** Past this, the writer has seen where their typing went, and it stays there. */
const LONGEST_SWITCH_MS = 1_500;

export const startSwitch = StateEffect.define();

/** The edits made since the writer asked for another chapter. */
export const typeAhead = StateField.define<{ since: number; changes: ChangeSet } | null>({
    create: () => null,
    update(ahead, { effects, changes }) {
        if (effects.some((effect) => effect.is(startSwitch))) return { since: performance.now(), changes };
        const isSwitching = ahead && performance.now() - ahead.since < LONGEST_SWITCH_MS;
        return isSwitching ? { ...ahead, changes: ahead.changes.compose(changes) } : null;
    },
});

/** Takes what was typed for the next chapter back out of this one. Anything but one plain insertion is left. */
export function takeTypeAhead(view: EditorView): string {
    const edits: { from: number; to: number; removes: boolean }[] = [];
    const ahead = view.state.update().state.field(typeAhead, false);
    ahead?.changes.iterChangedRanges((start, end, from, to) => edits.push({ from, to, removes: end > start }));
    const [edit] = edits;
    if (!edit || edit.removes || edits.length > 1) return "";
    const typed = view.state.sliceDoc(edit.from, edit.to);
    const lengthBefore = view.state.doc.length;
    view.dispatch({ changes: edit });
    // A forward-only sprint may have locked it by now.
    return view.state.doc.length < lengthBefore ? typed : "";
}
