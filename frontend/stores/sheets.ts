import { createStore } from "zustand/vanilla";

/** How many sheets are open, so that what lies under them can step back. */
export const openSheets = createStore(() => 0);

export function countSheetAsOpen(): () => void {
    openSheets.setState((count) => count + 1);
    return () => openSheets.setState((count) => count - 1);
}
