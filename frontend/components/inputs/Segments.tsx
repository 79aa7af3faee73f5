import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { flow } from "../ui/Flow";
import { Tap } from "../ui/Tap";
import { Type } from "../ui/Type";

interface Props<Value> {
    label: string;
    options: readonly Value[];
    value: Value;
    labelOf(option: Value): string;
    onChange(value: Value): void;
}

export function Segments<Value extends string | number>({ label, options, value, labelOf, onChange }: Props<Value>) {
    const { quiet, page } = usePalette();
    return (
        <View role="radiogroup" aria-label={label} style={[flow.line, styles.round, { backgroundColor: quiet }]}>
            {options.map((option) => (
                <Tap
                    key={option}
                    role="radio"
                    aria-checked={option === value}
                    onPress={() => onChange(option)}
                    style={[styles.round, styles.segment]}>
                    <View
                        style={[flow.center, styles.round, styles.face, option === value && { backgroundColor: page }]}>
                        <Type as="caption" centered tone={option === value ? "text" : "muted"}>
                            {labelOf(option)}
                        </Type>
                    </View>
                </Tap>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    round: { borderRadius: RADIUS.round },
    segment: { flexGrow: 1, flexShrink: 1, padding: SPACE.xs },
    face: { flexGrow: 1, minWidth: SPACE.xxl + SPACE.m, paddingHorizontal: SPACE.s },
});
