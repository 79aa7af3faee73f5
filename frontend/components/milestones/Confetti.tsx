import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { SIZE, SPACE } from "@/constants/layout";
import { MOTION } from "@/constants/motion";
import { useFill } from "@/hooks/useFill";
import { usePalette } from "@/hooks/usePalette";
import { flow } from "../ui/Flow";

const PIECES = 24;
/** Turning by this each time scatters the pieces evenly with no visible pattern. */
const GOLDEN_ANGLE = 2.39996;

function Piece({ index, color, flight }: { index: number; color?: string; flight: SharedValue<number> }) {
    const angle = index * GOLDEN_ANGLE;
    const reach = SIZE.ring * (0.7 + (0.6 * index) / PIECES);
    const flying = useAnimatedStyle(() => {
        const time = flight.get();
        return {
            opacity: Math.min(1, 5 * time, 5 * (1 - time)),
            transform: [
                { translateX: Math.cos(angle) * reach * time },
                { translateY: Math.sin(angle) * reach * time * 0.6 + SPACE.xl * time ** 4 },
                { rotate: `${angle + time * 6}rad` },
            ],
        };
    });
    return <Animated.View style={[styles.piece, { backgroundColor: color }, flying]} />;
}

/** One brief burst from the middle of its parent. */
export function Confetti() {
    const { accent, today, friends } = usePalette();
    const colors = [accent, today, ...friends];
    const flight = useFill(1, MOTION.confetti);
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, flow.center, styles.burst]}>
            {Array.from({ length: PIECES }, (_, index) => (
                <Piece key={index} index={index} color={colors[index % colors.length]} flight={flight} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    burst: { pointerEvents: "none" },
    piece: { position: "absolute", width: SPACE.xs, height: SPACE.m, borderRadius: SIZE.hairline },
});
