import { useRef, useState } from "react";
import { createStore } from "zustand/vanilla";
import { failureMessage } from "@/services/failureMessage";
import type { OnProgress } from "@/storage/inParallel";
import { toast } from "@/stores/toast";

type Run = (attempt: string, work: (onProgress: OnProgress) => Promise<unknown>) => Promise<void>;

/** Runs what a tap asked for, and tells the writer if it fails. Its progress redraws only what shows it. */
export function useTask(onFailure: (message: string) => void = toast.fail) {
    const [activity] = useState(() => createStore<{ progress: number | null }>(() => ({ progress: null })));
    const running = useRef(0);

    /** For taps that each mean something, however fast they come. */
    const runEach: Run = async (attempt, work) => {
        running.current++;
        activity.setState({ progress: 0 });
        try {
            await work((progress) => activity.setState({ progress }));
        } catch (error) {
            onFailure(failureMessage(error, attempt));
        } finally {
            if (--running.current === 0) activity.setState({ progress: null });
        }
    };

    /** Ignores a second tap while the first is at work. */
    const run: Run = async (attempt, work) => (running.current > 0 ? undefined : runEach(attempt, work));

    return { run, runEach, activity };
}

export type Activity = ReturnType<typeof useTask>["activity"];
