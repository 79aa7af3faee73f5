import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { createEditorLink, type EditorLink } from "@/editor/editorLink";
import type { FromSurface } from "@/editor/messages";
import { openSheets } from "@/stores/sheets";
import { useApp, useSettings } from "./useApp";

export function useSurfaceEvents(link: EditorLink, listener: (event: FromSurface) => void): void {
    const onEvent = useEffectEvent(listener);
    useEffect(() => link.onEvent((event) => onEvent(event)), [link]);
}

/** The line to the writing surface. It follows the writer's settings, and has the caret whenever nothing covers it. */
export function useEditorLink(projectId: string, isFinding: boolean): EditorLink {
    const { stores, desk } = useApp();
    const [link] = useState(createEditorLink);
    const { fontSize, theme, typewriter, focusMode } = useSettings();
    const forwardOnly = useStore(
        stores.sprint,
        ({ running }) => running?.projectId === projectId && running.forwardOnly
    );
    const isUncovered = useStore(openSheets) === 0;
    const hasCaret = useIsFocused() && isUncovered && !isFinding;

    useEffect(
        () => link.setOptions({ fontSize, dark: theme === "dark", typewriter, focusMode, forwardOnly }),
        [link, fontSize, theme, typewriter, focusMode, forwardOnly]
    );
    useEffect(
        () => link.send(hasCaret ? { type: "focus" } : { type: "command", name: "hideKeyboard" }),
        [link, hasCaret]
    );
    // A surface that starts again was killed, and the app may be next.
    useSurfaceEvents(link, ({ type }) => type === "ready" && desk.save());

    return link;
}
