import { mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { failure } from "@/api/failures";
import { callApi } from "./support/api";
import { byName, chapter, chapters, extended, filesOf } from "./support/novels";
import { passThrough } from "./support/relay";
import { newScene, suiteStack } from "./support/scene";

const stack = suiteStack();
const novel = chapters(2);

describe("connecting", () => {
    test.each([
        ["", ""],
        ["/index.php/apps/files/?dir=/#top", ""],
        ["/remote.php/dav", ""],
        ["/my cloud/login", "/my cloud"],
    ])("finds a Nextcloud's files from %j", async (typed, home) => {
        const { phone, folder, login, toStorage } = await newScene(stack);
        const root = `${home}/remote.php/webdav/`;
        mkdirSync(join(stack.storageDir, root), { recursive: true });
        toStorage.rule = ({ url }, forward) => (url.startsWith(encodeURI(root)) ? forward() : { status: 405 });
        await phone.connect({ ...login, address: login.address + typed });
        await phone.upload(folder, filesOf(novel));
        expect(readdirSync(join(stack.storageDir, root, "Inkpace", folder))).toHaveLength(3);
    });

    test("sends the login as UTF-8, exactly as typed", async () => {
        const { phone, login, toStorage } = await newScene(stack);
        const typed = { ...login, username: "zoë", password: " 海: tide " };
        const [{ headers }] = await toStorage.watch(() => phone.connect(typed).catch(() => {}));
        expect(headers.authorization).toBe("Basic em/Dqzog5rW3OiB0aWRlIA==");
    });

    test.each([
        ["MKCOL", 403, "storageForbids"],
        ["PROPFIND", 503, "unreachable"],
        ["PROPFIND", 207, "notWebDav"],
    ] as const)("fails when %s is answered with a bare %i", async (refused, status, code) => {
        const { phone, login, toStorage } = await newScene(stack);
        mkdirSync(join(stack.storageDir, "empty"), { recursive: true });
        toStorage.rule = ({ method }, forward) => (method === refused ? { status } : forward());
        await expect(phone.connect({ ...login, address: `${login.address}/empty` })).rejects.toEqual(failure(code));
    });
});

test.each([
    ["PUT", 507, "storageFull"],
    ["PUT", 403, "storageForbids"],
    ["PUT", 200, "storageFailed"],
    ["MOVE", 200, "storageFailed"],
    ["MOVE", 204, "storageFailed"],
    ["GET", 500, "storageFailed"],
    ["GET", 200, "changed"],
    ["PROPFIND", 200, "storageFailed"],
] as const)("a %s that does nothing and answers %i fails as %s, and harms nothing", async (ignored, status, code) => {
    const { phone, folder, toStorage, cloud } = await newScene(stack);
    const files = filesOf(novel);
    await phone.upload(folder, files);
    toStorage.rule = ({ method }, forward) =>
        method === ignored ? { status, body: "<html>Sign in</html>" } : forward();
    await expect(phone.upload(folder, filesOf([novel[0], extended(novel[1])]))).rejects.toEqual(failure(code));
    expect(cloud()).toMatchObject(byName(files));
    expect(await phone.status()).toMatchObject({ connected: true });
});

test("a revoked password is tried once, and never again", async () => {
    const { phone, folder, toStorage } = await newScene(stack);
    const token = phone.token();
    toStorage.rule = () => ({ status: 401 });
    const requests = await toStorage.watch(async () => {
        await expect(phone.upload(folder, filesOf(novel))).rejects.toEqual(failure("refused"));
        expect(await callApi(`${stack.apiUrl}/v1/restore/folders`, token)).toMatchObject({ code: "refused" });
    });
    expect(requests).toHaveLength(1);
});

test("a backup waits out a short 429, and leaves the storage alone after a long one", async () => {
    const { phone, folder, toStorage, cloud } = await newScene(stack);
    const files = filesOf(novel);
    const refuseOnce = (retryAfter) => () => {
        toStorage.rule = passThrough;
        return { status: 429, headers: { "retry-after": retryAfter } };
    };
    toStorage.rule = refuseOnce("1");
    await phone.upload(folder, files);
    expect(cloud()).toEqual(byName(files));

    toStorage.rule = refuseOnce(new Date(Date.now() + 600_000).toUTCString());
    const backUp = () => expect(phone.upload(folder, files)).rejects.toEqual(failure("storageBusy"));
    await backUp();
    expect(await toStorage.watch(backUp)).toEqual([]);
});

test("a long chapter is restored from storage that ignores Range", async () => {
    const { phone, folder, toStorage } = await newScene(stack);
    const files = filesOf([chapter(1, "Long", 200_000)]);
    await phone.upload(folder, files);
    toStorage.rule = ({ headers }, forward) => {
        delete headers.range;
        return forward();
    };
    expect(byName(await phone.download(folder))).toEqual(byName(files));
});

test("a backup makes the app's folder again after the writer deleted it", async () => {
    const { phone, folder, cloud } = await newScene(stack);
    rmSync(join(stack.storageDir, "Inkpace"), { recursive: true });
    expect(await phone.list()).toEqual([]);
    const files = filesOf(novel);
    await phone.upload(folder, files);
    expect(cloud()).toEqual(byName(files));
});
