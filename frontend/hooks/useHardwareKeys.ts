import { useRef, useState } from "react";
import type { CommandName } from "@/editor/commands";
import type { EditorLink } from "@/editor/editorLink";
import { useSurfaceEvents } from "./useEditorLink";
import { useOnscreenKeyboard } from "./useOnscreenKeyboard";

/** The page and the native handler can both hear one press, this close together. */
const ECHO_MS = 400;

/** Runs each pressed shortcut once, whoever heard it, and says whether the writer is on the onscreen keyboard. */
export function useHardwareKeys(link: EditorLink, run: (name: CommandName) => void) {
    const [isAttached, setAttached] = useState(false);
    const [usedShortcut, setUsedShortcut] = useState(false);
    const [hasFocus, setHasFocus] = useState(false);
    const last = useRef({ name: "", source: "", at: 0 });

    function hear(name: CommandName, source: "page" | "native") {
        const at = performance.now();
        if (last.current.name === name && last.current.source !== source && at - last.current.at < ECHO_MS) return;
        last.current = { name, source, at };
        setUsedShortcut(true);
        run(name);
    }

    useSurfaceEvents(link, (event) => {
        if (event.type === "shortcut") hear(event.name, "page");
        if (event.type === "focus") setHasFocus(event.focused);
    });

    return {
        isOnscreen: useOnscreenKeyboard({ hasFocus, usedShortcut }) && !isAttached,
        handlerProps: { onShortcut: (name: CommandName) => hear(name, "native"), onKeyboardChange: setAttached },
    };
}
