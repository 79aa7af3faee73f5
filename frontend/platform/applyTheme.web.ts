import { PALETTES, type ThemeName } from "@/constants/colors";

/** Gives the scroll bars, the pickers and the page behind the screens the writer's theme. */
export function applyTheme(theme: ThemeName): void {
    Object.assign(document.documentElement.style, { colorScheme: theme, backgroundColor: PALETTES[theme].page });
}
