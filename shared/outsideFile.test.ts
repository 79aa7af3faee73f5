import { expect, test } from "vitest";
import { seededProse } from "../dev/samples/prose";
import { SAMPLE_CHAPTER, WAYS_TO_SAVE } from "../test/support/encodings";
import { readOutsideFile } from "./outsideFile";

const plainEnglish = "And then the keeper of the light went to the door and said that he was going. ";
const texts = [
    SAMPLE_CHAPTER,
    seededProse(400),
    `${plainEnglish}Café.`,
    `${plainEnglish.repeat(3000)}Café.`,
    "We met at the café",
];

test.each(WAYS_TO_SAVE)("%s gives the same text, however few or late its accents", (_, save) => {
    for (const text of texts) expect(readOutsideFile("a.txt", save(text))).toBe(text);
});

test.each([
    ["PK\x03\x04\x14\x00", /Word document.*Plain Text/],
    ["\xd0\xcf\x11\xe0\xa1\xb1", /Word document.*Plain Text/],
    ["{\\rtf1\\ansi", /RTF.*Plain Text/],
    ["%PDF-1.7", /PDF.*plain text/],
    ["\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00\x00\x01\x00", /not a plain text file/],
    ["\x00".repeat(64), /not a plain text file/],
])("a file that opens with %j is refused", (opening, message) => {
    expect(() => readOutsideFile("draft.txt", Buffer.from(opening, "latin1"))).toThrow(message);
});

test("a file over 20 MB is refused", () => {
    expect(() => readOutsideFile("big.txt", new Uint8Array(20 * 1024 * 1024 + 1))).toThrow("“big.txt” is over 20 MB");
});
