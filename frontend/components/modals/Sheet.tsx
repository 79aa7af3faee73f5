import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, useEffect, type ReactNode } from "react";
import { Keyboard, Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { MOTION } from "@/constants/motion";
import { usePalette } from "@/hooks/usePalette";
import { countSheetAsOpen } from "@/stores/sheets";
import { Button } from "../inputs/Button";
import { Appear } from "../ui/Appear";
import { Column, flow } from "../ui/Flow";
import { Heading } from "../ui/Heading";
import { SheetLayer } from "./SheetLayer";
import type { SheetLayerProps } from "./SheetLayer.types";

export const InSheet = createContext(false);

interface Props extends SheetLayerProps {
    /** A picture above the title, which is then centred. */
    emblem?: ReactNode;
    /** Null when the content has its own way out. */
    closeLabel?: string | null;
    /** Then a stray tap or swipe only puts the keyboard away. */
    hasTypedText?: boolean;
    testID?: string;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, emblem, closeLabel = "Close", hasTypedText, testID, onClose, children }: Props) {
    const { surface, scrim, switchOff } = usePalette();
    const { top, bottom } = useSafeAreaInsets();
    const marginHorizontal = Math.max(0, (useWindowDimensions().width - SIZE.column) / 2);
    useEffect(() => countSheetAsOpen(), []);

    return (
        <SheetLayer title={title} onClose={onClose}>
            <Appear aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}>
                <Pressable
                    tabIndex={-1}
                    onPress={hasTypedText ? Keyboard.dismiss : onClose}
                    style={[flow.fill, styles.backdrop]}
                />
            </Appear>
            <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                handleComponent={null}
                backgroundComponent={null}
                // Otherwise a browser scrolls the sheet's frame toward a field that takes the focus on the way up.
                detached={Platform.OS === "web"}
                enableOverDrag={false}
                enablePanDownToClose={!hasTypedText}
                keyboardBlurBehavior="restore"
                animationConfigs={{ duration: MOTION.fade }}
                topInset={top + SPACE.xl}
                onClose={onClose}
                style={[styles.sheet, { backgroundColor: surface, marginHorizontal }]}>
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <Column gap="m" testID={testID} style={[styles.content, { paddingBottom: bottom + SPACE.l }]}>
                        <View style={[styles.handle, { backgroundColor: switchOff }]} />
                        {emblem}
                        <Heading as="sheetHeadline" centered={!!emblem}>
                            {title}
                        </Heading>
                        <InSheet value>{children}</InSheet>
                        {closeLabel && <Button kind="plain" label={closeLabel} onPress={onClose} />}
                    </Column>
                </BottomSheetScrollView>
            </BottomSheet>
        </SheetLayer>
    );
}

const styles = StyleSheet.create({
    backdrop: { outlineWidth: 0, cursor: "auto" },
    sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
    content: { paddingHorizontal: SPACE.gutter },
    handle: {
        alignSelf: "center",
        width: SIZE.sheetHandle,
        height: SPACE.xs,
        marginVertical: SPACE.m,
        borderRadius: RADIUS.round,
    },
});
