import { historyKeymap, insertNewline, isolateHistory, redo, standardKeymap, undo } from "@codemirror/commands";
import type { Extension } from "@codemirror/state";
import { keymap, type EditorView } from "@codemirror/view";
import { COMMANDS, SHORTCUT_COMMANDS, type CommandName } from "../commands";

export function insert(view: EditorView, text: string): void {
    view.dispatch(view.state.replaceSelection(text), {
        userEvent: "input.type",
        scrollIntoView: true,
        annotations: isolateHistory.of("full"),
    });
}

/** Runs the commands that act on the text. False for those that are the app's. */
export function runCommand(view: EditorView, name: CommandName): boolean {
    const { inserts } = COMMANDS[name];
    if (inserts) insert(view, inserts);
    else if (name === "undo") undo(view);
    else if (name === "redo") redo(view);
    else if (name === "hideKeyboard") view.contentDOM.blur();
    else return false;
    return true;
}

/** An Apple keyboard keeps Cmd on any system, and Alt gets past a browser that keeps Ctrl-N for itself. */
const spellings = (keys: string) => new Set([keys, keys.replace("Mod", "Meta"), keys.replace("Mod-n", "Alt-Mod-n")]);

export function keys(onShortcut: (name: CommandName) => void): Extension {
    const shortcuts = SHORTCUT_COMMANDS.flatMap((name) =>
        Array.from(spellings(COMMANDS[name].keys ?? ""), (key) => ({
            key,
            run(view: EditorView) {
                runCommand(view, name);
                onShortcut(name);
                return true;
            },
        }))
    );
    return keymap.of([
        ...shortcuts,
        // Shift-Tab is left alone, as the way out for someone using only a keyboard.
        { key: "Tab", run: (view) => runCommand(view, "indent") },
        // The standard Enter copies indentation and trims spaces, and a chapter holds exactly what was typed.
        { key: "Enter", run: insertNewline, shift: insertNewline },
        ...standardKeymap,
        ...historyKeymap,
    ]);
}
