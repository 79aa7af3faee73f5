import type { TextChange } from "@/services/writing/draft";
import type { CommandName } from "./commands";

export interface EditorOptions {
    fontSize: number;
    dark: boolean;
    typewriter: boolean;
    focusMode: boolean;
    forwardOnly: boolean;
}

export type FindStep = "next" | "previous" | "replace" | "replaceAll";

/** From the app to the writing surface. */
export type ToSurface =
    | { type: "load"; loadId: number; text: string; anchor: number; caret: number }
    | { type: "switching" }
    | { type: "options"; options: EditorOptions }
    | { type: "command"; name: CommandName }
    | { type: "insert"; text: string }
    | { type: "focus" }
    | { type: "find"; query: string; replacement: string }
    | { type: "findStep"; step: FindStep }
    | { type: "resend" };

/** From the writing surface to the app. Edits are numbered from 1 after each load. */
export type FromSurface =
    | { type: "ready" }
    | ({ type: "edit"; loadId: number; number: number } & TextChange)
    | { type: "wholeText"; loadId: number; number: number; text: string; caret: number }
    | { type: "caret"; loadId: number; caret: number }
    | { type: "shortcut"; name: CommandName }
    | { type: "focus"; focused: boolean }
    | { type: "tap" }
    | { type: "blocked" }
    | { type: "matches"; count: number; current: number };
