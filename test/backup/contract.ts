import { beforeEach, describe, expect, test } from "vitest";
import { failure } from "@/api/failures";
import { BackupError, type BackupService, type CloudLogin } from "@/services/backup/BackupService";
import { byName, chapter, chapters, extended, filesOf, newFolderName } from "./support/novels";

export interface Subject {
    /** Not yet connected. */
    service: BackupService;
    login: CloudLogin;
    addresses: { unreachable: string; notWebDav: string; badAddress: string };
    /** Returns the same device, in trouble. */
    suffer(trouble: "slow" | "refused" | "error"): BackupService;
    recover(): void;
}

/** What every BackupService does. */
export function backupContract(newSubject: () => Promise<Subject>) {
    let subject: Subject;
    let service: BackupService;
    let folder: string;
    beforeEach(async () => {
        subject = await newSubject();
        service = subject.service;
        folder = newFolderName();
    });

    describe("connecting", () => {
        test("names the account until it is disconnected", async () => {
            expect(await service.status()).toEqual({ connected: false });
            const { accountLabel } = await service.connect(subject.login);
            expect(accountLabel).toBe(`writer on ${subject.login.address.replace("http://", "")}`);
            expect(await service.status()).toEqual({ connected: true, accountLabel });
            await service.disconnect();
            expect(await service.status()).toEqual({ connected: false });
        });

        test("a wrong password has its own message, and leaves a good connection alone", async () => {
            await service.connect(subject.login);
            const attempt = service.connect({ ...subject.login, password: "wrong" });
            await expect(attempt).rejects.toEqual(failure("wrongPassword"));
            await expect(attempt).rejects.toBeInstanceOf(BackupError);
            expect(await service.status()).toMatchObject({ connected: true });
        });

        test.each(["unreachable", "notWebDav", "badAddress"] as const)("%s has its own message", async (kind) => {
            const attempt = service.connect({ ...subject.login, address: subject.addresses[kind] });
            await expect(attempt).rejects.toMatchObject({ kind, message: failure(kind).message });
            expect(await service.status()).toEqual({ connected: false });
        });

        test("an address that is none gets the form's message", async () => {
            await expect(service.connect({ ...subject.login, address: "my cloud" })).rejects.toMatchObject({
                kind: "badAddress",
                message: "Enter an address such as cloud.example.com.",
            });
        });

        test("nothing else works before it", async () => {
            await expect(service.upload(folder, filesOf([]))).rejects.toMatchObject({ kind: "refused" });
            await expect(service.list()).rejects.toMatchObject({ kind: "refused" });
            await expect(service.download(folder)).rejects.toMatchObject({ kind: "refused" });
        });
    });

    describe("once connected", () => {
        beforeEach(async () => void (await service.connect(subject.login)));

        async function expectRoundTrip(files) {
            await service.upload(folder, files);
            expect(await service.download(folder)).toEqual(files.map(({ name, text }) => ({ name, text })));
        }

        test("a novel comes back exactly, in reading order", () => expectRoundTrip(filesOf(chapters(101, 20))));

        test("any title works", async () => {
            const titles = [
                "Chapter 3 [draft] #2 100%",
                "章".repeat(120),
                "Salt & Smoke; a+b=c, 'tis 50%25",
                "Café 🌊 at night",
                "__PATH_SEPARATOR_POSIX__..__PATH_SEPARATOR_POSIX__out",
            ];
            const novel = titles.map((title, index) => chapter(index, title));
            await expectRoundTrip(filesOf(novel));
            await expectRoundTrip(filesOf(novel.reverse().map((old) => extended(old))));
            await expectRoundTrip(filesOf([]));
        });

        test("any text works", async () => {
            const texts = ["", "", "Same.", "Same.", "é", "Ã©", " \n\t\n", '"\\ \u2028 🌊 章', "a\0b", "\x1b$B \x1b(B"];
            await expectRoundTrip(filesOf(texts.map((text, index) => ({ ...chapter(index, "Scene"), text }))));
        });

        test("half an emoji does not stop a backup", async () => {
            await service.upload(folder, [{ name: "01 - Cut.txt", text: "Wave \ud83c" }]);
            expect(await service.download(folder)).toEqual([{ name: "01 - Cut.txt", text: "Wave \ufffd" }]);
        });

        test("edits, renames, reorders and deletes leave no duplicate", async () => {
            const [a, b, c] = [chapter(1, "Scene"), chapter(2, "Scene"), chapter(3, "fog")];
            await expectRoundTrip(filesOf([a, b, c]));
            await expectRoundTrip(filesOf([b, a, { ...c, title: "Fog" }]));
            await expectRoundTrip(filesOf([extended(a), { ...extended(b), title: "Dawn" }, c]));
            await expectRoundTrip(filesOf([c]));
        });

        test("the list has each folder with its manifest, or null without one", async () => {
            const [files, unfinished] = [filesOf(chapters(1)), newFolderName()];
            await service.upload(folder, files);
            await service.upload(unfinished, files.slice(0, 1));
            const listed = await service.list();
            expect(listed).toContainEqual({ folderName: folder, manifest: byName(files)["project.txt"] });
            expect(listed).toContainEqual({ folderName: unfinished, manifest: null });
        });

        test("backups outlast a disconnect", async () => {
            const files = filesOf(chapters(2));
            await service.upload(folder, files);
            await service.disconnect();
            await service.connect(subject.login);
            expect(byName(await service.download(folder))).toEqual(byName(files));
        });

        test("progress runs from 0 to 1 and never goes back", async () => {
            const [up, down]: number[][] = [[], []];
            await service.upload(folder, filesOf(chapters(4, 50_000)), (done) => up.push(done));
            await service.download(folder, (done) => down.push(done));
            for (const reports of [up, down]) {
                expect([reports[0], reports.at(-1)]).toEqual([0, 1]);
                expect(reports).toEqual([...reports].sort((a, b) => a - b));
            }
        });

        test("a folder that is not there is a failure, not an empty novel", async () => {
            await expect(service.download(folder)).rejects.toEqual(failure("notFound"));
        });

        test.each([
            ["..", ["01 - A.txt"]],
            ["a/b", ["01 - A.txt"]],
            ["novel", ["../01 - A.txt"]],
            ["novel", [`${"章".repeat(90)}.txt`]],
            ["novel", ["01 - A.txt", "01 - a.txt"]],
        ])("bad names are refused (%#)", async (folderName, names) => {
            const files = names.map((name) => ({ name, text: "Text." }));
            await expect(service.upload(folderName, files)).rejects.toEqual(failure("badName"));
        });

        test("too many files are refused, with the limits", async () => {
            await expect(service.upload(folder, filesOf(chapters(5000, 1)))).rejects.toThrow(/5000 files, 64 MB/);
        });

        test.each([
            ["slow", "timeout"],
            ["error", "failed"],
        ] as const)("%s fails as %s, and the next backup works", async (trouble, kind) => {
            const files = filesOf(chapters(1));
            await expect(subject.suffer(trouble).upload(folder, files)).rejects.toMatchObject({ kind });
            subject.recover();
            await expectRoundTrip(files);
        });

        test("a refusal disconnects, and connecting again mends it", async () => {
            const files = filesOf(chapters(1));
            await expect(subject.suffer("refused").upload(folder, files)).rejects.toMatchObject({ kind: "refused" });
            subject.recover();
            expect(await service.status()).toEqual({ connected: false });
            await service.connect(subject.login);
            await expectRoundTrip(files);
        });
    });
}
