import { expect, test } from "vitest";
import { day, english, everyDay, novelAfter } from "../test/support/novels";
import { createFormat } from "./format";
import { highestFirst, newlyReached, nextMilestone, recapOf } from "./milestones";
import { successMessage } from "./milestoneWording";
import { MILESTONE_KINDS } from "./model";

const at = (total, streak = 0, targetWords = 50_000) => ({ total, streak, targetWords });
const reached = (...kinds) => kinds.map((kind) => ({ kind }));

test("each is reached exactly at its mark, once", () => {
    expect(newlyReached([], at(999, 6))).toEqual([]);
    expect(newlyReached([], at(12_499, 7))).toEqual(["firstThousand", "streak7"]);
    expect(newlyReached(reached("firstThousand"), at(12_500))).toEqual(["percent25"]);
    expect(newlyReached([], at(250, 0, 1001))).toEqual([]);
});

test("several at once are led by the highest", () => {
    expect(highestFirst(newlyReached([], at(1000, 0, 1000)))).toEqual([
        "target",
        "percent75",
        "percent50",
        "percent25",
        "firstThousand",
    ]);
});

test("the next one is the nearest that is still open", () => {
    const soFar = reached("firstThousand", "percent25");
    expect(nextMilestone(soFar, at(21_340))).toEqual({ kind: "percent50", distance: 3660, fraction: 8840 / 12_500 });
    expect(nextMilestone(soFar, at(300)).kind).toBe("percent50");
    expect(nextMilestone([], at(0, 0, 1000))).toMatchObject({ kind: "percent25", distance: 250 });
    expect(nextMilestone(reached("percent25", "percent50", "percent75"), at(900, 0, 1000)).kind).toBe("target");
    expect(nextMilestone(reached(...MILESTONE_KINDS), at(50_000, 0, 90_000))).toBeNull();
});

test("a message carries the real total, in the writer's locale", () => {
    const success = { kind: "percent25", total: 260, targetWords: 1000, reachedToday: true };
    expect(successMessage(success, english)).toBe("I just passed 25% of my novel: 260 of 1,000 words.");
    expect(successMessage({ ...success, reachedToday: false }, createFormat("de-DE"))).toBe(
        "I passed 25% of my novel, and it now stands at 260 of 1.000 words."
    );
    expect(new Set(MILESTONE_KINDS.map((kind) => successMessage({ ...success, kind }, english))).size).toBe(6);
});

test("the recap ends on the day the target was reached", () => {
    const novel = novelAfter([...everyDay(1, 9, 2000), [11, 32_000], [12, 40_000]]);
    expect(recapOf(novel, day(11))).toEqual({ days: 11, bestDay: 32_000, bestStreak: 9 });
});
