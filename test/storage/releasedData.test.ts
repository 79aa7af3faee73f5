import { readdirSync, readFileSync } from "node:fs";
import { findContestCode, readContestCode } from "@inkpace/shared/contestCode";
import { progressOf } from "@inkpace/shared/progress";
import { expect, test } from "vitest";
import { memoryPhone } from "../support/memoryPhone";
import { FRIEND } from "../support/novels";
import { inProject } from "../support/site";

// What version 1.0.0 stored, killed in the middle of saving Winter Post. These files never change.
const FIXTURE = inProject("test/fixtures/format-1");
const read = (path) => readFileSync(`${FIXTURE}/${path}`);

test.each([
    ["with its database", true],
    ["from its files alone", false],
])("format 1 opens whole, %s", async (_how, hasDatabase) => {
    const phone = memoryPhone();
    for (const path of readdirSync(FIXTURE, { recursive: true })) {
        if (/\/.*\.(txt|json)$/.test(path)) await phone.files.write(path, read(path));
    }
    if (hasDatabase) phone.stored.databases.set("inkpace-1.db", new Uint8Array(read("inkpace-1.db")));
    phone.stored.keys = new Map(Object.entries(JSON.parse(read("key-values.json"))));

    const app = await phone.launch();
    const titled = (title) => app.library.novels().find(({ project }) => project.title === title);
    const novel = titled("Harbor Lights");
    expect(await app.texts(titled("Winter Post").project.id)).toEqual([["Snow", "It fell all night."]]);
    expect(await app.texts(novel.project.id)).toEqual([
        ["Fog", "Fog came in before the bell rang."],
        ["Café [draft] #2 100%", "“Not tonight,” she said—twice.\n\n\t章 🌊\n"],
    ]);
    expect(novel).toMatchObject({
        project: {
            targetWords: 1000,
            deadline: "2027-11-30",
            restDays: [0],
            remindersOn: true,
            nextNote: "The ferry is late",
        },
        milestones: [{ kind: "streak7", shared: true, seen: true }],
        sprints: [{ minutes: 5, words: 1 }],
        friends: [FRIEND],
    });
    expect(progressOf(novel, "2027-11-08")).toMatchObject({ total: 12, netToday: 1, streak: 7 });

    const [version] = await app.library.listVersions(novel.chapters[0]);
    expect(await app.library.readVersion(novel.chapters[0], version)).toBe("Fog came in before the bell");
    expect(app.stores.settings.getState()).toMatchObject({
        fontSize: 22,
        theme: "dark",
        dayEndsAt: 2,
        typewriter: true,
    });
    expect(app.stores.backup.getState()).toMatchObject({ connected: true, lastResult: "ok" });
});

test("its contest links still open", () => {
    const links = String(read("links.txt")).trim().split("\n");
    expect(links.map((link) => readContestCode(findContestCode(link)))).toMatchObject([
        { goal: { targetWords: 50_000 } },
        { friend: FRIEND },
    ]);
});
