import { expect, test } from "vitest";
import { netWords, tallyChange, totalsByDay, wordsByDay, wordsCut } from "./tallies";

const [MONDAY, TUESDAY] = ["2027-11-01", "2027-11-02"];

function after(changes, total = 0) {
    let tallies = [];
    for (const [day, difference, origin = "written"] of changes) {
        tallies = tallyChange(tallies, { day, difference, origin, totalBefore: total });
        total += difference;
    }
    return tallies;
}

test("after a flight west, each save counts on its own date", () => {
    const tallies = after([
        [MONDAY, 500],
        [TUESDAY, 800],
        [MONDAY, 200],
    ]);
    expect(tallies.map(netWords)).toEqual([700, 800]);
    expect(tallies.map((tally) => tally.wordsAtEndOfDay)).toEqual([700, 1500]);
});

test("an earlier day that had no tally goes in its place", () => {
    const tallies = after(
        [
            [TUESDAY, 800],
            [MONDAY, 200],
        ],
        100
    );
    expect(tallies.map((tally) => [tally.date, tally.wordsAtEndOfDay])).toEqual([
        [MONDAY, 300],
        [TUESDAY, 1100],
    ]);
});

test("a cut makes the day negative and keeps what was written", () => {
    const [tally] = after(
        [
            [MONDAY, 1700],
            [MONDAY, -3000],
        ],
        5000
    );
    expect([netWords(tally), tally.wordsAdded, wordsCut(tally)]).toEqual([-1300, 1700, 3000]);
});

test("moving text between chapters nets 0", () => {
    expect(
        after(
            [
                [MONDAY, -400],
                [MONDAY, 400],
            ],
            900
        ).map(netWords)
    ).toEqual([0]);
});

test("imported words raise the total but are not the day's writing", () => {
    expect(
        after([
            [MONDAY, 300],
            [MONDAY, 9000, "imported"],
        ])
    ).toEqual([{ date: MONDAY, wordsAtStartOfDay: 9000, wordsAtEndOfDay: 9300, wordsAdded: 300 }]);
});

test("restoring undoes today's cut, and the rest is not writing", () => {
    const [tally] = after(
        [
            [MONDAY, 200],
            [MONDAY, -3000],
            [MONDAY, 3500, "restored"],
        ],
        5000
    );
    expect([netWords(tally), tally.wordsAdded, tally.wordsAtEndOfDay]).toEqual([200, 200, 5700]);
});

test("the charts carry a total over missed days, and show a negative day as 0", () => {
    const tallies = after([
        ["2027-10-30", 100],
        [MONDAY, 900],
        ["2027-11-03", -300],
    ]);
    expect(totalsByDay(tallies, MONDAY, "2027-11-04")).toEqual([1000, 1000, 700, 700]);
    expect(wordsByDay(tallies, MONDAY, "2027-11-04")).toEqual([900, 0, 0, 0]);
});
