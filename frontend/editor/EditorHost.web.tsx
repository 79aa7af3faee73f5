import { useEffect, useRef } from "react";
import type { EditorLink } from "./editorLink";
import { mountSurface } from "./surface/mountSurface";

export function EditorHost({ port }: Pick<EditorLink, "port">) {
    const parent = useRef<HTMLDivElement>(null);

    useEffect(() => {
        if (!parent.current) return;
        const surface = mountSurface(parent.current, port.receive);
        const disconnect = port.onSend(surface.receive);
        port.receive({ type: "ready" });
        return () => {
            disconnect();
            surface.destroy();
        };
    }, [port]);

    // At each key CodeMirror measures every ancestor up to a fixed one. Containment keeps that one in its place.
    return (
        <div style={{ position: "absolute", inset: 0, contain: "strict" }}>
            <div ref={parent} style={{ position: "fixed", inset: 0 }} />
        </div>
    );
}
