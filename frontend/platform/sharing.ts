import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Platform, Share } from "react-native";
import type { Sharing } from "@/services/adapters";
import { cacheFile } from "./cacheFile";

export const sharing: Sharing = {
    // expo-sharing takes only files and reports nothing, so text goes through React Native's own sheet.
    shareText: (message) =>
        Share.share({ message }).then(
            ({ action }) => {
                // Android says "shared" as soon as its chooser opens.
                if (Platform.OS === "android") return "unknown";
                return action === Share.sharedAction ? "completed" : "dismissed";
            },
            () => "unavailable"
        ),

    canText: isAvailableAsync,

    sendText: (message) =>
        sendSMSAsync([], message).then(
            ({ result }) => (({ sent: "completed", cancelled: "dismissed", unknown: "unknown" }) as const)[result],
            () => "unavailable"
        ),

    shareFile: async (file) => shareAsync(cacheFile(file).uri, { mimeType: "text/plain", UTI: "public.plain-text" }),

    copy: (text) => setStringAsync(text),
};
