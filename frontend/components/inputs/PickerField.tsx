import { dateAt, dayOf } from "@inkpace/shared/days";
import { timeOf } from "@inkpace/shared/format";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { useFormat, useToday } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { Sheet } from "../modals/Sheet";
import { Column, flow } from "../ui/Flow";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";
import { Type } from "../ui/Type";
import { Button } from "./Button";
import { Field, useFieldLook } from "./Field";
import type { PickerFieldProps } from "./PickerField.types";

export function PickerField({ mode, value, onChange, ...field }: PickerFieldProps) {
    const format = useFormat();
    const today = useToday();
    const { accent } = usePalette();
    const { box, lettering } = useFieldLook(field.error);
    const [isOpen, setOpen] = useState(false);

    const isDate = mode === "date";
    const shown = isDate ? format.day(value, today) : format.time(value);
    const picker = {
        mode,
        value: isDate ? dateAt(value) : dateAt(today, value),
        onValueChange: (_: unknown, picked: Date) => onChange(isDate ? dayOf(picked) : timeOf(picked)),
    };
    const open = () => (Platform.OS === "android" ? DateTimePickerAndroid.open(picker) : setOpen(true));

    return (
        <Field {...field}>
            <Tap aria-label={field.label} aria-valuetext={shown} onPress={open} style={[flow.line, flow.spread, box]}>
                <Type style={[lettering, flow.shrink]}>{shown}</Type>
                <Icon small name={isDate ? "calendar" : "clock"} tone="muted" />
            </Tap>
            {isOpen && (
                <Sheet title={field.label} closeLabel={null} onClose={() => setOpen(false)}>
                    <Column style={flow.center}>
                        <DateTimePicker
                            {...picker}
                            testID="system-picker"
                            display={isDate ? "inline" : "spinner"}
                            accentColor={accent}
                        />
                    </Column>
                    <Button label="Done" onPress={() => setOpen(false)} />
                </Sheet>
            )}
        </Field>
    );
}
