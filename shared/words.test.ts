import fc from "fast-check";
import { expect, test } from "vitest";
import { countWords } from "./words";

test.each([
    ["", 0],
    ["The sea was quiet tonight.", 5],
    ["wait—no", 1],
    ["* * *", 0],
    ["‘Don’t go.’", 2],
    ["Глава 2", 2],
    ["one\u00a0two\u2028three\u3000four\tfive\nsix", 6],
    ["𠮷 🌊 𝒜", 2],
])("%j has %i words", (text, words) => {
    expect(countWords(text)).toBe(words);
});

test("the count equals the rule written as a regular expression", () => {
    const unit = fc.oneof(fc.constantFrom(" ", "\n", "a", "—"), fc.string({ unit: "binary", maxLength: 1 }));
    const byTheRule = (text) => text.split(/\p{White_Space}+/u).filter((run) => /[\p{L}\p{Nd}]/u.test(run)).length;
    fc.assert(
        fc.property(fc.string({ unit, maxLength: 60 }), (text) => {
            expect(countWords(text)).toBe(byTheRule(text));
        }),
        { seed: 1, numRuns: 1000 }
    );
});
