import { expect, test } from "vitest";
import { day, english, everyDay, novelAfter } from "../test/support/novels";
import { encouragementFor, occasionOf } from "./encouragement";
import { ENCOURAGEMENT_LINES } from "./encouragementLines";
import { progressOf } from "./progress";

test.each(["Ahead", "On track", "Behind", "Deadline passed", "Complete"])("%s has a dozen lines", (status) => {
    expect(new Set(ENCOURAGEMENT_LINES[status]).size).toBeGreaterThanOrEqual(12);
});

test.each([
    ["notStarted", -4, []],
    ["firstDay", 1, [[1, 300]]],
    ["returning", 6, everyDay(1, 2, 1700)],
    ["restDay", 6, everyDay(1, 5, 1700), [6]],
    ["Ahead", 6, everyDay(1, 5, 2500)],
    ["On track", 6, everyDay(1, 5, 1700)],
    ["Behind", 6, everyDay(1, 3, 900)],
    ["Deadline passed", 35, [[1, 9000]]],
    ["Complete", 6, [[6, 50_000]]],
])("every line for %s is reachable, with real figures in it", (occasion, number, saves, restDays = []) => {
    const novels = Array.from({ length: 200 }, (_, id) => novelAfter(saves, { id: String(id), restDays }));
    expect(occasionOf(novels[0], progressOf(novels[0], day(number)), day(number))).toBe(occasion);

    const lines = new Set(novels.map((novel) => encouragementFor(novel, day(number), english)));
    expect(lines.size).toBe(ENCOURAGEMENT_LINES[occasion].length);
    for (const line of lines) {
        expect(line).toMatch(/\d/);
        expect(line).not.toMatch(/[{}]|NaN|-\d|\b0 (words|days)/);
    }
});

test("a message holds still through the day and is not repeated the next", () => {
    const saves = [];
    let yesterday;
    for (let number = 1; number <= 34; number++) {
        const morning = encouragementFor(novelAfter(saves), day(number), english);
        saves.push([number, [0, 4200, 900, 0, 1700][number % 5]]);
        expect(encouragementFor(novelAfter(saves), day(number), english)).toBe(morning);
        expect(morning.replace(/[\d,]+/g, "")).not.toBe(yesterday?.replace(/[\d,]+/g, ""));
        yesterday = morning;
    }
});
