import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADIUS, SIZE } from "@/constants/layout";
import { MOTION } from "@/constants/motion";
import { usePalette } from "@/hooks/usePalette";
import { Row, type RowProps } from "../ui/Row";

const TRAVEL = SIZE.switchThumb - 2 * SIZE.hairline;

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({
    value,
    onChange,
    ...row
}: Pick<RowProps, "title" | "caption"> & { value: boolean; onChange(value: boolean): void }) {
    const { action, onAction, switchOff } = usePalette();
    const slid = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: MOTION.fade }) }],
    }));
    const drawing = (
        <View style={[styles.track, { backgroundColor: value ? action : switchOff }]}>
            <Animated.View style={[styles.thumb, { backgroundColor: onAction }, slid]} />
        </View>
    );
    return <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={drawing} />;
}

const styles = StyleSheet.create({
    track: { width: 2 * SIZE.switchThumb, padding: SIZE.hairline, borderRadius: RADIUS.round },
    thumb: { width: SIZE.switchThumb, height: SIZE.switchThumb, borderRadius: RADIUS.round },
});
