import { createStore } from "zustand/vanilla";
import type { ShareOutcome, Sharing } from "@/services/adapters";

export type ScriptedSharing = ReturnType<typeof createScriptedSharing>;

/** Lets the panel choose how the share sheet and a text message end. */
export function createScriptedSharing(real: Sharing) {
    const store = createStore<{ outcome: "real" | ShareOutcome; lastMessage: string }>(() => ({
        outcome: "real",
        lastMessage: "",
    }));
    const scripted = (send: Sharing["shareText"]) => async (lastMessage: string) => {
        store.setState({ lastMessage });
        const { outcome } = store.getState();
        return outcome === "real" ? send(lastMessage) : outcome;
    };
    return {
        ...real,
        store,
        shareText: scripted(real.shareText),
        sendText: scripted(real.sendText),
        canText: async () => store.getState().outcome !== "real" || real.canText(),
    };
}
