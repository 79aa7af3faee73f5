import { useRef, useState } from "react";
import { failureMessage } from "@/services/failureMessage";
import type { OnProgress } from "@/storage/inParallel";
import { toast } from "@/stores/toast";

const PROGRESS_STEPS = 20;

type Run = (attempt: string, work: (onProgress: OnProgress) => Promise<unknown>) => Promise<void>;

/** Runs what a tap asked for, and tells the writer if it fails. */
export function useTask(onFailure: (message: string) => void = toast.fail) {
    const [progress, setProgress] = useState<number | null>(null);
    const running = useRef(0);

    /** For taps that each mean something, however fast they come. */
    const runEach: Run = async (attempt, work) => {
        running.current++;
        setProgress(0);
        try {
            await work((done) => setProgress(Math.floor(done * PROGRESS_STEPS) / PROGRESS_STEPS));
        } catch (error) {
            onFailure(failureMessage(error, attempt));
        } finally {
            if (--running.current === 0) setProgress(null);
        }
    };

    /** Ignores a second tap while the first is at work. */
    const run: Run = async (attempt, work) => (running.current > 0 ? undefined : runEach(attempt, work));

    return { run, runEach, progress, isBusy: progress !== null };
}
