/** A browser does not say which keyboard is in use, but only a hardware one can press a shortcut. */
export function useOnscreenKeyboard({ hasFocus, usedShortcut }: { hasFocus: boolean; usedShortcut: boolean }): boolean {
    return hasFocus && !usedShortcut;
}
