import type { FieldProps } from "./Field";

export interface PickerFieldProps extends FieldProps {
    /** The value is `2027-11-01` for a date, and `19:30` for a time. */
    mode: "date" | "time";
}
