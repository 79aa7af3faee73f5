import type { Novel } from "@inkpace/shared/model";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";
import { useApp } from "./useApp";

/** The novels. A covered screen keeps what it last saw, so that a save redraws nothing behind the editor. */
export function useNovels(): Novel[] {
    const { novels } = useApp().stores;
    const isFocused = useIsFocused();
    const [lastSeen, setLastSeen] = useState(novels.getState().all);
    const current = useStore(novels, ({ all }) => (isFocused ? all : lastSeen));
    if (current !== lastSeen) setLastSeen(current);
    return current;
}
