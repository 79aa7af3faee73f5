import type { IconName } from "@/constants/icons";

export interface Command {
    label: string;
    inserts?: string;
    icon?: IconName;
    /** In CodeMirror's notation, where Mod is Cmd or Ctrl. */
    keys?: string;
}

const TABLE = {
    openQuote: { label: "Opening quotation mark", inserts: "“" },
    closeQuote: { label: "Closing quotation mark", inserts: "”" },
    apostrophe: { label: "Apostrophe", inserts: "’" },
    emDash: { label: "Em dash", inserts: "—" },
    ellipsis: { label: "Ellipsis", inserts: "…" },
    comma: { label: "Comma", inserts: "," },
    period: { label: "Period", inserts: "." },
    questionMark: { label: "Question mark", inserts: "?" },
    exclamationMark: { label: "Exclamation mark", inserts: "!" },
    indent: { label: "Tab", inserts: "\t", icon: "chevrons-right" },
    undo: { label: "Undo", icon: "rotate-ccw", keys: "Mod-z" },
    redo: { label: "Redo", icon: "rotate-cw", keys: "Shift-Mod-z" },
    hideKeyboard: { label: "Hide keyboard", icon: "chevron-down" },
    previousChapter: { label: "Previous chapter", icon: "arrow-left", keys: "Mod-[" },
    nextChapter: { label: "Next chapter", icon: "arrow-right", keys: "Mod-]" },
    newChapter: { label: "New chapter", icon: "plus", keys: "Mod-n" },
    toggleBar: { label: "Show or hide bar", icon: "eye-off", keys: "Escape" },
    find: { label: "Find and replace", icon: "search", keys: "Mod-f" },
} satisfies Record<string, Command>;

export type CommandName = keyof typeof TABLE;

/** The one table behind the key row, the shortcuts and the menu. */
export const COMMANDS: Record<CommandName, Command> = TABLE;

const NAMES = Object.keys(TABLE) as CommandName[];
export const INSERTING_COMMANDS = NAMES.filter((name) => COMMANDS[name].inserts);
export const SHORTCUT_COMMANDS = NAMES.filter((name) => COMMANDS[name].keys);
