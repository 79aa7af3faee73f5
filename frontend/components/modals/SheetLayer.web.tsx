import { Modal } from "react-native";
import type { SheetLayerProps } from "./SheetLayer.types";

export { TextInput as SheetInput } from "react-native";

/** A Modal gives the browser a dialog that holds the focus and closes on Esc. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps) {
    return (
        <Modal transparent aria-label={title} onRequestClose={onClose}>
            {children}
        </Modal>
    );
}
