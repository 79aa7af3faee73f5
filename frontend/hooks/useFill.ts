import { useDeferredValue, useEffect } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION } from "@/constants/motion";

/** Eases from empty to a fraction, and follows it from there. Reanimated skips the easing under reduced motion. */
export function useFill(wanted: number, duration: number = MOTION.fill) {
    // Starts once the rest of the screen is drawn, which it would otherwise compete with.
    const fraction = useDeferredValue(wanted, 0);
    const fill = useSharedValue(0);
    useEffect(
        () => fill.set(withTiming(fraction, { duration, easing: Easing.out(Easing.cubic) })),
        [fill, fraction, duration]
    );
    return fill;
}
