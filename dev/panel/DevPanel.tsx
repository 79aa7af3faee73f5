import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/inputs/IconButton";
import { Sheet } from "@/components/modals/Sheet";
import { ICON_OVERHANG } from "@/constants/layout";
import { OPACITY } from "@/constants/motion";
import { DevControls, type StandIns } from "./DevControls";

export function DevPanel(standIns: StandIns) {
    const [isOpen, setOpen] = useState(false);
    const { left } = useSafeAreaInsets();
    return (
        <View style={[styles.edge, { left: left - ICON_OVERHANG }]}>
            <IconButton icon="more-vertical" tone="muted" label="Developer panel" onPress={() => setOpen(true)} />
            {isOpen && (
                <Sheet title="Developer panel" onClose={() => setOpen(false)}>
                    <DevControls {...standIns} onSamplesLoaded={() => setOpen(false)} />
                </Sheet>
            )}
        </View>
    );
}

// In the gutter, where it covers nothing on any screen.
const styles = StyleSheet.create({ edge: { position: "absolute", top: "50%", opacity: OPACITY.pressed } });
