import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/layout";

interface Props extends ViewProps {
    gap?: keyof typeof SPACE;
    /** Takes the room that is left. */
    fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props) {
    return <View {...props} style={[gap && { gap: SPACE[gap] }, fill && flow.fill, style]} />;
}

export function Line({ spread, wrap, style, gap = "m", ...props }: Props & { spread?: boolean; wrap?: boolean }) {
    return (
        <Column
            {...props}
            style={[flow.line, { columnGap: SPACE[gap] }, spread && flow.spread, wrap && flow.wrap, style]}
        />
    );
}

export const flow = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    line: { flexDirection: "row", alignItems: "center" },
    spread: { justifyContent: "space-between" },
    wrap: { flexWrap: "wrap", rowGap: SPACE.s },
    center: { alignItems: "center", justifyContent: "center" },
});
