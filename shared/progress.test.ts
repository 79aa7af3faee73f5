import { describe, expect, test } from "vitest";
import { day, everyDay, novelAfter } from "../test/support/novels";
import { idealTotal, progressOf } from "./progress";

const on = (number, saves, settings) => progressOf(novelAfter(saves, settings), day(number));

test("day 1 with no words is on track", () => {
    expect(on(1)).toMatchObject({
        status: "On track",
        daysLeft: 30,
        requiredPace: 1667,
        todayGoal: 1667,
        averagePace: 0,
    });
});

test.each([
    [15, 25_000, "Ahead"],
    [15, 24_999, "On track"],
    [15, 22_500, "On track"],
    [15, 22_499, "Behind"],
    [1, 1666, "On track"],
    [30, 49_999, "On track"],
    [31, 49_999, "Deadline passed"],
    [31, 50_000, "Complete"],
])("on day %i, %i words is %s", (number, words, status) => {
    expect(on(number, [[1, words]]).status).toBe(status);
});

test("the average counts today", () => {
    expect(on(2, [[1, 3334]]).averagePace).toBe(1667);
});

test("the pace falls as the writer types, and today's goal holds still", () => {
    expect(on(1, [[1, 1000]])).toMatchObject({ requiredPace: 1634, todayGoal: 1667, goalMet: false });
    expect(on(1, [[1, 1667]]).goalMet).toBe(true);
});

test("1,000 words on a last day begun at 48,000 does not meet the goal", () => {
    expect(
        on(30, [
            [1, 48_000],
            [30, 1000],
        ])
    ).toMatchObject({ requiredPace: 1000, todayGoal: 2000, goalMet: false });
});

test("past the deadline there is no pace", () => {
    expect(on(33, [[1, 100]])).toMatchObject({ daysLeft: 0, requiredPace: null, todayGoal: 0 });
});

test("early words count toward the total", () => {
    expect(on(-9, [[-9, 400]])).toMatchObject({ startsIn: 10, total: 400, averagePace: 400 });
});

test("percentages are floored", () => {
    expect(on(2, [[1, 49_999]]).percent).toBe(99);
    expect(on(2, [[1, 14_500]]).percent).toBe(29);
});

test("the ideal runs from 0 to exactly the target", () => {
    const { project } = novelAfter();
    expect([-3, 15, 30, 40].map((number) => idealTotal(project, day(number)))).toEqual([0, 25_000, 50_000, 50_000]);
});

describe("streaks", () => {
    test("one that ended yesterday shows all of today, and the best is kept", () => {
        expect(on(4, everyDay(1, 3, 1))).toMatchObject({ streak: 3, bestStreak: 3 });
        expect(on(5, everyDay(1, 3, 1))).toMatchObject({ streak: 0, bestStreak: 3 });
        expect(on(5, [...everyDay(1, 3, 1), [5, 1]])).toMatchObject({ streak: 1, bestStreak: 3 });
    });

    test("a later cut does not take a day out", () => {
        expect(
            on(2, [
                [1, 5000],
                [2, 1700],
                [2, -3000],
            ])
        ).toMatchObject({ streak: 2, writtenToday: 1700, cutToday: 3000 });
    });

    test("an import starts none", () => {
        expect(on(1, [[1, 9000, "imported"]])).toMatchObject({ total: 9000, netToday: 0, streak: 0 });
    });
});

describe("rest days", () => {
    const weekends = { restDays: [0, 6] };

    test("the goal is spread over the 22 writing days, and the required pace is unchanged", () => {
        expect(on(1, [], weekends)).toMatchObject({ todayGoal: 2273, requiredPace: 1667 });
    });

    test("a rest day has no goal, and its words count", () => {
        expect(on(6, [[6, 300]], weekends)).toMatchObject({ resting: true, todayGoal: 0, total: 300, streak: 1 });
    });

    test("they do not break a streak, but the next writing day does", () => {
        expect(on(8, everyDay(1, 5, 10), weekends).streak).toBe(5);
        expect(on(8, [...everyDay(1, 5, 10), [8, 10]], weekends).streak).toBe(6);
        expect(on(9, everyDay(1, 5, 10), weekends).streak).toBe(0);
    });

    test("if only rest days remain, they count as writing days", () => {
        expect(on(27, [[1, 47_000]], { ...weekends, deadline: day(28) })).toMatchObject({
            resting: false,
            todayGoal: 1500,
        });
    });
});
