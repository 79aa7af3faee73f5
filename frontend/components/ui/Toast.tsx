import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { EDITOR, RADIUS, SIZE, SPACE } from "@/constants/layout";
import { MOTION } from "@/constants/motion";
import { usePalette } from "@/hooks/usePalette";
import { toast, toastStore } from "@/stores/toast";
import { Appear } from "./Appear";
import { flow } from "./Flow";
import { Icon } from "./Icon";
import { Message } from "./Message";

/** Shown near the top, where no keyboard covers it, and never in the way of a tap. */
export function Toast() {
    const { current } = useStore(toastStore);
    const { text, lift } = usePalette();
    const top = useSafeAreaInsets().top + EDITOR.barHeight + SPACE.s;

    useEffect(() => {
        const timer = current && setTimeout(toast.clear, MOTION.toast * (current.isFailure ? 2 : 1));
        return () => clearTimeout(timer ?? undefined);
    }, [current]);

    if (!current) return null;
    return (
        <View style={[styles.layer, { top }]}>
            <Appear style={[flow.line, styles.toast, { backgroundColor: text, boxShadow: lift }]}>
                <Icon name={current.isFailure ? "alert-circle" : "info"} tone="page" />
                <Message tone="page" style={flow.shrink}>
                    {current.message}
                </Message>
            </Appear>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {
        position: "absolute",
        left: SPACE.gutter,
        right: SPACE.gutter,
        flexDirection: "row",
        justifyContent: "center",
        pointerEvents: "none",
    },
    toast: {
        flexShrink: 1,
        maxWidth: SIZE.column,
        gap: SPACE.m,
        paddingVertical: SPACE.m,
        paddingHorizontal: SPACE.l,
        borderRadius: RADIUS.control,
    },
});
