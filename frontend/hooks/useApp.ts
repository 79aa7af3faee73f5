import { createContext, use } from "react";
import { useStore } from "zustand";
import type { App } from "@/stores/openApp";

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
    const app = use(AppContext);
    if (!app) throw new Error("The app has not been opened yet.");
    return app;
}

export const useFormat = () => useApp().adapters.format;

export const useSettings = () => useStore(useApp().stores.settings);

export const useToday = () => useStore(useApp().stores.time, ({ today }) => today);

/** Right to the minute. */
export const useNow = () => useStore(useApp().stores.time, ({ now }) => now);

export const useIsSprinting = (projectId: string) =>
    useStore(useApp().stores.sprint, ({ running }) => running?.projectId === projectId);
