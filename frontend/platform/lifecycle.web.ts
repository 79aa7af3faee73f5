import type { Lifecycle } from "@/services/adapters";

/** A tab that is only reloading lets go well within this. */
const HANDOVER_MS = 700;

function listen(types: string[], listener: (event: Event) => void): () => void {
    const stop = new AbortController();
    for (const type of types) window.addEventListener(type, listener, { capture: true, signal: stop.signal });
    return () => stop.abort();
}

const isHidden = () => document.visibilityState === "hidden";

export const lifecycle: Lifecycle = {
    async becomeOnlyWriter(onWaiting) {
        const waiting = setTimeout(onWaiting, HANDOVER_MS);
        await new Promise<void>((granted, failed) => {
            // The lock is held until the tab closes.
            navigator.locks.request("inkpace", () => new Promise(() => granted())).catch(failed);
        }).finally(() => clearTimeout(waiting));
        void navigator.storage.persist();
    },
    holdClose: () => listen(["beforeunload"], (event) => event.preventDefault()),

    holdBrowserBack(onBack) {
        // Older browsers have no Navigation API.
        const navigation: Navigation | undefined = window.navigation;
        const release = () => navigation?.removeEventListener("navigate", hold);
        function hold(event: NavigateEvent) {
            if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
            event.preventDefault();
            onBack(() => {
                release();
                navigation?.traverseTo(event.destination.key);
            });
        }
        navigation?.addEventListener("navigate", hold);
        return release;
    },

    onForeground: (listener) => listen(["visibilitychange"], () => isHidden() || listener()),
    onBackground: (listener) =>
        listen(
            ["visibilitychange", "pagehide", "beforeunload"],
            ({ type }) => (type !== "visibilitychange" || isHidden()) && listener()
        ),
};
