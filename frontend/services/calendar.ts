import { dayOf } from "@inkpace/shared/days";
import type { Clock } from "./adapters";

export type Calendar = ReturnType<typeof createCalendar>;

/** The clock, read by the writer's own idea of when a day ends. */
export function createCalendar(clock: Pick<Clock, "now">, dayEndsAt: () => number) {
    return {
        dayEndsAt,
        now: () => clock.now(),
        today: () => dayOf(clock.now(), dayEndsAt()),
        dayOf: (moment: Date) => dayOf(moment, dayEndsAt()),
    };
}
