import { dayOf, daysBetween } from "./days";
import type { Day } from "./model";

export type Format = ReturnType<typeof createFormat>;

function once<T>(make: () => T): () => T {
    let made: T | undefined;
    return () => (made ??= make());
}

/** Numbers and dates as the writer's locale spells them. */
export function createFormat(locale: string, uses24Hours?: boolean) {
    const dates = (options: Intl.DateTimeFormatOptions) => once(() => new Intl.DateTimeFormat(locale, options));
    const numbers = new Intl.NumberFormat(locale);
    // Days and times are formatted as UTC, because a formatter keeps the zone it was made in.
    const shortDays = dates({ month: "short", day: "numeric", timeZone: "UTC" });
    const longDays = dates({ year: "numeric", month: "short", day: "numeric", timeZone: "UTC" });
    const hourCycle = uses24Hours === undefined ? undefined : uses24Hours ? "h23" : "h12";
    const times = dates({ hour: "numeric", minute: "2-digit", hourCycle, timeZone: "UTC" });

    const number = (value: number) => numbers.format(value);
    const count = (value: number, noun: string) => `${number(value)} ${noun}${value === 1 ? "" : "s"}`;
    const time = (clockTime: string) => times().format(new Date(`2000-01-01T${clockTime}:00Z`));
    /** Leaves the year out when it is the same as today's. */
    const day = (date: Day, today?: Day) =>
        (today?.slice(0, 4) === date.slice(0, 4) ? shortDays() : longDays()).format(new Date(date));

    function moment(at: Date, now: Date): string {
        const named = ["today", "yesterday"][daysBetween(dayOf(at), dayOf(now))];
        return `${named ?? day(dayOf(at), dayOf(now))} at ${time(timeOf(at))}`;
    }

    function age(at: Date, now: Date): string {
        const minutes = Math.floor((now.getTime() - at.getTime()) / 60_000);
        if (minutes < 1) return "just now";
        if (minutes < 60) return `${count(minutes, "minute")} ago`;
        if (minutes < 24 * 60) return `${count(Math.floor(minutes / 60), "hour")} ago`;
        return `${count(Math.floor(minutes / (24 * 60)), "day")} ago`;
    }

    return {
        number,
        count,
        words: (value: number) => count(value, "word"),
        days: (value: number) => count(value, "day"),
        signed: (value: number) => `${value < 0 ? "−" : "+"}${number(Math.abs(value))}`,
        day,
        time,
        moment,
        age,
    };
}

/** The local time as `HH:mm`. */
export const timeOf = (moment: Date): string =>
    [moment.getHours(), moment.getMinutes()].map((part) => String(part).padStart(2, "0")).join(":");

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
