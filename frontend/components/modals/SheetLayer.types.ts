import type { ReactNode } from "react";

export interface SheetLayerProps {
    title: string;
    onClose(): void;
    children?: ReactNode;
}
