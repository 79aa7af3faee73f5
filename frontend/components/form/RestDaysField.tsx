import { WEEKDAY_NAMES, WEEKDAYS } from "@inkpace/shared/days";
import type { Weekday } from "@inkpace/shared/model";
import { StyleSheet } from "react-native";
import { SPACE } from "@/constants/layout";
import { Chip } from "../inputs/Chip";
import { Field } from "../inputs/Field";
import { Line } from "../ui/Flow";

const WEEKEND_LAST: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export function RestDaysField({
    value,
    error,
    onChange,
}: {
    value: Weekday[];
    error?: string;
    onChange(days: Weekday[]): void;
}) {
    const toggle = (toggled: Weekday) => onChange(WEEKDAYS.filter((day) => value.includes(day) !== (day === toggled)));
    return (
        <Field label="Rest days" hint="No goal or reminder on these, and your streak holds." error={error}>
            <Line wrap gap="xs">
                {WEEKEND_LAST.map((day) => (
                    <Chip
                        key={day}
                        role="checkbox"
                        aria-label={WEEKDAY_NAMES[day]}
                        aria-checked={value.includes(day)}
                        label={WEEKDAY_NAMES[day].slice(0, 3)}
                        chosen={value.includes(day)}
                        onPress={() => toggle(day)}
                        style={styles.day}
                    />
                ))}
            </Line>
        </Field>
    );
}

const styles = StyleSheet.create({ day: { paddingHorizontal: SPACE.xs } });
