import type { Reminder } from "@inkpace/shared/reminders";
import { createStore } from "zustand/vanilla";
import type { NotificationPermission, Notifications } from "@/services/adapters";

export type RecordedNotifications = ReturnType<typeof createRecordedNotifications>;

/** Shows the panel what is scheduled, and lets a browser pretend to allow or refuse it. */
export function createRecordedNotifications(real: Notifications) {
    const store = createStore<{ answer: "real" | NotificationPermission; scheduled: readonly Reminder[] }>(() => ({
        answer: "real",
        scheduled: [],
    }));
    const answering = (ask: () => Promise<NotificationPermission>) => async () => {
        const { answer } = store.getState();
        return answer === "real" ? ask() : answer;
    };
    return {
        ...real,
        store,
        permission: answering(real.permission),
        askPermission: answering(real.askPermission),
        schedule(scheduled: readonly Reminder[]) {
            store.setState({ scheduled });
            return real.schedule(scheduled);
        },
    };
}
