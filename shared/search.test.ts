import { expect, test } from "vitest";
import { findInChapters } from "./search";

const found = (text, query) => findInChapters([{ text }], query, 10).matches.map((match) => match.found);

test("case and the style of quotation marks do not matter", () => {
    expect(found("Don’t. I don't. ÉTÉ", "don't")).toEqual(["Don’t", "don't"]);
    expect(found("ÉTÉ", "été")).toEqual(["ÉTÉ"]);
});

test.each([".*", "(a", "[x]", "$1\\", "a-b/c"])("%j is looked for as text", (query) => {
    expect(found(`a x ${query} b`, query)).toEqual([query]);
});

test("every match is counted, and the first are shown among whole words", () => {
    const { count, matches } = findInChapters(
        [{ text: `${"harbour ".repeat(9)}gull\n${"lantern ".repeat(20)}gull` }],
        "gull",
        1
    );
    expect(count).toBe(2);
    expect(matches).toMatchObject([
        { from: 72, to: 76, before: "…harbour harbour harbour ", found: "gull", after: `${" lantern".repeat(8)}…` },
    ]);
});
