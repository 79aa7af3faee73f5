import { StyleSheet } from "react-native";
import type { IconName } from "@/constants/icons";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { useFitsFourAcross } from "@/hooks/useFitsFourAcross";
import { usePalette } from "@/hooks/usePalette";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";
import { Type } from "../ui/Type";

/** A small button with its icon above its name, for a wrapping line of them. */
export function Tile({ title, icon, onPress }: { title: string; icon?: IconName; onPress(): void }) {
    const fit = {
        backgroundColor: usePalette().quiet,
        flexBasis: useFitsFourAcross(SIZE.tile) ? "20%" : "40%",
    } as const;
    return (
        <Tap aria-label={title} onPress={onPress} style={[styles.tile, fit]}>
            {icon && <Icon name={icon} />}
            <Type as="caption" tone="text" centered>
                {title}
            </Type>
        </Tap>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: SPACE.xs,
        paddingTop: SPACE.m,
        paddingBottom: SPACE.s,
        paddingHorizontal: SPACE.xs,
        borderRadius: RADIUS.control,
    },
});
