import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { IconButton } from "../inputs/IconButton";
import { Appear } from "./Appear";
import { Column, flow } from "./Flow";

export function Banner({ children, onDismiss }: { children: ReactNode; onDismiss?(): void }) {
    return (
        <Appear style={[flow.line, styles.banner, { backgroundColor: usePalette().quiet }]}>
            <Column fill style={styles.content}>
                {children}
            </Column>
            {onDismiss && <IconButton icon="x" label="Dismiss" tone="muted" onPress={onDismiss} />}
        </Appear>
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: RADIUS.control, paddingHorizontal: SPACE.xs },
    content: { padding: SPACE.m, alignItems: "flex-start" },
});
