import { beforeEach, expect, test } from "vitest";
import { seededProse } from "../../dev/samples/prose";
import { readTree } from "../support/memoryFiles";
import { memoryPhone } from "../support/memoryPhone";

const TEXT = seededProse(1000);

let phone, app, draft;
beforeEach(async () => {
    phone = memoryPhone();
    app = await phone.launch();
    await app.create({}, { Fog: "First.", Tide: "" });
    draft = await app.desk.open(app.chapter(1));
});

async function saveEach(...texts) {
    for (const text of texts) {
        draft.replace(text, 0);
        await app.desk.saveOrRefuse();
    }
}

async function versions() {
    const listed = await app.library.listVersions(app.chapter(1));
    return Promise.all(listed.map((version) => app.library.readVersion(app.chapter(1), version)));
}

test("one is kept before the first edit of each sitting, and not for small changes", async () => {
    await saveEach(TEXT, `${TEXT} More.`, TEXT.slice(0, -50));
    expect(await versions()).toEqual(["First."]);
    phone.now = new Date("2027-11-01T14:00");
    await saveEach(TEXT);
    expect(await versions()).toEqual([TEXT.slice(0, -50), "First."]);
});

test.each([
    ["select all and delete", [""]],
    ["pasting over everything", [seededProse(1100, 9).toUpperCase()]],
    ["holding down delete", [300, 600, 900, 1200].map((cut) => TEXT.slice(0, -cut))],
])("one is kept before %s", async (_how, texts) => {
    await saveEach(TEXT, ...texts);
    expect(await versions()).toContain(TEXT);
});

test("restoring keeps the current text, and takes back the cut without counting as writing", async () => {
    await saveEach(TEXT, "Oops");
    await app.library.restoreVersion(app.chapter(1), (await app.library.listVersions(app.chapter(1)))[0]);
    expect((await app.texts())[0]).toEqual(["Fog", TEXT]);
    expect((await versions())[0]).toBe("Oops");
    expect(app.novel().tallies).toMatchObject([{ wordsAtStartOfDay: 1, wordsAtEndOfDay: 1000, wordsAdded: 999 }]);
});

test("they follow a rename and a move, stay out of the database, and go with their chapter", async () => {
    await saveEach(TEXT, "");
    await app.library.renameChapter(app.chapter(1), "Mist");
    await app.library.moveChapter(app.chapter(1), 2);
    app = await phone.launch();
    expect(await app.library.listVersions(app.chapter(2))).toMatchObject([{ wordCount: 1000 }, { wordCount: 1 }]);
    expect(Buffer.from(phone.stored.databases.get("inkpace-1.db")).includes(TEXT.slice(0, 20))).toBe(false);

    await app.library.deleteChapter(app.chapter(2));
    expect(await readTree(phone.files, "Private")).toEqual({});
});
