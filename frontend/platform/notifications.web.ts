import type { Notifications } from "@/services/adapters";

/** A browser can't show a notification later without a push service. */
export const notifications: Notifications = {
    permission: async () => "unsupported",
    askPermission: async () => "unsupported",
    schedule: async () => {},
    onOpen: () => () => {},
};
