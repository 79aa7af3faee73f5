import type { Clock, KeyValueStore } from "@/services/adapters";
import { createSignal } from "@/services/signal";

const OFFSET_KEY = "inkpace.dev.clockOffset";

export type MovableClock = ReturnType<typeof createMovableClock>;

/** The real clock plus an offset, which outlasts a reload. */
export function createMovableClock(real: Clock, keyValue: KeyValueStore) {
    const moved = createSignal();
    let offset = 0;

    function setOffset(milliseconds: number) {
        offset = milliseconds;
        moved.emit();
        void keyValue.setItem(OFFSET_KEY, String(offset));
    }

    void keyValue.getItem(OFFSET_KEY).then((kept) => setOffset(Number(kept)));
    real.onMinute(moved.emit);

    return {
        now: () => new Date(real.now().getTime() + offset),
        onMinute: moved.subscribe,
        moveBy: (minutes: number) => setOffset(offset + minutes * 60_000),
        reset: () => setOffset(0),
    };
}
