import { cleanTitle } from "@inkpace/shared/names";
import { TextField, type TextFieldProps } from "./TextField";

export function TitleField(props: TextFieldProps) {
    const title = cleanTitle(props.value);
    return (
        <TextField
            autoCapitalize="words"
            {...props}
            hint={title === props.value.trim() ? props.hint : `Will be saved as “${title}”`}
        />
    );
}
