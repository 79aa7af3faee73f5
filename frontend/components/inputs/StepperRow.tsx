import { Line } from "../ui/Flow";
import { Row, type RowProps } from "../ui/Row";
import { Type } from "../ui/Type";
import { IconButton } from "./IconButton";

interface Props extends Pick<RowProps, "title" | "caption"> {
    value: number;
    shown: string;
    least: number;
    most: number;
    labels: [down: string, up: string];
    onChange(value: number): void;
}

export function StepperRow({ value, shown, least, most, labels, onChange, ...row }: Props) {
    const stepper = (
        <Line gap="xs">
            <IconButton
                icon="minus-circle"
                label={labels[0]}
                disabled={value <= least}
                onPress={() => onChange(value - 1)}
            />
            <Type aria-live="polite">{shown}</Type>
            <IconButton
                icon="plus-circle"
                label={labels[1]}
                disabled={value >= most}
                onPress={() => onChange(value + 1)}
            />
        </Line>
    );
    return <Row {...row} trailing={stepper} />;
}
