import { progressOf } from "@inkpace/shared/progress";
import { beforeEach, expect, test, vi } from "vitest";
import { SAMPLE_CHAPTER, WAYS_TO_SAVE } from "../support/encodings";
import { memoryPhone } from "../support/memoryPhone";

let phone, app, inFolder;
beforeEach(async () => {
    phone = memoryPhone();
    app = await phone.launch();
    const { project } = await app.create({}, { Fog: "Fog came in.", Tide: "It went out." });
    inFolder = (name) => `Documents/${project.folderName}/${name}`;
});

test.each(WAYS_TO_SAVE)(
    "a chapter saved outside as %s is read, recounted, and not today's writing",
    async (_way, save) => {
        await phone.files.write(inFolder("01 - Fog.txt"), save(SAMPLE_CHAPTER));
        expect((await app.desk.open(app.chapter(1))).text()).toBe(SAMPLE_CHAPTER);
        expect(progressOf(app.novel(), "2027-11-01")).toMatchObject({ total: 18, netToday: 0, streak: 0 });
        expect(app.notices()).toEqual([expect.stringContaining("“Fog” was edited outside")]);
    }
);

test("only the file that changed is read", async () => {
    await phone.files.write(inFolder("02 - Tide.txt"), "It came back.");
    const reads = ["readText", "readBytes"].map((method) => vi.spyOn(app.adapters.files, method));
    await app.library.checkFolders();
    await app.library.checkFolders();
    const paths = reads.flatMap(({ mock }) => mock.calls.flat());
    expect(paths.filter((path) => !path.endsWith("project.txt"))).toEqual([inFolder("02 - Tide.txt")]);
});

test("a new .txt is adopted, and a system's litter is left alone", async () => {
    const litter = [".DS_Store", "._01 - Fog.txt", "~$ - Fog.txt", "Thumbs.db", "cover.png"];
    for (const name of [...litter, "Storm.txt"]) await phone.files.write(inFolder(name), "Thunder.");
    expect((await app.texts()).slice(2)).toEqual([["Storm", "Thunder."]]);
    for (const name of litter) expect(await phone.files.readText(inFolder(name))).toBe("Thunder.");
});

test("a file renamed outside is the same chapter", async () => {
    const { id } = app.chapter(1);
    await phone.files.move(inFolder("01 - Fog.txt"), inFolder("01 - Mist.txt"));
    await app.library.checkFolders();
    expect(app.novel().chapters).toMatchObject([{ id, title: "Mist" }, { title: "Tide" }]);
});

test("a missing chapter never opens as empty, and is whole again once its file is back", async () => {
    await phone.files.move(inFolder("01 - Fog.txt"), "Elsewhere/Fog.txt");
    await expect(app.desk.open(app.chapter(1))).rejects.toThrow("The file for “Fog” is missing");
    await phone.files.move("Elsewhere/Fog.txt", inFolder("01 - Fog.txt"));
    expect((await app.desk.open(app.chapter(1))).text()).toBe("Fog came in.");
    expect(progressOf(app.novel(), "2027-11-01")).toMatchObject({ total: 6, netToday: 0 });
});

test("a chapter saved outside as rich text is neither opened nor written over", async () => {
    const draft = await app.desk.open(app.chapter(1));
    await phone.files.write(inFolder("01 - Fog.txt"), "{\\rtf1 Theirs.}");
    await expect(app.library.openChapter(app.chapter(1))).rejects.toThrow("rich text");
    draft.replace("Ours.", 0);
    await app.desk.saveOrRefuse();
    expect(Object.values(await phone.documents())).toEqual(expect.arrayContaining(["Ours.", "{\\rtf1 Theirs.}"]));
});

test("a stale editor keeps both texts, even when the change was noticed first", async () => {
    (await app.desk.open(app.chapter(1))).replace("Fog came in, ours.", 0);
    await phone.files.write(inFolder("01 - Fog.txt"), "Theirs.");
    await app.library.checkFolders();
    await app.desk.saveOrRefuse();
    expect((await app.texts()).slice(0, 2)).toEqual([
        ["Fog", "Fog came in, ours."],
        ["Fog (changed elsewhere)", "Theirs."],
    ]);
    expect(progressOf(app.novel(), "2027-11-01")).toMatchObject({ total: 8, netToday: 1 });
});

test("a new chapter never takes the place of a file that has just arrived", async () => {
    await phone.files.write(inFolder("03 - Chapter 3.txt"), "From the computer.");
    await app.library.addChapter(app.novel().project.id);
    expect((await app.texts()).flat()).toContain("From the computer.");
});
