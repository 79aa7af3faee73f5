import { StyleSheet } from "react-native";
import { tint } from "@/constants/colors";
import { RADIUS, SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { flow } from "../ui/Flow";
import { Tap, type TapProps } from "../ui/Tap";
import { Type } from "../ui/Type";

export function Chip({ label, chosen, style, ...props }: TapProps & { label: string; chosen: boolean }) {
    const { accent, raised } = usePalette();
    const fill = { backgroundColor: chosen ? tint(accent) : raised, borderColor: chosen ? accent : raised };
    return (
        <Tap {...props} style={[flow.center, styles.chip, fill, style]}>
            <Type as="caption" tone={chosen ? "accent" : "text"}>
                {label}
            </Type>
        </Tap>
    );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: SPACE.l, borderWidth: 1, borderRadius: RADIUS.round } });
