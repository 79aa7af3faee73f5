import { expect, test } from "vitest";
import { readImport } from "@/services/transfer/readImport";

const picked = (files) =>
    Object.entries(files).map(([name, text]) => ({
        name,
        size: text.length,
        readBytes: async () => Buffer.from(text),
    }));

test("several files become chapters in natural order, unsplit, without the manifest", async () => {
    const { chapters } = await readImport(
        picked({
            "ch10.md": "Ten.",
            "project.txt": "Title: X",
            "ch2.txt": "Chapter 1\n\nA.\n\nChapter 2\n\nB.",
            "01 - Fog.txt": "",
        })
    );
    expect(chapters.map(({ title, wordCount }) => [title, wordCount])).toEqual([
        ["Fog", 0],
        ["ch2", 6],
        ["ch10", 1],
    ]);
});

test("a file over the limit is refused without being read", async () => {
    const huge = { name: "Huge.txt", size: 21 * 2 ** 20, readBytes: () => expect.unreachable() };
    await expect(readImport([huge])).rejects.toThrow("“Huge.txt” is over 20 MB");
});

test.each([
    [" \n", "is empty"],
    [
        Array.from({ length: 2001 }, (_, index) => `# ${index}\n\nIt rained.`).join("\n\n"),
        "more headings than one import can take",
    ],
])("nothing and too much are each refused (%#)", async (text, message) => {
    await expect(readImport(picked({ "Draft.md": text }))).rejects.toThrow(message);
});
