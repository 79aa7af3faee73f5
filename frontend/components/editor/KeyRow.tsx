import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { tint } from "@/constants/colors";
import { SIZE } from "@/constants/layout";
import { COMMANDS, INSERTING_COMMANDS, type CommandName } from "@/editor/commands";
import { useApp } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { flow } from "../ui/Flow";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";
import { Type } from "../ui/Type";

const PINNED: CommandName[] = ["undo", "redo", "hideKeyboard"];

export function KeyRow({ onCommand }: { onCommand(name: CommandName): void }) {
    const { playHaptic } = useApp();
    const { keyRow, dimInk } = usePalette();
    const [width, setWidth] = useState(Infinity);
    const [scrolled, setScrolled] = useState(0);
    const hiddenWidth = INSERTING_COMMANDS.length * SIZE.target - width;

    function key(name: CommandName) {
        const { label, icon, inserts } = COMMANDS[name];
        function press() {
            onCommand(name);
            playHaptic("key");
        }
        return (
            <Tap key={name} aria-label={label} onPress={press} style={[flow.center, styles.grow]}>
                {icon ? (
                    <Icon small name={icon} tone="ink" />
                ) : (
                    <Type as="key" tone="ink" maxFontSizeMultiplier={1.3}>
                        {inserts}
                    </Type>
                )}
            </Tap>
        );
    }

    return (
        <View role="toolbar" aria-label="Extra keys" style={[flow.line, { backgroundColor: keyRow }]}>
            <ScrollView
                horizontal
                keyboardShouldPersistTaps="always"
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={100}
                onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                contentContainerStyle={styles.grow}>
                {INSERTING_COMMANDS.map(key)}
            </ScrollView>
            {hiddenWidth > 0 && (
                <Icon small name={scrolled < hiddenWidth - SIZE.icon ? "chevron-right" : "chevron-left"} tone="muted" />
            )}
            <View style={[flow.line, styles.pinned, { borderColor: tint(dimInk) }]}>{PINNED.map(key)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    grow: { flexGrow: 1 },
    pinned: { borderLeftWidth: 1 },
});
