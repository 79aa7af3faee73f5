import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { tint } from "@/constants/colors";
import { SIZE, SPACE } from "@/constants/layout";
import { useFill } from "@/hooks/useFill";
import { flow } from "./Flow";
import { Type } from "./Type";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const MIDDLE = SIZE.ring / 2;

interface RingValue {
    fraction: number;
    color: string;
}

function Ring({ fraction, color, radius }: RingValue & { radius: number }) {
    const length = 2 * Math.PI * radius;
    const fill = useFill(fraction);
    // An empty ring keeps a dot, to show where it will start.
    const drawn = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - Math.max(fill.get(), 0.001)) }));
    const circle = { cx: MIDDLE, cy: MIDDLE, r: radius, strokeWidth: SIZE.ringStroke, fill: "none" };
    return (
        <>
            <Circle {...circle} stroke={tint(color)} />
            <AnimatedCircle
                {...circle}
                stroke={color}
                strokeLinecap="round"
                strokeDasharray={[length, length]}
                animatedProps={drawn}
            />
        </>
    );
}

/** Rings inside one another, outermost first, around a figure. */
export function Rings({ rings, figure, label }: { rings: RingValue[]; figure: string; label: string }) {
    return (
        <View accessible role="img" aria-label={label} style={[flow.center, styles.square]}>
            <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
                <Svg width={SIZE.ring} height={SIZE.ring}>
                    {rings.map((ring, index) => (
                        <Ring
                            key={index}
                            {...ring}
                            radius={MIDDLE - SIZE.ringStroke / 2 - index * (SIZE.ringStroke + SPACE.xs)}
                        />
                    ))}
                </Svg>
            </View>
            <Type as="figure" maxFontSizeMultiplier={1.1}>
                {figure}
            </Type>
        </View>
    );
}

const styles = StyleSheet.create({
    square: { width: SIZE.ring, height: SIZE.ring, alignSelf: "center" },
    fromTop: { transform: [{ rotate: "-90deg" }] },
});
