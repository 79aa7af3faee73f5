import { Platform } from "react-native";
import { COMMANDS, SHORTCUT_COMMANDS } from "@/editor/commands";
import { Sheet } from "../modals/Sheet";
import { Row, Rows } from "../ui/Row";
import { Type } from "../ui/Type";

export function ShortcutsSheet({ onClose }: { onClose(): void }) {
    const isBrowser = Platform.OS === "web";
    const modifier = Platform.OS === "ios" || (isBrowser && navigator.userAgent.includes("Mac OS")) ? "Cmd" : "Ctrl";
    const spell = (keys = "") =>
        keys
            .replace("Mod", modifier)
            .replace("Escape", "Esc")
            .replace(/-(\w)$/, (ending) => ending.toUpperCase());
    return (
        <Sheet title="Keyboard shortcuts" onClose={onClose}>
            <Rows>
                {SHORTCUT_COMMANDS.map((name) => (
                    <Row key={name} title={COMMANDS[name].label} trailing={spell(COMMANDS[name].keys)} />
                ))}
                <Row title="Indent" trailing="Tab" />
                <Row title="Leave the text for the bar" trailing="Shift-Tab" />
            </Rows>
            {isBrowser && (
                <Type as="caption">
                    If your browser keeps {spell("Mod-n")} for a new window, use {spell("Mod-Alt-n")}.
                </Type>
            )}
        </Sheet>
    );
}
