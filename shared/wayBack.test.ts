import fc from "fast-check";
import { expect, test } from "vitest";
import { day, english, everyDay, novelAfter } from "../test/support/novels";
import { projectFormSchema } from "./projectForm";
import { projectedFinish, shouldSuggestWayBack, waysBack } from "./wayBack";

test("the finish is projected from the last seven days", () => {
    // 20,000 left at 1,000 a day, starting with today's.
    expect(projectedFinish(novelAfter([[1, 23_000], ...everyDay(4, 10, 1000)]), day(11))).toBe(day(30));
    expect(projectedFinish(novelAfter([[1, 2000]]), day(1))).toBe(day(25));
    expect(projectedFinish(novelAfter([[1, 2000]]), day(12))).toBeNull();
    expect(projectedFinish(novelAfter([[1, 9000, "imported"]]), day(2))).toBeNull();
});

test("a writer at 1,000 a day is offered three plans", () => {
    expect(waysBack(novelAfter(everyDay(1, 10, 1000)), day(11))).toMatchObject([
        { kind: "moreEachDay", wordsADay: 2000, goal: { targetWords: 50_000, deadline: day(30) } },
        { kind: "laterDeadline", wordsADay: 1000, goal: { targetWords: 50_000, deadline: day(50) } },
        { kind: "smallerTarget", wordsADay: 1000, goal: { targetWords: 30_000, deadline: day(30) } },
    ]);
});

test("nothing is suggested on track, or for a week after choosing", () => {
    expect(shouldSuggestWayBack(novelAfter(everyDay(1, 10, 1667)), day(11))).toBe(false);
    const replanned = novelAfter([], { replannedOn: day(5) });
    expect([11, 12].map((number) => shouldSuggestWayBack(replanned, day(number)))).toEqual([false, true]);
});

test("there is always a way back, and every one passes the form", () => {
    const between = (min, max) => fc.integer({ min, max });
    fc.assert(
        fc.property(
            between(1000, 1_000_000),
            between(2, 366),
            between(0, 500),
            between(0, 40),
            (targetWords, days, late, percent) => {
                const number = Math.ceil(days / 2) + late;
                const novel = novelAfter([[number - 1, Math.floor((targetWords * percent) / 100)]], {
                    targetWords,
                    deadline: day(days),
                });
                const ways = waysBack(novel, day(number));
                expect(ways.length).toBeGreaterThan(0);
                for (const { goal } of ways) {
                    const typed = { ...novel.project, ...goal, targetWords: String(goal.targetWords) };
                    expect(projectFormSchema(english, day(number), day(days)).safeParse(typed).error).toBeUndefined();
                }
            }
        ),
        { seed: 1, numRuns: 300 }
    );
});

test("more each day is not offered where nobody could write it", () => {
    expect(waysBack(novelAfter([[1, 500]]), day(30)).map(({ kind }) => kind)).toEqual([
        "laterDeadline",
        "smallerTarget",
    ]);
});
