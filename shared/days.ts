import { formatISO } from "date-fns/formatISO";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { Day, Weekday } from "./model";

// A bare date parses as UTC, where every day is as long as the next, so no time zone can skew a count.
const UTC_DAY = 86_400_000;

/** How many days this one comes after 1970-01-01. */
export const dayNumber = (day: Day): number => Date.parse(day) / UTC_DAY;

export const dayNumbered = (number: number): Day => new Date(number * UTC_DAY).toISOString().slice(0, 10);

export const addDays = (day: Day, count: number): Day => dayNumbered(dayNumber(day) + count);

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** How many days there are from `first` to `last`, counting both. Never below 0. */
export const daysSpanned = (first: Day, last: Day): number => Math.max(0, daysBetween(first, last) + 1);

export const weekdayOf = (day: Day): Weekday => new Date(day).getUTCDay() as Weekday;

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);

/** The day a moment belongs to, for a writer whose day ends `dayEndsAt` hours after midnight. */
export function dayOf(moment: Date, dayEndsAt = 0): Day {
    const date = formatISO(moment, { representation: "date" });
    return moment.getHours() < dayEndsAt ? addDays(date, -1) : date;
}

/** A local time on a day. The default is noon, which no daylight-saving change skips. */
export const dateAt = (day: Day, time = "12:00"): Date => parseISO(`${day}T${time}`);

export const isDay = (text: string): boolean => /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && isValid(dateAt(text));

export const isTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"] as const;

export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];
