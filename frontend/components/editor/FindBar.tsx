import { useEffect, useState } from "react";
import { StyleSheet, type TextInputKeyPressEvent } from "react-native";
import { SIZE, SPACE } from "@/constants/layout";
import type { EditorLink } from "@/editor/editorLink";
import type { FindStep } from "@/editor/messages";
import { useFormat } from "@/hooks/useApp";
import { useSurfaceEvents } from "@/hooks/useEditorLink";
import { Button } from "../inputs/Button";
import { IconButton } from "../inputs/IconButton";
import { TextBox } from "../inputs/TextField";
import { Column, Line } from "../ui/Flow";
import { Heading } from "../ui/Heading";
import { Message } from "../ui/Message";
import { Divider } from "../ui/Row";

export function FindBar({ link, onClose }: { link: EditorLink; onClose(): void }) {
    const { number } = useFormat();
    const [query, setQuery] = useState("");
    const [replacement, setReplacement] = useState("");
    const [{ count, current }, setMatches] = useState({ count: -1, current: 0 });

    useSurfaceEvents(link, (event) => event.type === "matches" && setMatches(event));
    useEffect(() => link.send({ type: "find", query, replacement }), [link, query, replacement]);
    useEffect(() => () => link.send({ type: "find", query: "", replacement: "" }), [link]);

    const step = (name: FindStep) => ({
        disabled: !query,
        onPress: () => query && link.send({ type: "findStep", step: name }),
    });
    const tally = current > 0 ? `${number(current)} of ${number(count)}` : `${number(count)} found`;
    const box = {
        autoCapitalize: "none",
        autoCorrect: false,
        submitBehavior: "submit",
        blurOnSubmit: false,
        style: styles.box,
        onKeyPress: ({ nativeEvent }: TextInputKeyPressEvent) => nativeEvent.key === "Escape" && onClose(),
    } as const;

    return (
        <>
            <Column gap="xs" style={styles.bar}>
                <Line>
                    <Heading as="body" aria-level={1}>
                        Find and replace
                    </Heading>
                    <Column fill>
                        <Message as="caption" testID="find-count">
                            {query && count >= 0 && tally}
                        </Message>
                    </Column>
                    <IconButton icon="x" label="Done" onPress={onClose} />
                </Line>
                <Line gap="xs">
                    <TextBox
                        {...box}
                        autoFocus
                        label="Find"
                        placeholder="Find"
                        returnKeyType="search"
                        value={query}
                        onChange={setQuery}
                        onSubmitEditing={step("next").onPress}
                    />
                    <IconButton icon="chevron-up" label="Previous match" {...step("previous")} />
                    <IconButton icon="chevron-down" label="Next match" {...step("next")} />
                </Line>
                <Line style={styles.replace}>
                    <TextBox
                        {...box}
                        label="Replace with"
                        placeholder="Replace with"
                        value={replacement}
                        onChange={setReplacement}
                        onSubmitEditing={step("replace").onPress}
                    />
                    <Button kind="link" label="Replace" {...step("replace")} />
                    <Button kind="link" label="Replace all" {...step("replaceAll")} />
                </Line>
            </Column>
            <Divider />
        </>
    );
}

const styles = StyleSheet.create({
    bar: {
        width: "100%",
        maxWidth: SIZE.column,
        alignSelf: "center",
        paddingLeft: SPACE.gutter,
        paddingRight: SPACE.s,
        paddingBottom: SPACE.s,
    },
    box: { flex: 1, minWidth: 0, minHeight: SIZE.target },
    replace: { paddingRight: SPACE.m },
});
