import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { Button } from "../inputs/Button";
import { CopyButton } from "../inputs/CopyButton";
import { Banner } from "../ui/Banner";
import { Line } from "../ui/Flow";
import { Message } from "../ui/Message";
import { Type } from "../ui/Type";

/** Stays for as long as any chapter has text that could not be saved. */
export function NotSaved() {
    const { desk, stores } = useApp();
    const failure = useStore(stores.desk, ({ saveFailure }) => saveFailure);
    if (!failure) return null;
    return (
        <Banner>
            <Message as="button" tone="danger">
                Not saved
            </Message>
            <Type as="caption">{failure} Your text is held while Inkpace stays open.</Type>
            <Line wrap gap="xl">
                <Button kind="link" icon="refresh-cw" label="Try again" onPress={desk.save} />
                <CopyButton kind="link" label="Copy text" text={desk.unsavedText} />
            </Line>
        </Banner>
    );
}
