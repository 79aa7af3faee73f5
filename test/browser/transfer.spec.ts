import { readFileSync } from "node:fs";
import { seededProse } from "../../dev/samples/prose";
import { SAMPLE_CHAPTER, WAYS_TO_SAVE } from "../support/encodings";
import { expect, test } from "./fixtures";

const TWO = { "Fog.txt": "Fog came in.", "Tide.txt": "The tide went out." };

test.beforeEach(({ writer }) => writer.create({ "Working title": "Café Lights" }));

test("a second export leaves nothing stale, and destroys nothing of the writer's", async ({ writer }) => {
    const folder = (await writer.folder()).replace("Documents", "Desktop");
    await writer.importFiles(TWO);
    await writer.willPickFolder("Desktop");
    await writer.tap("Export", "Export to computer", "Dismiss", "Back");
    await writer.disk.write(`${folder}/notes.txt`, "Mine.");
    await writer.disk.write(`${folder}/02 - Tide.txt`, "Edited on the computer.");

    await writer.tap("More options for Tide", "Move up", "Export", "Export to computer", "Dismiss");
    expect(await writer.disk.readAll(folder)).toEqual({
        "01 - Tide.txt": TWO["Tide.txt"],
        "02 - Fog.txt": TWO["Fog.txt"],
        "02 - Tide.txt": "Edited on the computer.",
        "notes.txt": "Mine.",
        "project.txt": expect.any(String),
    });
});

test("a browser with no folder picker downloads the files", async ({ writer, page }) => {
    const names = [];
    page.on("download", (download) => names.push(download.suggestedFilename()));
    await writer.importFiles(TWO);
    await page.addInitScript(() => delete window.showDirectoryPicker);
    await page.reload();
    await writer.tap("Export", "Export to computer");
    await expect.poll(() => names).toEqual(["01 - Fog.txt", "02 - Tide.txt", "project.txt"]);
});

test("a shared file, imported again, gives the same chapters", async ({ writer, other, page }) => {
    await writer.importFiles({ "Fog.txt": "\tFog.\n\nChapter 2\n\nis only a line here.\n", "Été.txt": SAMPLE_CHAPTER });
    await writer.tap("Add chapter", "Export");
    const [download] = await Promise.all([page.waitForEvent("download"), writer.tap("Share file")]);
    expect(download.suggestedFilename()).toBe("Café Lights.txt");

    await other.create();
    await other.importFiles({ "Café Lights.txt": readFileSync(await download.path()) });
    const chaptersOf = async (one) => ({ ...(await one.disk.readAll(await one.folder())), "project.txt": "" });
    expect(await chaptersOf(other)).toEqual(await chaptersOf(writer));
});

test("one long file is previewed and split, and is not today's writing", async ({ writer }) => {
    const draft = `Prologue\n\n${seededProse(300)}.\n\nCHAPTER I\n\n${seededProse(900)}.`;
    await writer.pick({ "Draft.md": draft });
    await expect(writer.shown("import-row")).toHaveText(["Prologue300 words", "CHAPTER I900 words"]);
    await writer.toggle("Keep as one chapter");
    await expect(writer.shown("import-row")).toHaveText(["Draft1,203 words"]);
    await writer.toggle("Keep as one chapter");
    await writer.tap("Import");
    await writer.seesFigures({ "total-words": "1,200", "words-today": "0", streak: "0" });
    await writer.hasFiles("01 - Prologue.txt", "02 - CHAPTER I.txt");
    await expect(writer.shown("milestone-sheet")).toBeHidden();
});

test("a chapter saved in any of the usual ways imports to the same text", async ({ writer }) => {
    await writer.importFiles(
        Object.fromEntries(WAYS_TO_SAVE.map(([way, save]) => [`${way}.txt`, save(SAMPLE_CHAPTER)]))
    );
    const texts = Object.values(await writer.disk.readAll(await writer.folder())).slice(0, -1);
    expect(texts).toEqual(WAYS_TO_SAVE.map(() => SAMPLE_CHAPTER));
});

test("a file that is not plain text is refused with the reason, and leaves nothing behind", async ({ writer }) => {
    for (const [files, message] of [
        [{ "Fog.txt": "Fine.", "Draft.docx": "PK\x03\x04" }, "“Draft.docx” looks like a Word document"],
        [{ "Draft.rtf": "{\\rtf1 Fog}" }, "Plain Text (.txt)"],
        [{ "Empty.txt": "" }, "“Empty.txt” is empty"],
        [{ "Huge.txt": Buffer.alloc(20 * 2 ** 20 + 1, "a") }, "is over 20 MB"],
    ]) {
        await writer.pick(files);
        await writer.sees(message);
    }
    await writer.hasFiles();
});

test("changes made outside are noticed on coming back", async ({ writer }) => {
    await writer.importFiles(TWO);
    const folder = await writer.folder();
    await writer.disk.write(`${folder}/01 - Fog.txt`, "Fog came in,\r\nand stayed.");
    await writer.disk.write(`${folder}/Storm.txt`, "Thunder.");
    await writer.disk.write(`${folder}/._Storm.txt`, "\0\0");
    await writer.disk.remove(`${folder}/02 - Tide.txt`);
    await writer.returnAt("2027-11-01T12:00");
    for (const news of ["“Fog” was edited outside", "“Storm” was found", "“Tide” was not found"])
        await writer.sees(news);
    await expect(writer.shown("chapter-row")).toContainText(["Fog5", "TideFile missing", "Storm1"]);
    await writer.tap("Tide, file missing");
    await writer.sees("The file for “Tide” is missing");
});

test("when both sides changed, both are kept", async ({ writer }) => {
    await writer.importFiles({ "Fog.txt": "Fog." });
    await writer.write();
    await writer.disk.write(`${await writer.folder()}/01 - Fog.txt`, "Theirs.");
    await writer.type("Ours. ");
    await writer.sees("Both are kept");
    await writer.hasFile("01 - Fog.txt", "Ours. Fog.");
    await writer.hasFile("02 - Fog (changed elsewhere).txt", "Theirs.");
});
