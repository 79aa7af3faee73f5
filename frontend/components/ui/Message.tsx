import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Type, type TypeProps } from "./Type";

/** Text that appears because something happened, and that a screen reader speaks at once. */
export function Message({ children, ...props }: Omit<TypeProps, "children"> & { children?: string | null | false }) {
    useEffect(() => {
        // iOS has no live regions.
        if (children && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(children);
    }, [children]);

    if (!children) return null;
    return (
        <Type role={props.tone === "danger" ? "alert" : "status"} aria-live="polite" {...props}>
            {children}
        </Type>
    );
}
