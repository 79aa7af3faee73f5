import { SPACE } from "@/constants/layout";
import { Field, useFieldLook } from "./Field";
import type { PickerFieldProps } from "./PickerField.types";

export function PickerField({ mode, value, onChange, ...field }: PickerFieldProps) {
    const {
        box: { paddingHorizontal, ...box },
        lettering,
    } = useFieldLook(field.error);
    return (
        <Field {...field}>
            <input
                type={mode}
                value={value}
                aria-label={field.label}
                aria-invalid={!!field.error}
                onChange={({ target }) => onChange(target.value)}
                style={{
                    ...box,
                    ...lettering,
                    paddingInline: `${paddingHorizontal}px ${SPACE.m}px`,
                    boxSizing: "border-box",
                    width: "100%",
                }}
            />
        </Field>
    );
}
