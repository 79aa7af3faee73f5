import { useEffect, useState } from "react";
import type { NotificationPermission } from "@/services/adapters";
import { useApp } from "./useApp";

/** Read again on each return to the app, since it is changed in the system's settings. */
export function useNotificationPermission() {
    const { notifications, lifecycle } = useApp().adapters;
    const [permission, setPermission] = useState<NotificationPermission>("undetermined");

    useEffect(() => {
        const read = () => void notifications.permission().then(setPermission);
        read();
        return lifecycle.onForeground(read);
    }, [notifications, lifecycle]);

    async function ask(): Promise<boolean> {
        const answer = await notifications.askPermission();
        setPermission(answer);
        return answer === "granted";
    }

    return { permission, ask };
}
