import { Column, Line } from "./Flow";
import { Type } from "./Type";

export function Figures({ figures }: { figures: { value: string; label: string; testID?: string }[] }) {
    return (
        <Line spread wrap gap="s">
            {figures.map(({ value, label, testID }) => (
                <Column key={label} accessible>
                    <Type as="figure" testID={testID}>
                        {value}
                    </Type>
                    <Type as="caption">{label}</Type>
                </Column>
            ))}
        </Line>
    );
}
