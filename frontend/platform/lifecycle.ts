import { AppState, type AppStateStatus } from "react-native";
import type { Lifecycle } from "@/services/adapters";
import type { Subscribe } from "@/services/signal";

const onState =
    (matches: (state: AppStateStatus) => boolean): Subscribe =>
    (listener) => {
        const subscription = AppState.addEventListener("change", (state) => matches(state) && listener());
        return () => subscription.remove();
    };

/** A phone runs one copy of an app, and closes it without asking. */
export const lifecycle: Lifecycle = {
    becomeOnlyWriter: async () => {},
    holdClose: () => () => {},
    holdBrowserBack: () => () => {},
    onForeground: onState((state) => state === "active"),
    // "inactive" too: iOS can kill an app from the switcher without ever sending it to the background.
    onBackground: onState((state) => state !== "active"),
};
