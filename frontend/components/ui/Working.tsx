import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";
import { MOTION } from "@/constants/motion";
import { usePalette } from "@/hooks/usePalette";
import { Column, flow, Line } from "./Flow";
import { ProgressBar } from "./ProgressBar";
import { Type } from "./Type";

/** Shows work under way, but only once it has lasted long enough to notice. */
export function Working({ label, progress }: { label: string; progress?: number | null }) {
    const { accent } = usePalette();
    const [isSlow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), MOTION.beforeProgress);
        return () => clearTimeout(timer);
    }, []);

    if (!isSlow) return null;
    const isMeasured = typeof progress === "number";
    return (
        <Column gap="s" testID="working">
            <Line>
                {!isMeasured && <ActivityIndicator aria-label={label} color={accent} />}
                <Type as="caption" style={flow.shrink}>
                    {label}…
                </Type>
            </Line>
            {isMeasured && <ProgressBar fraction={progress} label={label} />}
        </Column>
    );
}
