import { expect, test } from "vitest";
import { chapterFileName, compareNaturally, folderNameFor, isChapterFileName, nextChapterTitle } from "./names";

test.each([
    [1, "Chapter 1", "01 - Chapter 1.txt"],
    [104, "The end. . ", "104 - The end.txt"],
    [3, "Chapter 3 [draft] #2 100%", "03 - Chapter 3 [draft] #2 100%.txt"],
    [2, "Cafe\u0301\u0007", "02 - Café.txt"],
    [2, "../..", "02 - ..-.txt"],
    [2, "...", "02 - Untitled.txt"],
    [5, "章".repeat(120), `05 - ${"章".repeat(66)}.txt`],
    [5, `a${"🌊".repeat(119)}`, `05 - a${"🌊".repeat(49)}.txt`],
])("chapter %i, %j, has a safe file name", (position, title, name) => {
    expect(chapterFileName(position, title)).toBe(name);
});

test.each([
    ["Harbor Lights", "harbor-lights-id"],
    ["L’Été à Paris!", "lete-a-paris-id"],
    ["章", "novel-id"],
    ["word ".repeat(24), "word-word-word-word-word-id"],
])("the folder for %j is %s", (title, folder) => {
    expect(folderNameFor(title, "id")).toBe(folder);
});

test("order is numeric", () => {
    expect(["100 - c", "ch10", "Ch2", "99 - z"].sort(compareNaturally)).toEqual(["99 - z", "100 - c", "Ch2", "ch10"]);
});

test("only a writer's .txt files are chapters", () => {
    const names = [
        ".DS_Store",
        "._01 - A.txt",
        "~$1 - A.txt",
        "Thumbs.db",
        "project.txt",
        "project (2).txt",
        "Project X.TXT",
    ];
    expect(names.filter(isChapterFileName)).toEqual(["Project X.TXT"]);
});

test.each([
    [[], "Chapter 1"],
    [["Chapter 2"], "Chapter 3"],
    [["Chapter 2", "Chapter 1"], "Chapter 3"],
    [["Low water", "The ledger"], "Chapter 3"],
    [["Front matter", "CHAPTER 1. Fog"], "Chapter 2"],
    [["Chapter 1", "Low water"], "Chapter 3"],
])("after %j comes %s", (titles, title) => {
    expect(nextChapterTitle(titles)).toBe(title);
});
