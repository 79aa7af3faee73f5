import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";
import { MOTION } from "@/constants/motion";
import { useHasLasted } from "@/hooks/useHasLasted";
import { usePalette } from "@/hooks/usePalette";
import type { Activity } from "@/hooks/useTask";
import { Column, flow, Line } from "./Flow";
import { ProgressBar } from "./ProgressBar";
import { Type } from "./Type";

const PROGRESS_STEPS = 20;

/** Shows work under way, by default only once it has lasted long enough to notice. */
export function Working({ label, fraction, atOnce = false }: { label: string; fraction?: number; atOnce?: boolean }) {
    const { accent } = usePalette();
    const isSlow = useHasLasted(atOnce ? 0 : MOTION.beforeProgress);

    if (!isSlow) return null;
    return (
        <Column gap="s" testID="working">
            <Line>
                {fraction === undefined && <ActivityIndicator aria-label={label} color={accent} />}
                <Type as="caption" style={flow.shrink}>
                    {label}…
                </Type>
            </Line>
            {fraction !== undefined && <ProgressBar fraction={fraction} label={label} />}
        </Column>
    );
}

/** The same for work that reports its progress, and nothing while there is none. */
export function WorkingOn({ activity, label }: { activity: Omit<Activity, "setState">; label: string }) {
    const step = useStore(activity, ({ progress }) => progress && Math.ceil(progress * PROGRESS_STEPS));
    return step !== null && <Working label={label} fraction={step > 0 ? step / PROGRESS_STEPS : undefined} />;
}
