import { expect, test } from "vitest";
import { day, english, novelAfter } from "../test/support/novels";
import { dateAt } from "./days";
import { encouragementFor } from "./encouragement";
import { planReminders } from "./reminders";

const reminded = (saves, settings) => novelAfter(saves, { remindersOn: true, deadline: day(3), ...settings });
const times = (novel, now, dayEndsAt = 0) => planReminders([novel], now, dayEndsAt, english).map(({ at }) => at);
const evenings = (...numbers) => numbers.map((number) => dateAt(day(number), "19:30"));

test.each([
    ["from the start to the deadline", reminded(), dateAt(day(-5)), evenings(1, 2, 3)],
    ["not once today's time has passed", reminded(), dateAt(day(1), "19:31"), evenings(2, 3)],
    ["not on a day whose goal is met", reminded([[1, 16_667]]), dateAt(day(1)), evenings(2, 3)],
    ["when the goal is one word away", reminded([[1, 16_666]]), dateAt(day(1)), evenings(1, 2, 3)],
    ["not on a rest day", reminded([], { restDays: [2] }), dateAt(day(1)), evenings(1, 3)],
    ["not after completion", reminded([[1, 50_000]]), dateAt(day(1)), []],
    ["not after the deadline", reminded(), dateAt(day(4)), []],
    ["not when off", reminded([], { remindersOn: false }), dateAt(day(1)), []],
])("reminders come %s", (_, novel, now, expected) => {
    expect(times(novel, now)).toEqual(expected);
});

test("a reminder in the small hours belongs to the day that is ending", () => {
    const novel = reminded([[1, 17_000]], { reminderTime: "01:00" });
    expect(times(novel, dateAt(day(1)), 3)).toEqual([dateAt(day(3), "01:00"), dateAt(day(4), "01:00")]);
});

test("all novels share the 64 that iOS keeps, soonest first", () => {
    const novels = ["a", "b", "c", "d"].map((id) => reminded([], { id, deadline: day(300) }));
    const plan = planReminders(novels, dateAt(day(1)), 0, english);
    expect(plan).toHaveLength(64);
    expect(plan.filter(({ projectId }) => projectId === "d")).toHaveLength(16);
    expect(plan[0]).toMatchObject({ title: "Harbor Lights", body: encouragementFor(novels[0], day(1), english) });
});
