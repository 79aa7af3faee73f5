import { ActivityIndicator, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { RADIUS, SPACE } from "@/constants/layout";
import { MOTION } from "@/constants/motion";
import { useHasLasted } from "@/hooks/useHasLasted";
import { usePalette } from "@/hooks/usePalette";
import type { Activity } from "@/hooks/useTask";
import { Column, flow, Line } from "./Flow";
import { ProgressBar } from "./ProgressBar";
import { Type } from "./Type";

const PROGRESS_STEPS = 20;

interface Props {
    label: string;
    fraction?: number;
    atOnce?: boolean;
    /** Over the foot of the screen, where it moves nothing. */
    floats?: boolean;
}

/** Shows work under way, by default only once it has lasted long enough to notice. */
export function Working({ label, fraction, atOnce, floats }: Props) {
    const { accent, surface, lift } = usePalette();
    const isSlow = useHasLasted(atOnce ? 0 : MOTION.beforeProgress);

    if (!isSlow) return null;
    return (
        <Column
            gap="s"
            testID="working"
            style={floats && [styles.floating, { backgroundColor: surface, boxShadow: lift }]}>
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
export function WorkingOn({ activity, ...props }: Props & { activity: Omit<Activity, "setState"> }) {
    const step = useStore(activity, ({ progress }) => progress && Math.ceil(progress * PROGRESS_STEPS));
    return step !== null && <Working {...props} fraction={step > 0 ? step / PROGRESS_STEPS : undefined} />;
}

const styles = StyleSheet.create({
    floating: {
        position: "absolute",
        bottom: SPACE.xxl,
        alignSelf: "center",
        padding: SPACE.l,
        borderRadius: RADIUS.card,
        pointerEvents: "none",
    },
});
