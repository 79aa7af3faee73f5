import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { Hairline } from "../ui/ProgressBar";

export function SprintHairline() {
    const elapsed = useStore(useApp().stores.sprint, ({ running }) => running?.elapsed ?? 1);
    return <Hairline label="Sprint time" fraction={elapsed} color={usePalette().accent} />;
}
