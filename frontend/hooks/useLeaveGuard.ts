import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { useApp } from "./useApp";

/** Holds any way of leaving the screen while it has unsaved changes, until the writer has been asked. */
export function useLeaveGuard(hasChanges: boolean) {
    const { lifecycle } = useApp().adapters;
    const navigation = useNavigation();
    const isReleased = useRef(false);
    const [held, setHeld] = useState<{ leave(): void } | null>(null);
    const release = () => void (isReleased.current = true);

    usePreventRemove(hasChanges, ({ data }) => {
        const leave = () => navigation.dispatch(data.action);
        if (isReleased.current) leave();
        else setHeld({ leave });
    });

    useEffect(() => {
        const holds = hasChanges
            ? [lifecycle.holdClose(), lifecycle.holdBrowserBack((leave) => setHeld({ leave }))]
            : [];
        return () => holds.forEach((end) => end());
    }, [hasChanges, lifecycle]);

    function leave() {
        release();
        held?.leave();
    }

    return { isAsking: held !== null, stay: () => setHeld(null), leave, release };
}
