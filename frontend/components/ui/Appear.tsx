import type { ViewProps } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { MOTION } from "@/constants/motion";

const fadeIn = {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: MOTION.fade,
};

export function Appear({ style, ...props }: ViewProps) {
    return <Animated.View {...props} style={[style, !useReducedMotion() && fadeIn]} />;
}
