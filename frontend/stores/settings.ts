import type { ThemeName } from "@/constants/colors";
import type { Adapters } from "@/services/adapters";
import { openKeptStore } from "./keptStore";

export const FONT_SIZES = { least: 14, most: 28 };
export const LATEST_DAY_END = 5;

export interface Settings {
    fontSize: number;
    theme: ThemeName;
    accessoryRow: boolean;
    haptics: boolean;
    typewriter: boolean;
    focusMode: boolean;
    /** Hours after midnight. */
    dayEndsAt: number;
    /** The name that friends see. */
    contestName: string;
}

export type SettingsStore = Awaited<ReturnType<typeof openSettings>>;

export const openSettings = ({ keyValue, systemTheme }: Pick<Adapters, "keyValue" | "systemTheme">) =>
    openKeptStore<Settings>(keyValue, "inkpace.settings", {
        fontSize: 18,
        theme: systemTheme(),
        accessoryRow: true,
        haptics: true,
        typewriter: false,
        focusMode: false,
        dayEndsAt: 0,
        contestName: "",
    });
