import { beforeEach, expect, test } from "vitest";
import { memoryFiles, readTree } from "../support/memoryFiles";
import { memoryPhone } from "../support/memoryPhone";

let app, computer, writesLeft;

const exportTarget = {
    kind: "computerFolder",
    open: async () => ({
        names: (await computer.list("Out")).files.map(({ name }) => name),
        readText: (name) => computer.readText(`Out/${name}`),
        remove: (name) => computer.remove(`Out/${name}`),
        write: ({ name, text }) =>
            writesLeft-- > 0 ? computer.write(`Out/${name}`, text) : Promise.reject(new Error("Unplugged")),
    }),
};

async function exported() {
    await app.exporter.exportToComputer(app.novel().project, false);
    return { ...(await readTree(computer, "Out")), "project.txt": undefined };
}

beforeEach(async () => {
    computer = memoryFiles();
    writesLeft = Infinity;
    app = await memoryPhone().launch({ exportTarget });
    await app.create({}, { Fog: "In.", Tide: "Out.", Bell: "Rang." });
    await exported();
});

test("a rename, a delete and unsaved typing all reach the folder, and nothing stale stays", async () => {
    await app.library.renameChapter(app.chapter(1), "FOG");
    await app.library.deleteChapter(app.chapter(2));
    (await app.desk.open(app.chapter(2))).replace("Rang twice.", 0);
    expect(await exported()).toEqual({ "01 - FOG.txt": "In.", "02 - Bell.txt": "Rang twice." });
});

test("an unchanged novel writes nothing", async () => {
    writesLeft = 0;
    expect(await exported()).toEqual({ "01 - Fog.txt": "In.", "02 - Tide.txt": "Out.", "03 - Bell.txt": "Rang." });
});

test("a file edited or added there is kept, with one current copy beside it", async () => {
    await computer.write("Out/01 - Fog.txt", "Theirs.");
    await computer.write("Out/04 - Their own.txt", "Added.");
    await exported();
    await app.rewrite(app.chapter(1), "Ours.");
    expect(await exported()).toEqual({
        "01 - Fog.txt": "Theirs.",
        "01 - Fog (from Inkpace).txt": "Ours.",
        "02 - Tide.txt": "Out.",
        "03 - Bell.txt": "Rang.",
        "04 - Their own.txt": "Added.",
    });
});

test.each([0, 1, 2, 3])(
    "an export cut off after %i files drops no chapter, and the next completes it",
    async (files) => {
        await app.library.moveChapter(app.chapter(3), 1);
        writesLeft = files;
        await expect(exported()).rejects.toThrow("Unplugged");
        expect(Object.values(await readTree(computer, "Out"))).toEqual(
            expect.arrayContaining(["In.", "Out.", "Rang."])
        );
        writesLeft = Infinity;
        expect(await exported()).toEqual({ "01 - Bell.txt": "Rang.", "02 - Fog.txt": "In.", "03 - Tide.txt": "Out." });
    }
);
