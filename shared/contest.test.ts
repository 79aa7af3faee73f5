import { expect, test } from "vitest";
import { day, english, everyDay, novelAfter } from "../test/support/novels";
import { inviteMessage, isOutdated, ownEntry, standingsOf } from "./contest";
import { findContestCode, inviteCode, progressCode, readContestCode } from "./contestCode";
import { Refusal } from "./Refusal";

const sent = new Date("2027-11-04T20:00:00Z");
const entry = ownEntry(
    novelAfter([
        [1, 2000],
        [3, -500],
        [4, 700],
    ]),
    "Night owl 🌊",
    sent,
    day(4)
);
const goal = { targetWords: 50_000, startDate: day(1), deadline: day(30) };

test("an invitation reads well, and pasting all of it gives the goal", () => {
    const message = inviteMessage(goal, `inkpace://contest?code=${inviteCode(goal)}`, english);
    expect(message).toContain("50,000 words, from Nov 1, 2027 to Nov 30, 2027");
    expect(readContestCode(findContestCode(`Look: “${message}.”\r\nSee you`))).toEqual({ kind: "invite", goal });
});

test("progress carries the name and each day's total", () => {
    expect(entry.totals).toEqual([2000, 2000, 1500, 2200]);
    expect(readContestCode(progressCode(entry))).toEqual({ kind: "progress", friend: entry });
});

test("the longest contest fits in a link", () => {
    const novel = novelAfter(everyDay(1, 366, 2800), { targetWords: 1_000_000, deadline: day(366) });
    const code = progressCode(ownEntry(novel, "🌊".repeat(40), sent, day(400)));
    expect(code.length).toBeLessThan(1900);
    expect(readContestCode(code).friend.totals).toHaveLength(366);
});

test("a link cut or changed at any point is refused", () => {
    const code = progressCode(entry);
    for (let index = 0; index < code.length; index++) {
        const changed = code.slice(0, index) + (code[index] === "7" ? "8" : "7") + code.slice(index + 1);
        for (const damaged of [code.slice(0, index), changed])
            expect(() => readContestCode(damaged)).toThrow(/damaged/);
    }
});

test.each([
    { totals: [-5] },
    { totals: [] },
    { totals: Array(31).fill(1) },
    { targetWords: 5 },
    { deadline: day(900) },
    { name: "x".repeat(41) },
])("a whole link holding %j is refused", (wrong) =>
    expect(() => readContestCode(progressCode({ ...entry, ...wrong }))).toThrow(Refusal)
);

test("oversized input and other text are refused", () => {
    expect(() => readContestCode("1.".repeat(5000))).toThrow(/too long/);
    expect(() => findContestCode("x".repeat(1e6))).toThrow(/too long/);
    expect(() => findContestCode("See you at six")).toThrow(/no Inkpace link/);
});

test("standings put the most words first, and an older figure is known for what it is", () => {
    const novel = { ...novelAfter([[1, 2200]]), friends: [entry, { ...entry, id: "b", totals: [9000] }] };
    expect(standingsOf(novel).map(({ place, total }) => [place, total])).toEqual([
        [1, 9000],
        [2, 2200],
        [2, 2200],
    ]);
    expect(isOutdated(novel, { ...entry, sentAt: "2027-11-03T20:00:00.000Z" })).toBe(true);
    expect(isOutdated(novel, entry)).toBe(false);
});
