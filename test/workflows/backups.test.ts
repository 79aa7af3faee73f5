import { beforeEach, expect, test, vi } from "vitest";
import { isBackedUp } from "@/services/backup/backupState";
import { createFakeBackup, FAKE_LOGIN } from "../../dev/standIns/fakeBackup";
import { memoryPhone } from "../support/memoryPhone";

let phone, app, backup;
const state = () => app.stores.backup.getState();
const inCloud = (novel = app.novel()) => backup.files(novel.project.folderName)[0]?.text;

async function writeAndLeave(time, text) {
    phone.now = new Date(`2027-11-01T${time}`);
    (await app.desk.open(app.chapter(1))).replace(text, 0);
    await Promise.all([app.desk.putAway(), app.backups.onLeavingEditor()]);
}

async function restartAt(time) {
    phone.now = new Date(`2027-11-01T${time}`);
    app = await phone.launch({ backup });
    await app.backups.runPending();
}

beforeEach(async () => {
    phone = memoryPhone();
    backup = createFakeBackup({ timeoutMs: 1 });
    app = await phone.launch({ backup });
    await app.create({}, { Fog: "One." });
    await app.backups.connect(FAKE_LOGIN);
});

test("offline makes no call, leaves the last result, and runs later, after a restart too", async () => {
    const upload = vi.spyOn(backup, "upload");
    phone.online = false;
    await app.backups.backUpNow();
    await restartAt("09:01");
    expect(upload).not.toHaveBeenCalled();
    expect([state().lastResult, app.stores.backupActivity.getState().waitingForNetwork]).toEqual(["none", true]);

    phone.online = true;
    await restartAt("09:02");
    expect([inCloud(), state().lastResult, state().pending]).toEqual(["One.", "ok", null]);
});

test.each([
    ["offline", { connected: true, lastResult: "none", lastError: null }],
    ["slow", { connected: true, lastResult: "failed", lastError: expect.stringMatching(/too long|seconds/) }],
    ["error", { connected: true, lastResult: "failed", lastError: expect.any(String) }],
    ["refused", { connected: false }],
])("the %s mode ends as the spec says, and the next trigger makes it good", async (mode, expected) => {
    backup.setMode(mode);
    await app.backups.backUpNow();
    expect(state()).toMatchObject({ ...expected, lastBackupAt: null });

    backup.setMode("ok");
    if (!state().connected) await app.backups.connect(FAKE_LOGIN);
    await app.backups.onLeavingEditor();
    expect([inCloud(), state().lastResult, state().lastError]).toEqual(["One.", "ok", null]);
});

test("auto-backup saves first, and runs at most once in 10 minutes", async () => {
    await writeAndLeave("09:00", "Two.");
    await writeAndLeave("09:05", "Three.");
    await restartAt("09:09");
    expect([inCloud(), isBackedUp(state(), app.novel())]).toEqual(["Two.", false]);
    await restartAt("09:10");
    expect([inCloud(), isBackedUp(state(), app.novel())]).toEqual(["Three.", true]);

    app.stores.backup.setState({ autoBackup: false });
    await writeAndLeave("12:00", "Four.");
    expect(inCloud()).toBe("Three.");
    await app.backups.backUpNow();
    expect(inCloud()).toBe("Four.");
});

test("what is written during a backup is still owed", async () => {
    const { upload } = backup;
    vi.spyOn(backup, "upload").mockImplementationOnce((...given) =>
        app.rewrite(app.chapter(1), "Two.").then(() => upload(...given))
    );
    await app.backups.backUpNow();
    expect([inCloud(), isBackedUp(state(), app.novel())]).toEqual(["One.", false]);
    await restartAt("09:30");
    expect(inCloud()).toBe("Two.");
});

test("one novel's trouble keeps no other out of the cloud", async () => {
    const second = await app.create({ title: "Winter Post" }, { Snow: "It fell." });
    await phone.files.write(`Documents/${app.chapter(1).filePath}`, "%PDF-1.7");
    await app.backups.backUpNow();
    expect([inCloud(), inCloud(second)]).toEqual([undefined, "It fell."]);
    expect(state()).toMatchObject({ lastResult: "failed", lastError: expect.stringContaining("01 - Fog.txt") });
});

test("a restore never overwrites local text", async () => {
    await app.backups.backUpNow();
    await app.rewrite(app.chapter(1), "Newer, and only here.");
    const { project } = await app.backups.restore(app.novel().project.folderName);
    expect(project.title).toBe("Harbor Lights (restored)");
    expect([await app.texts(), await app.texts(project.id)]).toEqual([
        [["Fog", "Newer, and only here."]],
        [["Fog", "One."]],
    ]);
});
