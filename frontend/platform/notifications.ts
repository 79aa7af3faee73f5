import { checksum } from "@inkpace/shared/plainText";
import type { Reminder } from "@inkpace/shared/reminders";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as System from "expo-notifications";
import { Platform } from "react-native";
import type { Notifications } from "@/services/adapters";

const CHANNEL = "reminders";
const ASKED = "inkpace.askedForNotifications";

const identifierOf = ({ projectId, at, title, body }: Reminder) =>
    `${projectId} ${at.getTime()} ${checksum(title + body)}`;

async function ensureChannel() {
    if (Platform.OS !== "android") return;
    await System.setNotificationChannelAsync(CHANNEL, {
        name: "Daily reminders",
        importance: System.AndroidImportance.DEFAULT,
    });
}

export const notifications: Notifications = {
    async permission() {
        const { status, canAskAgain } = await System.getPermissionsAsync();
        // Android 13 and later say "denied" before anyone has been asked.
        return status === "denied" && canAskAgain && !(await AsyncStorage.getItem(ASKED)) ? "undetermined" : status;
    },

    async askPermission() {
        // Android shows its question only once a channel exists.
        await ensureChannel();
        const { status } = await System.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
        await AsyncStorage.setItem(ASKED, "yes");
        return status === "granted" ? "granted" : "denied";
    },

    async schedule(reminders) {
        const missing = new Map(reminders.map((reminder) => [identifierOf(reminder), reminder]));
        for (const { identifier } of await System.getAllScheduledNotificationsAsync()) {
            if (!missing.delete(identifier)) await System.cancelScheduledNotificationAsync(identifier);
        }
        if (missing.size > 0) await ensureChannel();
        for (const [identifier, { projectId, at, title, body }] of missing) {
            await System.scheduleNotificationAsync({
                identifier,
                content: { title, body, sound: true, data: { projectId } },
                trigger: { type: System.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
            });
        }
    },

    onOpen(listener) {
        function open(response: System.NotificationResponse | null) {
            const projectId = response?.notification.request.content.data?.projectId;
            if (typeof projectId !== "string") return;
            System.clearLastNotificationResponse();
            listener(projectId);
        }
        open(System.getLastNotificationResponse());
        const subscription = System.addNotificationResponseReceivedListener(open);
        return () => subscription.remove();
    },
};
