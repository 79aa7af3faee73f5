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

    return <div ref={parent} style={{ position: "absolute", inset: 0 }} />;
}
