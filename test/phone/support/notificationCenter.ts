import { Platform } from "react-native";

/** The system's side of expo-notifications. */
export const center = {};
export const resetCenter = () =>
    Object.assign(center, {
        status: "undetermined",
        answer: "granted",
        channels: [],
        scheduled: new Map(),
        lastTap: null,
        onTap: null,
    });

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export async function getPermissionsAsync() {
    const { status } = center;
    // Android has no word for not having been asked, and allows a second asking.
    if (Platform.OS === "android") return { status: status === "granted" ? status : "denied", canAskAgain: true };
    return { status, canAskAgain: status !== "denied" };
}

export async function requestPermissionsAsync() {
    const canAsk = center.status === "undetermined" && (Platform.OS === "ios" || center.channels.length > 0);
    if (canAsk) center.status = center.answer;
    return getPermissionsAsync();
}

export const setNotificationChannelAsync = async (id) => center.channels.push(id);
export const getAllScheduledNotificationsAsync = async () => [...center.scheduled.values()];
export const cancelScheduledNotificationAsync = async (identifier) => center.scheduled.delete(identifier);
export const scheduleNotificationAsync = async (request) => center.scheduled.set(request.identifier, request);
export const getLastNotificationResponse = () => center.lastTap;
export const clearLastNotificationResponse = () => (center.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
    center.onTap = listener;
    return { remove() {} };
}
