import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useEffect, useEffectEvent, useState, type Ref } from "react";
import { BackHandler, StyleSheet, type TextInput, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import Animated, { FadeOut } from "react-native-reanimated";
import { MOTION } from "@/constants/motion";
import type { SheetLayerProps } from "./SheetLayer.types";

/** Tells the sheet to rise above the keyboard. */
const RisingInput = BottomSheetTextInput as unknown as typeof TextInput;

/** Keeps its own copy of the text: `value` comes through the portal a moment late, which would undo each keystroke. */
export function SheetInput({ value, onChangeText, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
    const [own, setOwn] = useState({ given: value, text: value });
    if (value !== own.given) setOwn({ given: value, text: value });

    function change(text: string) {
        setOwn({ given: value, text });
        onChangeText?.(text);
    }
    return <RisingInput {...props} value={own.text} onChangeText={change} />;
}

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
