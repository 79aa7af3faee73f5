import { StyleSheet, Text, type TextProps } from "react-native";
import type { Tone } from "@/constants/colors";
import { TEXT_ROLES, type TextRole } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";

export interface TypeProps extends TextProps {
    as?: TextRole;
    tone?: Tone;
    centered?: boolean;
}

/** All text, set by its role. */
export function Type({
    as = "body",
    tone = as === "caption" ? "muted" : "text",
    centered,
    style,
    ...props
}: TypeProps) {
    const color = usePalette()[tone];
    return (
        <Text
            {...props}
            style={[styles[as], as === "figure" && styles.tabular, centered && styles.centered, { color }, style]}
        />
    );
}

const styles = StyleSheet.create({
    ...TEXT_ROLES,
    tabular: { fontVariant: ["tabular-nums"] },
    centered: { textAlign: "center" },
});
