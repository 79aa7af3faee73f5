import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { NotSaved } from "../editor/NotSaved";
import { Button } from "../inputs/Button";
import { Message } from "../ui/Message";
import { Screen } from "../ui/Screen";

/** A second crash this soon would only repeat, so the writer decides what happens next. */
const CRASH_LOOP_MS = 10_000;
let lastComeback = -Infinity;

/** Takes the place of a screen that crashed: it saves first, then brings the screen back. */
export function ScreenCrash({ retry }: ErrorBoundaryProps) {
    const { desk, stores } = useApp();
    const { hasUnsaved } = useStore(stores.desk);
    const [isStuck, setStuck] = useState(false);

    useEffect(() => {
        void desk.save().then(() => {
            if (performance.now() - lastComeback < CRASH_LOOP_MS) return setStuck(true);
            lastComeback = performance.now();
            return retry();
        });
    });

    if (!isStuck) return null;
    return (
        <Screen title="This screen stopped working" back="/">
            <Message>{!hasUnsaved && "Your words are saved."}</Message>
            <NotSaved />
            <Button label="Try again" onPress={retry} />
        </Screen>
    );
}
