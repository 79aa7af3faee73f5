import { writeManifest } from "@inkpace/shared/manifest";
import { countWords, totalWords } from "@inkpace/shared/words";
import { beforeAll, describe, expect, test } from "vitest";
import { seededProse } from "../../dev/samples/prose";
import { sampleFolder, SAMPLES } from "../../dev/samples/sampleNovels";
import { readTree } from "../support/memoryFiles";
import { fullAfter, memoryPhone } from "../support/memoryPhone";

const [FIRST, EARLIER, SECOND, THIRD, FOURTH] = [1, 2, 3, 4, 5].map((seed) => seededProse(20 + seed, seed));
const BACKUP = sampleFolder({ ...SAMPLES[2], words: 90 }, "99999999-0000-4000-8000-000000000000", "2027-11-01");

const OPERATIONS = {
    save: (app) => app.rewrite(app.chapter(1), `${FIRST} And more.`),
    "save of a big cut": (app) => app.rewrite(app.chapter(1), "Gone."),
    "rename of a chapter": (app) => app.library.renameChapter(app.chapter(1), "FOG"),
    "rename of a novel": (app) => app.library.updateProject(app.novel().project.id, { title: "Lantern Bay" }),
    reorder: (app) => app.library.moveChapter(app.chapter(4), 1),
    split: (app) => app.library.splitChapter(app.chapter(1), 40),
    import: (app) =>
        app.library.importChapters(
            app.novel().project.id,
            ["X", "Y"].map((title) => ({ title, text: `${title} marks it.` }))
        ),
    "restore of a version": async (app) =>
        app.library.restoreVersion(app.chapter(1), (await app.library.listVersions(app.chapter(1))).at(-1)),
    "restore of a novel": (app) => app.library.restoreNovel(BACKUP.folderName, BACKUP.files),
    "delete of a chapter": (app) => app.library.deleteChapter(app.chapter(1)),
    "delete of a novel": (app) => app.library.deleteProject(app.novel().project.id),
};

const start = memoryPhone();
beforeAll(async () => {
    const app = await start.launch();
    // Titles that differ only in case, so that renumbering puts one chapter on another's name.
    await app.create({}, { Fog: EARLIER, Scene: SECOND, scene: THIRD, SCENE: FOURTH });
    await app.rewrite(app.chapter(1), FIRST);
    start.now = new Date("2027-11-02T09:00");
});

/** Checks that the records and Documents agree exactly, and gives what a writer would see. */
async function checkedState(phone, app) {
    const documents = await phone.documents();
    const expected = {};
    const state = app.library.novels().map((novel) => {
        const { project, chapters, tallies } = novel;
        expected[`${project.folderName}/project.txt`] = writeManifest(novel);
        for (const { filePath, wordCount } of chapters) {
            expected[filePath] = expect.toSatisfy((text) => countWords(text) === wordCount);
        }
        expect(tallies.at(-1).wordsAtEndOfDay).toBe(totalWords(chapters));
        return {
            title: project.title,
            tallies,
            chapters: chapters.map(({ filePath }) => [filePath, documents[filePath]]),
        };
    });
    expect(documents).toEqual(expected);
    return state;
}

async function stateAfterRestart(phone) {
    const app = await phone.launch();
    await app.library.checkFolders();
    expect(app.notices()).toEqual([]);
    const state = await checkedState(phone, app);
    const versions = Object.entries(await readTree(phone.files, "Private/novels")).filter(([path]) =>
        path.endsWith(".txt")
    );
    for (const [, text] of versions) expect([FIRST, EARLIER]).toContain(text);
    if (JSON.stringify(state).includes("Gone.")) expect(versions.flat()).toContain(FIRST);
    return state;
}

/** Runs `trial` on a fresh copy with the fault at step 0, 1, 2… until a run ends before its fault. Gives how many struck. */
async function atEveryStep(from, faultAt, trial) {
    for (let point = 0; ; point++) {
        const phone = from.copy();
        const fault = faultAt(point);
        let struck = false;
        await trial(phone, async (work) => {
            phone.step = (kind) => {
                try {
                    fault(kind);
                } catch (error) {
                    struck = true;
                    throw error;
                }
            };
            const succeeded = await work().then(
                () => true,
                () => false
            );
            phone.step = () => {};
            return succeeded;
        });
        if (!struck) return point;
    }
}

const killedAfter = (steps) => () => {
    if (steps-- <= 0) throw new Error("Killed");
};
const failsOnceAfter = (steps) => () => {
    if (steps-- === 0) throw new Error("EIO");
};

describe.each(Object.entries(OPERATIONS))("a %s", (_name, operate) => {
    let before, after;
    beforeAll(async () => {
        const phone = start.copy();
        before = await stateAfterRestart(phone);
        await operate(await phone.launch());
        after = await stateAfterRestart(phone);
        expect(after).not.toEqual(before);
    });
    const expectWhole = (state, succeeded) => expect(succeeded ? [after] : [before, after]).toContainEqual(state);

    test("is whole or not done after a kill at any step, and another at any step of the recovery", async ({
        annotate,
    }) => {
        let inRecovery = 0;
        const kills = await atEveryStep(start, killedAfter, async (phone, withFault) => {
            const app = await phone.launch();
            const succeeded = await withFault(() => operate(app));
            inRecovery += await atEveryStep(phone, killedAfter, async (again, withSecondFault) => {
                await withSecondFault(again.launch);
                expectWhole(await stateAfterRestart(again), succeeded);
                expect(await readTree(again.files, "Private/work")).toEqual({});
            });
        });
        expect(kills).toBeGreaterThan(10);
        await annotate(`${kills} kills, ${inRecovery} more in recovery`);
    });

    test("is whole or not done when the disk fills at any write, and opens on the full disk", async ({ annotate }) => {
        const points = await atEveryStep(start, fullAfter, async (phone, withFault) => {
            const app = await phone.launch();
            const succeeded = await withFault(() => operate(app));
            expect(await checkedState(phone, app)).toEqual(succeeded ? after : before);
            phone.step = fullAfter(0);
            expect(await stateAfterRestart(phone)).toEqual(succeeded ? after : before);
        });
        expect(points).toBeGreaterThan(2);
        await annotate(`${points} full disks`);
    });

    test("is whole or not done after one error at any step, with no restart", async ({ annotate }) => {
        const points = await atEveryStep(start, failsOnceAfter, async (phone, withFault) => {
            const app = await phone.launch();
            const succeeded = await withFault(() => operate(app));
            await app.library.checkFolders();
            const state = await checkedState(phone, app);
            expectWhole(state, succeeded);
            expect(await stateAfterRestart(phone)).toEqual(state);
        });
        expect(points).toBeGreaterThan(10);
        await annotate(`${points} errors`);
    });
});
