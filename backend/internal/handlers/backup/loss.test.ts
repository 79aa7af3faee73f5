import { expect, test } from "vitest";
import { losesMuch } from "./loss";

const huge = "The tide came in.\n".repeat(500_000);

test.each([
    ["a word added at the end", `${huge}Dawn.`, false],
    ["a word added at the start", `Dawn.${huge}`, false],
    ["a cut", huge.slice(1000), true],
    ["edits too far apart to compare", `Dawn.${huge}Dusk.`, true],
])("in a 9 MB chapter, %s", (_change, after, kept) => {
    expect(losesMuch(Buffer.from(huge), Buffer.from(after))).toBe(kept);
});
