import { use, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { InSheet } from "../modals/Sheet";
import { SheetInput } from "../modals/SheetLayer";
import { Field, useFieldLook, type FieldProps } from "./Field";

export type TextFieldProps = FieldProps & Omit<TextInputProps, keyof FieldProps> & { ref?: Ref<TextInput> };

/** The box alone, named for screen readers. */
export function TextBox({ label, error, onChange, style, ...props }: Omit<TextFieldProps, "hint">) {
    const { box, lettering } = useFieldLook(error);
    const { accent, muted } = usePalette();
    const Input = use(InSheet) ? SheetInput : TextInput;
    return (
        <Input
            returnKeyType="done"
            {...props}
            aria-label={label}
            aria-invalid={!!error}
            onChangeText={onChange}
            cursorColor={accent}
            placeholderTextColor={muted}
            style={[box, lettering, style]}
        />
    );
}

export function TextField({ hint, ...props }: TextFieldProps) {
    return (
        <Field label={props.label} hint={hint} error={props.error}>
            <TextBox {...props} />
        </Field>
    );
}
