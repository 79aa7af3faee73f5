import { addDays as addDaysToDate } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { Day, Weekday } from "./model";

/** The day a moment belongs to, for a writer whose day ends `dayEndsAt` hours after midnight. */
export function dayOf(moment: Date, dayEndsAt = 0): Day {
    const date = moment.getHours() < dayEndsAt ? addDaysToDate(moment, -1) : moment;
    return formatISO(date, { representation: "date" });
}

/** A local time on a day. The default is noon, which no daylight-saving change skips. */
export const dateAt = (day: Day, time = "12:00"): Date => parseISO(`${day}T${time}`);

export const isDay = (text: string): boolean => /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(dateAt(text));

export const addDays = (day: Day, count: number): Day => dayOf(addDaysToDate(dateAt(day), count));

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(dateAt(to), dateAt(from));

/** How many days there are from `first` to `last`, counting both. Never below 0. */
export const daysSpanned = (first: Day, last: Day): number => Math.max(0, daysBetween(first, last) + 1);

export const weekdayOf = (day: Day): Weekday => dateAt(day).getDay() as Weekday;

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);
