import type { Clock } from "@/services/adapters";

const MINUTE_MS = 60_000;

export const clock: Clock = {
    now: () => new Date(),
    onMinute(listener) {
        const waitForNext = (): ReturnType<typeof setTimeout> =>
            setTimeout(
                () => {
                    timer = waitForNext();
                    listener();
                },
                MINUTE_MS - (Date.now() % MINUTE_MS)
            );
        let timer = waitForNext();
        return () => clearTimeout(timer);
    },
};
