import { expect, test } from "vitest";
import { createFakeBackup, FAKE_LOGIN, FAKE_WEBSITE } from "../../dev/standIns/fakeBackup";
import { backupContract } from "./contract";
import { memoryKeyValue } from "./support/device";
import { chapters, filesOf } from "./support/novels";

backupContract(async () => {
    const service = createFakeBackup({ timeoutMs: 10 });
    return {
        service,
        login: FAKE_LOGIN,
        addresses: { unreachable: "nas.example.com", notWebDav: FAKE_WEBSITE, badAddress: "http://cloud.example.com" },
        suffer(trouble) {
            service.setMode(trouble);
            return service;
        },
        recover: () => service.setMode("ok"),
    };
});

test("offline, it stores nothing and says when backup will run", async () => {
    const fake = createFakeBackup();
    await fake.connect(FAKE_LOGIN);
    fake.setMode("offline");
    await expect(fake.upload("novel", filesOf(chapters(1)))).rejects.toMatchObject({
        kind: "offline",
        message: "No connection. Backup will run when you're online.",
    });
    expect([fake.mode(), fake.files("novel")]).toEqual(["offline", []]);
});

test("it is still connected after a reload", async () => {
    const keyValue = memoryKeyValue();
    await createFakeBackup({ keyValue }).connect(FAKE_LOGIN);
    expect(await createFakeBackup({ keyValue }).status()).toMatchObject({ connected: true });
});
