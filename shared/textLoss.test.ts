import { expect, test } from "vitest";
import { seededProse } from "../dev/samples/prose";
import { losesMuchText } from "./textLoss";

const chapter = seededProse(3000);
const paragraphs = chapter.split("\n");

test.each([
    ["everything is deleted", chapter, ""],
    ["one short word was all there was", "Hm", "\n"],
    ["a scene is cut", chapter, chapter.slice(0, 4000) + chapter.slice(6000)],
    ["half of a short chapter is cut", chapter.slice(0, 200), chapter.slice(0, 100)],
    ["longer text is pasted over it", chapter, "Something else entirely. ".repeat(1000)],
    ["text without spaces is replaced", "海は静かだった。".repeat(200), "山は高い。".repeat(400)],
])("much is lost when %s", (_, before, after) => {
    expect(losesMuchText(before, after)).toBe(true);
});

test.each([
    ["nothing was there", "", ""],
    ["words are added", chapter, `${chapter} And more.`],
    ["a sentence is cut", chapter, chapter.slice(0, 4000) + chapter.slice(4100)],
    ["both ends are touched", chapter, `A${chapter.slice(1, -1)}!`],
    ["paragraphs are moved", chapter, [...paragraphs].reverse().join("\n")],
    ["a first word is corrected", "Teh sea", "The sea"],
])("little is lost when %s", (_, before, after) => {
    expect(losesMuchText(before, after)).toBe(false);
});
