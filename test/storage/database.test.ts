import { beforeEach, expect, test } from "vitest";
import { seededProse } from "../../dev/samples/prose";
import { memoryDatabases } from "../support/memoryDatabases";
import { memoryPhone } from "../support/memoryPhone";
import { FRIEND } from "../support/novels";

const NAME = "inkpace-1.db";

let phone, known, databases;
beforeEach(async () => {
    phone = memoryPhone();
    databases = phone.stored.databases;
    const app = await phone.launch();
    const { project } = await app.create(
        { title: "It's'); DROP TABLE projects; --", restDays: [0] },
        { "Why.": "Old.", "1.0": "" }
    );
    await app.rewrite(app.chapter(1), seededProse(1200));
    await app.library.markMilestones(project.id, ["firstThousand"], "seen");
    await app.library.recordSprint(project.id, { endedAt: phone.now.toISOString(), minutes: 5, words: 80 });
    await app.library.saveFriend(project.id, FRIEND);
    await app.create({ title: "Winter Post" }, { Snow: "It fell." });
    known = app.library.novels();
    phone.kill();
});

test("a restart gives back every record as it was", async () => {
    expect((await phone.launch()).library.novels()).toEqual(known);
});

test.each([
    ["missing", () => undefined],
    ["empty", () => new Uint8Array()],
    ["no database at all", (bytes) => bytes.fill(120)],
    ["cut short", (bytes) => bytes.slice(0, 9000)],
    ["damaged inside", (bytes) => bytes.fill(255, 8192, 16_384)],
])("a database that is %s is rebuilt from the folders", async (_harm, damage) => {
    const documents = await phone.documents();
    const damaged = damage(databases.get(NAME));
    databases.set(NAME, damaged);

    const app = await phone.launch();
    const lasting = ({ project: { updatedAt, lastChapterId, ...project }, chapters, ...history }) => ({
        project,
        history,
        chapters: chapters.map(({ id, title, wordCount }) => [id, title, wordCount]),
    });
    expect(app.library.novels().map(lasting)).toEqual(known.map(lasting));
    expect(app.notices()).toEqual(["2 novels were rebuilt from their files."]);
    expect(await app.library.listVersions(app.chapter(1))).toHaveLength(1);
    expect(await phone.documents()).toEqual(documents);

    expect((await phone.launch()).notices()).toEqual([]);
    if (damaged?.length) expect(Buffer.compare(databases.get(NAME), damaged)).toBe(0);
});

test("a database from a newer release is left untouched", async () => {
    const newer = await memoryDatabases(databases).open(NAME);
    await newer.run("ALTER TABLE tallies RENAME TO days; PRAGMA user_version = 99");
    await newer.close();
    const before = phone.copy().stored;

    await expect(phone.launch()).rejects.toThrow("last opened by a newer Inkpace");
    expect(phone.stored).toEqual(before);
});

test.each([true, false])("a folder that can't be read holds up no other (database kept: %s)", async (keepsDatabase) => {
    if (!keepsDatabase) databases.clear();
    const list = (path) =>
        path.includes(known[0].project.id) ? Promise.reject(new Error("EIO")) : phone.files.list(path);
    const app = await phone.launch({ files: { ...phone.files, list } });
    await app.library.checkFolders();
    expect(await app.texts(known[1].project.id)).toEqual([["Snow", "It fell."]]);
    expect(app.notices()).toContainEqual(expect.stringMatching(/^Couldn’t .* folder/));
});

test("chapters come back even when the manifest is lost too", async () => {
    databases.clear();
    await phone.files.write(`Documents/${known[1].project.folderName}/project.txt`, Buffer.from([0xff, 0, 0xd8, 1]));
    const app = await phone.launch();
    const { project } = app.library.novels().find((novel) => novel.project.title === "Winter Post");
    expect(await app.texts(project.id)).toEqual([["Snow", "It fell."]]);
});
