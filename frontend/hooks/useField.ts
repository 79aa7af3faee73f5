import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

/** One field of a form, as the props that the app's inputs take. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Checked>(
    control: Control<Values, unknown, Checked>,
    name: Name
) {
    const { field, fieldState } = useController({ control, name });
    const { value, onChange, ref } = field;
    return { value, onChange, ref, error: fieldState.error?.message };
}
