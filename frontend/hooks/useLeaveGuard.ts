import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

/** Holds any way of leaving the screen while it has unsaved changes, until the writer has been asked. */
export function useLeaveGuard(hasChanges: boolean) {
    const navigation = useNavigation();
    const isReleased = useRef(false);
    const [held, setHeld] = useState<{ leave(): void } | null>(null);

    usePreventRemove(hasChanges, ({ data }) => {
        const leave = () => navigation.dispatch(data.action);
        if (isReleased.current) leave();
        else setHeld({ leave });
    });

    return { held, stay: () => setHeld(null), release: () => void (isReleased.current = true) };
}
