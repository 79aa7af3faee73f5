import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import { tint } from "@/constants/colors";
import { RADIUS, SIZE } from "@/constants/layout";
import { MOTION } from "@/constants/motion";
import { usePalette } from "@/hooks/usePalette";

interface Props {
    fraction: number;
    label: string;
}

const asProgress = ({ fraction, label }: Props) =>
    ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.floor(fraction * 100),
    }) as const;

// Sliding needs no layout, so the bar takes no time from the work that it reports on.
const filling = {
    animationName: css.keyframes({ from: { transform: [{ translateX: "-100%" }] } }),
    animationDuration: MOTION.fill,
    transitionProperty: "transform",
    transitionDuration: MOTION.fill,
} as const;

export function ProgressBar(props: Props) {
    const { accent, action, actionLight } = usePalette();
    const filled = { transform: [{ translateX: `${(props.fraction - 1) * 100}%` as const }] };
    return (
        <View {...asProgress(props)} style={styles.bar}>
            <Svg width="100%" height={SIZE.bar} style={StyleSheet.absoluteFill}>
                <Rect width="100%" height={SIZE.bar} fill={tint(accent)} />
            </Svg>
            <Animated.View style={[styles.bar, filled, !useReducedMotion() && filling]}>
                <LinearGradient
                    colors={[actionLight, action]}
                    start={[0, 0]}
                    end={[1, 0]}
                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
        </View>
    );
}

/** Progress for the editor, where nothing may draw the eye. */
export function Hairline({ color, ...props }: Props & { color: string }) {
    return (
        <View {...asProgress(props)} style={{ backgroundColor: tint(color) }}>
            <View style={{ height: SIZE.hairline, width: `${props.fraction * 100}%`, backgroundColor: color }} />
        </View>
    );
}

const styles = StyleSheet.create({ bar: { height: SIZE.bar, borderRadius: RADIUS.round, overflow: "hidden" } });
