import { startTransition, useEffect, useState } from "react";

/** Rises to `wanted` a step at a time, so that a long list is drawn without holding up the screen. */
export function useGrowingCount(wanted: number, step: number): number {
    const [count, setCount] = useState(step);
    useEffect(() => {
        if (count >= wanted) return;
        const frame = requestAnimationFrame(() =>
            startTransition(() => setCount(count + Math.max(step, Math.floor(count / 4))))
        );
        return () => cancelAnimationFrame(frame);
    }, [count, wanted, step]);
    return Math.min(count, wanted);
}
