import { StyleSheet } from "react-native";
import type { IconName } from "@/constants/icons";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { flow } from "../ui/Flow";
import { Icon } from "../ui/Icon";
import { Tap, type TapProps } from "../ui/Tap";
import { Type } from "../ui/Type";

export interface ButtonProps extends Pick<TapProps, "onPress" | "disabled" | "style"> {
    label: string;
    /** A screen has one main button. A link sits in a line of text. */
    kind?: "main" | "quiet" | "plain" | "danger" | "link";
    icon?: IconName;
}

export function Button({ label, kind = "main", icon, style, ...props }: ButtonProps) {
    const colors = usePalette();
    const { tone, ...fill } = (
        {
            main: { tone: "onAction", backgroundColor: colors.action, boxShadow: colors.glow },
            danger: { tone: "onAction", backgroundColor: colors.dangerAction },
            quiet: { tone: "text", backgroundColor: colors.quiet },
            plain: { tone: "text" },
            link: { tone: "accent" },
        } as const
    )[kind];
    return (
        <Tap
            {...props}
            aria-label={label}
            style={[flow.line, styles.button, kind !== "link" && styles.block, fill, style]}>
            {icon && <Icon small name={icon} tone={tone} />}
            <Type as={kind === "link" ? "body" : "button"} tone={tone} style={flow.shrink}>
                {label}
            </Type>
        </Tap>
    );
}

const styles = StyleSheet.create({
    button: { gap: SPACE.s, borderRadius: RADIUS.control },
    block: { minHeight: SIZE.control, justifyContent: "center", paddingVertical: SPACE.m, paddingHorizontal: SPACE.l },
});
