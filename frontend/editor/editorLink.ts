import { createSignal } from "@/services/signal";
import type { Draft } from "@/services/writing/draft";
import type { EditorOptions, FromSurface, ToSurface } from "./messages";

interface Load {
    id: number;
    draft: Draft;
    lastNumber: number;
}

export type EditorLink = ReturnType<typeof createEditorLink>;

/** The app's end of the line to the writing surface. It keeps the draft equal to what the surface shows. */
export function createEditorLink() {
    const outgoing = createSignal<ToSurface>();
    const incoming = createSignal<FromSurface>();
    let options: EditorOptions | undefined;
    let current: Load | undefined;
    // Keys pressed just before a chapter switch can arrive just after it.
    let previous: Load | undefined;

    function show(draft: Draft, { anchor, caret } = { anchor: draft.caret, caret: draft.caret }) {
        draft.caret = caret;
        previous = current;
        current = { id: (previous?.id ?? 0) + 1, draft, lastNumber: 0 };
        outgoing.emit({ type: "load", loadId: current.id, text: draft.text(), anchor, caret });
    }

    function applyInOrder(load: Load, edit: Extract<FromSurface, { type: "edit" }>): boolean {
        if (edit.number <= load.lastNumber) return true;
        if (edit.number > load.lastNumber + 1) return false;
        try {
            load.draft.apply(edit);
        } catch {
            return false;
        }
        load.lastNumber = edit.number;
        return true;
    }

    function receive(event: FromSurface) {
        const load = "loadId" in event ? [current, previous].find((one) => one?.id === event.loadId) : undefined;
        if (event.type === "ready") {
            // A surface that was killed says this again, and gets the current text.
            if (options) outgoing.emit({ type: "options", options });
            if (current) show(current.draft);
        } else if (load && event.type === "edit") {
            if (!applyInOrder(load, event)) outgoing.emit({ type: "resend" });
        } else if (load && event.type === "wholeText") {
            load.draft.replace(event.text, event.caret);
            load.lastNumber = event.number;
        } else if (load && event.type === "caret") {
            load.draft.caret = event.caret;
        }
        incoming.emit(event);
    }

    return {
        show,
        shown: () => current?.draft,
        send: outgoing.emit,
        onEvent: incoming.subscribe,
        setOptions(next: EditorOptions) {
            options = next;
            outgoing.emit({ type: "options", options });
        },
        /** For the host that carries messages to and from the surface. */
        port: { receive, onSend: outgoing.subscribe },
    };
}
