import type { HapticKind } from "@/services/adapters";

export function playHaptic(kind: HapticKind): void {
    // A browser refuses, and complains, until the page has been touched.
    if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(kind === "key" ? 8 : [30, 80, 30]);
}
