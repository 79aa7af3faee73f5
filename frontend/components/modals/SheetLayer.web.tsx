import { useEffect, useImperativeHandle, useRef, type Ref } from "react";
import { Modal, TextInput, type TextInputProps } from "react-native";
import type { SheetLayerProps } from "./SheetLayer.types";

/** Takes the focus a moment late, since a sheet that closes as this one opens hands the focus back to its opener. */
export function SheetInput({ autoFocus, ref, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
    const input = useRef<TextInput>(null);
    useImperativeHandle(ref, () => input.current as TextInput, []);
    useEffect(() => {
        if (autoFocus) queueMicrotask(() => input.current?.focus());
    }, [autoFocus]);
    return <TextInput {...props} ref={input} />;
}

/** A Modal gives the browser a dialog that holds the focus and closes on Esc. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps) {
    return (
        <Modal transparent aria-label={title} onRequestClose={onClose}>
            {children}
        </Modal>
    );
}
