import type { ReactNode } from "react";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { FONTS, TEXT_ROLES } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";
import { Column } from "../ui/Flow";
import { Message } from "../ui/Message";
import { Type } from "../ui/Type";

export interface FieldProps {
    label: string;
    value: string;
    onChange(value: string): void;
    hint?: string;
    error?: string;
}

export function Field({
    label,
    hint,
    error,
    children,
}: Pick<FieldProps, "label" | "hint" | "error"> & { children: ReactNode }) {
    return (
        <Column gap="s">
            <Type>{label}</Type>
            {children}
            <Message as="caption" tone="danger">
                {error}
            </Message>
            {hint && !error ? <Type as="caption">{hint}</Type> : null}
        </Column>
    );
}

/** The box and the lettering that every kind of field shares. */
export function useFieldLook(error: string | undefined) {
    const colors = usePalette();
    return {
        box: {
            minHeight: SIZE.control,
            paddingHorizontal: SPACE.l,
            borderRadius: RADIUS.control,
            borderWidth: 1,
            borderStyle: "solid",
            borderColor: error ? colors.danger : colors.fieldEdge,
            outlineColor: error ? colors.danger : colors.accent,
            backgroundColor: colors.surface,
        },
        lettering: { color: colors.text, fontFamily: FONTS.regular, fontSize: TEXT_ROLES.body.fontSize },
    } as const;
}
