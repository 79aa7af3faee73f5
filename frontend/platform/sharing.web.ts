import { setStringAsync } from "expo-clipboard";
import type { Sharing } from "@/services/adapters";
import { download } from "./download";

export const sharing: Sharing = {
    async shareText(text) {
        try {
            await navigator.share({ text });
            return "completed";
        } catch (error) {
            return error instanceof DOMException && error.name === "AbortError" ? "dismissed" : "unavailable";
        }
    },
    canText: async () => false,
    sendText: async () => "unavailable",
    shareFile: download,
    copy: (text) => setStringAsync(text),
};
