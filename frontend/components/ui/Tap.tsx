import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { SIZE } from "@/constants/layout";
import { OPACITY } from "@/constants/motion";
import { usePalette } from "@/hooks/usePalette";

export interface TapProps extends Omit<PressableProps, "style" | "onPress"> {
    onPress(): void;
    style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tap({ style, role = "button", onPress, ...props }: TapProps) {
    const outlineColor = usePalette().accent;
    // In a browser, Pressable answers the space bar only on buttons.
    function onKeyDown(event: { key: string; preventDefault(): void }) {
        if (event.key !== " ") return;
        event.preventDefault();
        onPress();
    }
    return (
        <Pressable
            {...props}
            {...(role !== "button" && { onKeyDown })}
            role={role}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.target,
                { outlineColor },
                style,
                pressed && styles.pressed,
                props.disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: SIZE.target, minWidth: SIZE.target },
    pressed: { opacity: OPACITY.pressed },
    disabled: { opacity: OPACITY.disabled },
});
