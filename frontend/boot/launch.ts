import { createStore } from "zustand/vanilla";
import type { ThemeName } from "@/constants/colors";
import type { Adapters } from "@/services/adapters";
import { failureMessage } from "@/services/failureMessage";
import { openApp, type App } from "@/stores/openApp";
import { openSettings } from "@/stores/settings";
import { loadFonts } from "./fonts";

export interface Obstacle {
    title: string;
    message: string;
    retry?(): void;
}

interface Launch {
    theme: ThemeName;
    app: App | null;
    obstacle: Obstacle | null;
}

const OTHER_TAB = {
    title: "Inkpace is open in another tab",
    message:
        "Only one tab can write at a time, so that nothing gets overwritten. Close the other and this one will carry on.",
};

const UNSAFE_BROWSER = {
    title: "Inkpace can’t keep files here",
    message: "Open it over HTTPS, in an up-to-date browser that allows site data.",
};

export function launch(adapters: Adapters) {
    const store = createStore<Launch>(() => ({ theme: adapters.systemTheme(), app: null, obstacle: null }));
    // The system's fonts are better than no app.
    const fonts = loadFonts().catch(() => undefined);

    async function open() {
        try {
            const settings = await openSettings(adapters);
            store.setState({ theme: settings.getState().theme });
            settings.subscribe(({ theme }) => store.setState({ theme }));
            const [app] = await Promise.all([openApp(adapters, settings), fonts]);
            store.setState({ app, obstacle: null });
        } catch (error) {
            store.setState({
                obstacle: {
                    title: "Inkpace can’t open yet",
                    message: failureMessage(error, "open your novels"),
                    retry: open,
                },
            });
        }
    }

    adapters.lifecycle
        .becomeOnlyWriter(() => store.setState({ obstacle: OTHER_TAB }))
        .then(open, () => store.setState({ obstacle: UNSAFE_BROWSER }));
    return store;
}
