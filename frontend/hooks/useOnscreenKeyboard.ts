import { useKeyboardState } from "react-native-keyboard-controller";

/** Beside a hardware keyboard, a phone or tablet shows at most a strip lower than this. */
const LOWEST_KEYBOARD = 120;

export function useOnscreenKeyboard({ hasFocus }: { hasFocus: boolean; usedShortcut: boolean }): boolean {
    return useKeyboardState(({ isVisible, height }) => isVisible && height > LOWEST_KEYBOARD) && hasFocus;
}
