import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Platform, Share } from "react-native";
import type { Sharing } from "@/services/adapters";
import { uriUnder } from "./files";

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

    async shareFile({ name, text }) {
        const copy = new File(uriUnder(Paths.cache, name));
        copy.write(text);
        await shareAsync(copy.uri, { mimeType: "text/plain", UTI: "public.plain-text" });
    },

    copy: (text) => setStringAsync(text),
};
