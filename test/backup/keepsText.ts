import { beforeEach, describe, expect, test } from "vitest";
import { seededProse } from "../../dev/samples/prose";
import type { CloudStack } from "../support/cloudStack";
import { connectedDevice } from "./support/device";
import { earlierOnDisk } from "./support/disk";
import { byName, chapter, extended, filesOf } from "./support/novels";
import { newScene } from "./support/scene";

/** What the cloud folder holds after a backup, read from the storage's disk. */
export function keepsText(stack: CloudStack) {
    const [a, b, c] = [chapter(1, "Scene"), chapter(2, "Scene"), chapter(3, "Fog")];
    let scene: Awaited<ReturnType<typeof newScene>>;

    async function backUp(novel, phone = scene.phone) {
        const files = filesOf(novel);
        await phone.upload(scene.folder, files);
        expect(scene.cloud()).toEqual(byName(files));
        return byName(files);
    }

    async function chaptersSent(novel, phone = scene.phone) {
        const rounds = await scene.toServer.watch(() => backUp(novel, phone));
        return rounds.flatMap(({ body }) => JSON.parse(String(body)).texts).filter((text) => !/^Title:/.test(text));
    }

    beforeEach(async () => {
        scene = await newScene(stack);
        await backUp([a, b, c]);
    });

    test("an edit sends only that chapter, and keeps no earlier version", async () => {
        const edited = { ...b, text: b.text.replace("the", "a").slice(0, -30) };
        expect(await chaptersSent([a, edited, c])).toEqual([edited.text]);
        expect(scene.earlier()).toEqual([]);
    });

    test("with nothing changed, no chapter is read and nothing is written", async () => {
        const files = filesOf([a, b, c]);
        await scene.phone.upload(scene.folder, files);
        const requests = await scene.toStorage.watch(() => scene.phone.upload(scene.folder, files));
        const others = requests.filter(({ method, url }) => !(method === "GET" && url.endsWith("/project.txt")));
        expect(others.map(({ method }) => method)).toEqual(["PROPFIND"]);
    });

    test("a reorder or a rename sends no chapter", async () => {
        expect(await chaptersSent([b, a, { ...c, title: "FOG" }])).toEqual([]);
        expect(await chaptersSent([c, { ...b, title: "Dawn" }, a])).toEqual([]);
        expect(scene.earlier()).toEqual([]);
    });

    test("chapters moved and edited at once are not taken for deleted", async () => {
        await backUp([extended(b), extended(a), { ...extended(c), title: "Dawn" }]);
        expect(scene.earlier()).toEqual([]);
    });

    test("a deleted chapter moves to a dated name", async () => {
        await backUp([a, b]);
        expect(Object.entries(earlierOnDisk(stack.storageDir, scene.folder))).toEqual([
            [expect.stringMatching(/^03 - Fog \(\d{4}-\d\d-\d\d \d\d\.\d\d UTC \w{6}\)\.txt$/), c.text],
        ]);
    });

    test("a short deleted chapter is kept though a new one takes its name", async () => {
        await backUp([a, b, c, { id: "old", title: "Idea", text: "Twins?" }]);
        await backUp([a, b, c, { id: "new", title: "Idea", text: "Storm." }]);
        expect(scene.earlier()).toEqual(["Twins?"]);
    });

    test.each([
        ["emptied", ""],
        ["cut by half", c.text.slice(0, c.text.length / 2)],
        ["written over", seededProse(400, 99)],
    ])("a chapter that was %s is kept", async (_how, text) => {
        await backUp([a, b, { ...c, text }]);
        expect(scene.earlier()).toEqual([c.text]);
    });

    test("versions kept in the same minute don't replace each other", async () => {
        const texts = ["First of the three endings.", "Another way to close it all.", "Nobody comes home again."];
        for (const text of [...texts, ""]) await backUp([a, b, { ...c, text }]);
        expect(scene.earlier()).toEqual([c.text, ...texts].sort());
    });

    describe("when someone else has been in the folder", () => {
        test.each([
            ["unchanged", c],
            ["edited", extended(c)],
            ["renamed", { ...c, title: "Dawn" }],
        ])("their edit is kept, with the chapter %s on the phone", async (_how, mine) => {
            await scene.elsewhere("PUT", "03 - Fog.txt", `${c.text}!`);
            await backUp([a, b, mine]);
            expect(scene.earlier()).toEqual([`${c.text}!`]);
        });

        test("an edit that the listing does not show is kept", async () => {
            scene.toStorage.rule = async ({ method }, forward) => {
                const answer = await forward();
                if (method !== "PROPFIND") return answer;
                return { status: 207, body: String(answer.body).replace(/(<\w+:get(etag|lastmodified)>)[^<]*/g, "$1") };
            };
            await backUp([a, b, c]);
            const sameSize = c.text.replace("the", "THE");
            await scene.elsewhere("PUT", "03 - Fog.txt", sameSize);
            await backUp([a, b, extended(c)]);
            expect(scene.earlier()).toEqual([sameSize]);
        });

        test.each([
            ["file", "03 - Fog.txt"],
            ["folder", ""],
        ])("a deleted %s comes back", async (_what, name) => {
            await scene.elsewhere("DELETE", name);
            expect(await chaptersSent([a, b, c])).toContain(c.text);
        });

        test("a stray text file is kept aside, and other files are left alone", async () => {
            await scene.elsewhere("PUT", "notes.txt", "Ask about tides.");
            await scene.elsewhere("PUT", "cover.png", "picture");
            const files = filesOf([a, b, c]);
            await scene.phone.upload(scene.folder, files);
            expect(scene.cloud()).toEqual({ ...byName(files), "cover.png": "picture" });
            expect(scene.earlier()).toEqual(["Ask about tides."]);
            expect(byName(await scene.phone.download(scene.folder))).toEqual(byName(files));
        });

        const french = "Elle était déjà là, près de la fenêtre du café, et regardait la marée qui montait.\r\n".repeat(
            4
        );
        test.each([
            ["UTF-8 with a BOM", Buffer.from(`\ufeff${french}`)],
            ["UTF-16LE", Buffer.from(`\ufeff${french}`, "utf16le")],
            ["UTF-16BE", Buffer.from(`\ufeff${french}`, "utf16le").swap16()],
            ["Windows-1252", Buffer.from(french, "latin1")],
        ])("a file saved as %s is restored undamaged", async (_encoding, bytes) => {
            await scene.elsewhere("PUT", "03 - Fog.txt", bytes);
            expect(byName(await scene.phone.download(scene.folder))["03 - Fog.txt"]).toBe(french);
        });

        test("a file that cannot be read as text is named", async () => {
            await scene.elsewhere("PUT", "03 - Fog.txt", Buffer.from("\ufeffHalf a pair: \ud83c.", "utf16le"));
            await expect(scene.phone.download(scene.folder)).rejects.toThrow("“03 - Fog.txt” in your cloud folder");
        });

        test("a restore starts again when a file changes under it", async () => {
            let edit;
            scene.toServer.rule = async ({ url }, forward) => {
                if (url.endsWith("/pieces")) await (edit ??= scene.elsewhere("PUT", "03 - Fog.txt", extended(c).text));
                return forward();
            };
            expect(byName(await scene.phone.download(scene.folder))["03 - Fog.txt"]).toBe(extended(c).text);
        });
    });

    describe("after a restore on a new phone", () => {
        const restored = (old) => ({ ...old, id: `new-${old.id}` });
        const newer = [restored(b), restored(a), restored(extended(c)), chapter(4)];
        let newPhone;
        beforeEach(async () => {
            newPhone = await connectedDevice(scene.toServer.url, scene.login);
            await newPhone.download(scene.folder);
        });

        test("it carries on, sending only its changes and keeping no earlier version", async () => {
            expect((await chaptersSent(newer, newPhone)).sort()).toEqual([newer[2].text, newer[3].text].sort());
            expect(scene.earlier()).toEqual([]);
        });

        test("the old phone's backup keeps all the newer text, even after reading it", async () => {
            const { "project.txt": newerManifest } = await backUp(newer, newPhone);
            await scene.phone.download(scene.folder);
            await backUp([a, b, c]);
            expect(scene.earlier()).toEqual([newer[2].text, newer[3].text, newerManifest].sort());
        });
    });

    test("a novel restored on the same phone carries on too", async () => {
        await scene.phone.download(scene.folder);
        await backUp([a, b, extended(c)].map((old) => ({ ...old, id: `new-${old.id}` })));
        expect(scene.earlier()).toEqual([]);
    });

    test("a chapter of several requests goes up and comes down whole", async () => {
        const long = { ...c, text: `${c.text} ${"🌊章é".repeat(150_000)}` };
        const files = await backUp([a, b, long]);
        expect(byName(await scene.phone.download(scene.folder))).toEqual(files);
        expect(scene.earlier()).toEqual([]);
    });
}
