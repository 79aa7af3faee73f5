import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import { PALETTES, type ThemeName } from "@/constants/colors";

/** Gives the keyboard, the pickers and the window behind the screens the writer's theme. */
export function applyTheme(theme: ThemeName): void {
    Appearance.setColorScheme(theme);
    void setBackgroundColorAsync(PALETTES[theme].page);
}
