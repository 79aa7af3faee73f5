import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, StyleSheet, type TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import Animated, { FadeOut } from "react-native-reanimated";
import { MOTION } from "@/constants/motion";
import type { SheetLayerProps } from "./SheetLayer.types";

/** Tells the sheet to rise above the keyboard. */
export const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;

/** A portal and not a Modal, because iOS drops a modal that opens while another is closing. */
export function SheetLayer({ onClose, children }: SheetLayerProps) {
    const close = useEffectEvent(onClose);
    useEffect(() => {
        void KeyboardController.dismiss();
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            close();
            return true;
        });
        return () => subscription.remove();
    }, []);

    return (
        <Portal>
            <Animated.View
                aria-modal
                onAccessibilityEscape={onClose}
                exiting={FadeOut.duration(MOTION.fade)}
                style={StyleSheet.absoluteFill}>
                {children}
            </Animated.View>
        </Portal>
    );
}
