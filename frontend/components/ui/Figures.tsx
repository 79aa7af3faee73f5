import { SIZE } from "@/constants/layout";
import { useFitsFourAcross } from "@/hooks/useFitsFourAcross";
import { Column, Line } from "./Flow";
import { Type } from "./Type";

export function Figures({ figures }: { figures: { value: string; label: string; testID?: string }[] }) {
    const isPaired = !useFitsFourAcross(SIZE.figure) && figures.length > 3;
    return (
        <Line spread wrap gap="s">
            {figures.map(({ value, label, testID }) => (
                <Column key={label} accessible style={isPaired && { width: "45%" }}>
                    <Type as="figure" testID={testID}>
                        {value}
                    </Type>
                    <Type as="caption">{label}</Type>
                </Column>
            ))}
        </Line>
    );
}
