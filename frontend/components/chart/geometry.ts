import { SIZE } from "@/constants/layout";

/** Maps days across the width, and words up the height with a little room at the top. */
export function createScale(width: number, days: number, mostWords: number) {
    const inset = SIZE.dot / 2;
    const slot = (width - 2 * inset) / days;
    return {
        slot,
        /** The end of the day with this number; 0 is the very start. */
        x: (day: number) => Number((inset + day * slot).toFixed(2)),
        y: (words: number) => Number((SIZE.chart - inset - (words / mostWords) * (SIZE.chart - 2 * inset)).toFixed(2)),
    };
}

export type Scale = ReturnType<typeof createScale>;

/** One upright stroke for each day, as a single path however many days there are. */
export function barsPath({ x, y }: Scale, bars: { day: number; words: number }[], thickness: number): string {
    const foot = y(0) - thickness / 2;
    return bars
        .map(({ day, words }) => `M${x(day - 0.5)} ${foot}V${Math.min(foot, y(words) + thickness / 2)}`)
        .join("");
}

/** A line through end-of-day totals, the first of which belongs to `firstDay`. Days outside the chart are left out. */
export function totalsPath({ x, y }: Scale, totals: readonly number[], firstDay: number, days: number) {
    const points = [0, ...totals]
        .map((words, index) => ({ day: firstDay - 1 + index, words }))
        .filter(({ day }) => day >= 0 && day <= days)
        .map(({ day, words }) => ({ x: x(day), y: y(words) }));
    return {
        path: points.map((point, index) => `${index === 0 ? "M" : "L"}${point.x} ${point.y}`).join(""),
        end: points.at(-1),
    };
}
