import fc from "fast-check";
import { expect, test } from "vitest";
import { combineChapters } from "./combinedFile";
import { splitManuscript } from "./splitManuscript";

const split = (...blocks) => splitManuscript({ title: "Draft", text: blocks.join("\n\n") });
const titles = (...blocks) => split(...blocks).map(({ title }) => title);
const PROSE = "\tThe sea was quiet tonight.";

test.each([
    [["Chapter 7", "Chapter 8"]],
    [["CHAPTER VII", "CHAPTER VIII. The Gale."]],
    [["Chapter Seven", "Chapter Twenty-One — Low Water", "Chapter One Hundred and Two"]],
    [["1", "2", "3."]],
    [["I", "II", "I", "II"]],
    [["Prologue", "Chapter 1 The Gale", "EPILOGUE"]],
])("%j are headings", (headings) => {
    const expected = headings.map((title) => ({ title, text: PROSE }));
    expect(split(...headings.flatMap((heading) => [heading, PROSE]))).toEqual(expected);
    expect(split(headings.flatMap((heading) => [heading, PROSE]).join("\n"))).toEqual(expected);
});

test("Markdown headings lose their marks, and the book's title stays as front matter", () => {
    expect(split("# Harbor Lights", "## One boat short ##", PROSE, "## **Low water**", PROSE)).toEqual([
        { title: "Front matter", text: "# Harbor Lights" },
        { title: "One boat short", text: PROSE },
        { title: "Low water", text: PROSE },
    ]);
    expect(titles("## Chapter 1", "### Morning", PROSE, "### Night", PROSE, "## Chapter 2", PROSE)).toEqual([
        "Chapter 1",
        "Chapter 2",
    ]);
});

test.each([
    "Chapter 7 was the hardest to write.",
    "Chapter and verse",
    "Chapter 7 I never finished.",
    "Prologues bore me",
    "1984",
    "42",
    "#",
    "# # #",
    "#hashtag",
    "and the keeper, who had read the whole ledger twice, turned back to\nChapter 7. It was missing.",
])("%j is not a heading", (line) => {
    expect(split(PROSE, line, PROSE)).toEqual([{ title: "Draft", text: [PROSE, line, PROSE].join("\n\n") }]);
});

test("numbered scenes stay inside named chapters", () => {
    expect(titles("Chapter 1", "1", PROSE, "2", PROSE, "Chapter 2", PROSE)).toEqual(["Chapter 1", "Chapter 2"]);
});

test.each([
    "Contents\n\nChapter 1. Fog\nChapter 2. Gale\nEpilogue",
    "Contents\n\nChapter I\n\nChapter II\n\nEpilogue\n\nFor those who waited on the quay.",
    "Chapter 1 ........ 3\nChapter 2 ........ 19\nChapter 3 ........ 40",
])("a contents list stays in the front matter: %j", (contents) => {
    const chapters = split(contents, "Chapter 1", PROSE, "Chapter 2", PROSE, "Epilogue", PROSE);
    expect(chapters.map(({ title }) => title)).toEqual(["Front matter", "Chapter 1", "Chapter 2", "Epilogue"]);
    expect(chapters[0].text).toBe(contents);
});

test("a contents list of numerals in parts is not mistaken for chapters", () => {
    const part = ["I", PROSE, "II", PROSE];
    expect(titles("PART ONE\nI\nII\nPART TWO\nI\nII", ...part, ...part)).toEqual([
        "Front matter",
        "I",
        "II",
        "I",
        "II",
    ]);
});

test("chapters not written yet are kept", () => {
    expect(titles("Chapter 1", PROSE, "Chapter 2", "Chapter 3")).toEqual(["Chapter 1", "Chapter 2", "Chapter 3"]);
});

test("a shared file gives back the same chapters, whatever is in them", () => {
    const piece = fc.constantFrom(
        "\n",
        "\n\n\n",
        "Chapter 2",
        "## Fog",
        "-".repeat(24),
        "-",
        "=".repeat(24),
        "\t",
        PROSE
    );
    const title = fc.constantFrom("Chapter 1", "One boat short", "# 3", "-".repeat(24), "章");
    const chapters = fc.array(fc.record({ title, text: fc.string({ unit: piece }) }), { minLength: 1 });
    fc.assert(
        fc.property(chapters, (given) => {
            expect(split(combineChapters("Harbor Lights", given))).toEqual(given);
        }),
        { seed: 1, numRuns: 1000 }
    );
});
