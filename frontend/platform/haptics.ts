import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { HapticKind } from "@/services/adapters";

export function playHaptic(kind: HapticKind): void {
    const played =
        kind === "key" ? impactAsync(ImpactFeedbackStyle.Light) : notificationAsync(NotificationFeedbackType.Success);
    // Not every device can vibrate.
    played.catch(() => undefined);
}
