import { expect, test } from "vitest";
import { bestSprint, lastSentenceStart, wordsPerMinute } from "./sprints";

test("the personal best is the fastest, not the longest", () => {
    const best = bestSprint([
        { minutes: 25, words: 500 },
        { minutes: 15, words: 332 },
        { minutes: 5, words: 90 },
    ]);
    expect([best.words, wordsPerMinute(best)]).toEqual([332, 22.1]);
});

test.each([
    ["The sea was quiet", "The sea was quiet"],
    ["The sea was quiet. ", "The sea was quiet. "],
    ["The sea was quiet. S", "S"],
    ["It rained. “Go!” she said", "“Go!” she said"],
    ["“Go!” Then Dr. Gull left at 3.30", "Then Dr. Gull left at 3.30"],
    ["「海だ。」山", "山"],
])("the last sentence of %j is %j", (paragraph, sentence) => {
    expect(paragraph.slice(lastSentenceStart(paragraph))).toBe(sentence);
});
