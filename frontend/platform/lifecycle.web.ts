import type { Lifecycle } from "@/services/adapters";

/** A tab that is only reloading lets go well within this. */
const HANDOVER_MS = 700;

function listen(types: string[], listener: (event: Event) => void): () => void {
    const stop = new AbortController();
    for (const type of types) window.addEventListener(type, listener, { capture: true, signal: stop.signal });
    return () => stop.abort();
}

const isHidden = () => document.visibilityState === "hidden";
const askFirst = (event: Event) => event.preventDefault();

export const lifecycle: Lifecycle = {
    async becomeOnlyWriter(onWaiting) {
        const waiting = setTimeout(onWaiting, HANDOVER_MS);
        await new Promise<void>((granted, failed) => {
            // The lock is held until the tab closes.
            navigator.locks.request("inkpace", () => new Promise(() => granted())).catch(failed);
        }).finally(() => clearTimeout(waiting));
        void navigator.storage.persist();
    },
    holdClose: (hold) => window[hold ? "addEventListener" : "removeEventListener"]("beforeunload", askFirst),
    onForeground: (listener) => listen(["visibilitychange"], () => isHidden() || listener()),
    onBackground: (listener) =>
        listen(
            ["visibilitychange", "pagehide", "beforeunload"],
            ({ type }) => (type !== "visibilitychange" || isHidden()) && listener()
        ),
};
