import { expect, test } from "vitest";
import { day, novelAfter } from "../test/support/novels";
import { ownEntry } from "./contest";
import { writeManifest } from "./manifest";
import { readManifest } from "./readManifest";

const at = "2027-11-02T20:00:00.000Z";
const written = novelAfter(
    [
        [1, 1700],
        [2, -300],
    ],
    { restDays: [0, 3], remindersOn: true, nextNote: "Title: the fog | lifts", replannedOn: day(2) }
);
const novel = {
    ...written,
    milestones: [{ kind: "firstThousand", reachedAt: at, shared: true, seen: true }],
    sprints: [{ endedAt: at, minutes: 10, words: 312 }],
    friends: [ownEntry(written, "Night owl", new Date(at), day(2))],
};
const text = writeManifest(novel);
const read = (manifest) => readManifest(manifest, `harbor-lights-${novel.project.id}`, day(9));

test("it opens with what a person wants to know", () => {
    expect(text).toMatch(/^Title: Harbor Lights\nTarget: 50000 words\nStart: 2027-11-01\nDeadline: 2027-11-30\n/);
});

test("everything in it reads back", () => {
    const { id, createdAt, settings, chapters, ...history } = read(text);
    const {
        project,
        chapters: [chapter],
        ...expected
    } = novel;
    expect({ id, createdAt, ...settings }).toEqual(project);
    expect(chapters).toEqual([{ id: chapter.id, position: 1, title: "Chapter 1" }]);
    expect(history).toEqual(expected);
});

test("saving it in another editor changes nothing", () => {
    expect(read(`\uFEFF${text.replace("50000 words", "50 000 words").replaceAll("\n", " \r\n\r\n")}`)).toEqual(
        read(text)
    );
});

test("a damaged line costs only that line", () => {
    const manifest = read(text.replace("2027-11-01 | 0", "2027-11-0? | 0"));
    expect(manifest).toEqual({ ...read(text), tallies: novel.tallies.slice(1) });
    expect(read(text.replace("Daily history", "Daily\u00a0history").replace("Sprints (", ""))).toEqual(read(text));
});

test("with no manifest, the folder gives the title and id", () => {
    expect(read("")).toMatchObject({ id: novel.project.id, settings: { title: "Harbor Lights", startDate: day(9) } });
});

test("a newer format is refused", () => {
    expect(() => read(text.replace("format: 1", "format: 2"))).toThrow("“Harbor Lights” was saved by a newer Inkpace");
});
