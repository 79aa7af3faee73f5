import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { join } from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { failure } from "@/api/failures";
import { callApi, roundOf } from "./support/api";
import { connectedDevice, newDevice } from "./support/device";
import { byName, chapters, filesOf } from "./support/novels";
import { holdAt } from "./support/relay";
import { newScene, relayTo, suiteStack } from "./support/scene";

const stack = suiteStack();
const sendRound = (token, round) => callApi(`${stack.apiUrl}/v1/backup/round`, token, round);

describe("storage addresses", () => {
    test("by default, no spelling of this computer's address is even connected to", async () => {
        const onConnection = vi.fn((socket) => socket.destroy());
        const listener = createServer(onConnection).listen(0, "127.0.0.1");
        onTestFinished(() => void listener.close());
        await once(listener, "listening");
        const phone = newDevice((await stack.addInstance({ ALLOWED_STORAGE_HOSTS: "" })).url);

        for (const host of ["http://127.0.0.1", "https://127.0.0.1", "localhost", "2130706433", "[::ffff:127.0.0.1]"]) {
            const address = `${host}:${(listener.address() as AddressInfo).port}`;
            await expect(phone.connect({ ...stack.login, address })).rejects.toEqual(failure("badAddress"));
        }
        expect(onConnection).not.toHaveBeenCalled();
    });

    test("allowing one port allows no other, even for a connection made earlier", async () => {
        const { phone, login } = await newScene(stack);
        const { url } = await stack.addInstance({ ALLOWED_STORAGE_HOSTS: new URL(stack.login.address).host });
        await connectedDevice(url, stack.login);
        await expect(newDevice(url).connect(login)).rejects.toEqual(failure("badAddress"));
        await expect(newDevice(url, phone).list()).rejects.toEqual(failure("badAddress"));
    });

    test("a redirect is not followed", async () => {
        const target = await relayTo(stack.login.address);
        const { url } = await relayTo(stack.login.address, () => ({ status: 307, headers: { location: target.url } }));
        const connect = () => newDevice(stack.apiUrl).connect({ ...stack.login, address: url });
        expect(await target.watch(() => expect(connect()).rejects.toEqual(failure("notWebDav")))).toEqual([]);
    });
});

describe("tokens", () => {
    test.each([undefined, "made-up"])("the token %s reaches nothing", async (token) => {
        const posts = ["backup/round", "restore/contents", "restore/pieces", "restore/receipt"];
        for (const path of ["connection", "restore/folders", ...posts]) {
            const answer = await callApi(`${stack.apiUrl}/v1/${path}`, token, posts.includes(path) ? {} : undefined);
            expect(answer).toMatchObject({ httpStatus: 401, code: "refused" });
        }
    });

    test("a token reaches only its own storage, whatever folder it names", async () => {
        const { phone, folder, cloud, earlier } = await newScene(stack);
        const files = filesOf(chapters(2));
        await phone.upload(folder, files);
        mkdirSync(join(stack.storageDir, "other"));
        const other = await connectedDevice(stack.apiUrl, { ...stack.login, address: `${stack.login.address}/other` });

        expect(await other.list()).toEqual([]);
        await expect(other.download(folder)).rejects.toEqual(failure("notFound"));
        await other.upload(folder, filesOf([]));
        await other.disconnect();
        expect([cloud(), earlier()]).toEqual([byName(files), []]);
        expect(await phone.status()).toMatchObject({ connected: true });
    });

    test.each(["disconnect", "connect"])("%s ends the old token", async (action) => {
        const { phone, login } = await newScene(stack);
        const token = phone.token();
        await phone[action](login);
        expect(await callApi(`${stack.apiUrl}/v1/connection`, token)).toMatchObject({ httpStatus: 401 });
    });

    test("a connection lasts a year from its last use", async () => {
        const [used, lost] = [await newScene(stack), await newScene(stack)];
        const age = () =>
            stack.database.query("update connections set last_used_at = last_used_at - interval '200 days'");
        await age();
        await used.phone.status();
        await age();
        expect(await used.phone.status()).toMatchObject({ connected: true });
        expect(await lost.phone.status()).toEqual({ connected: false });
        await lost.phone.connect(lost.login);
        expect(await stack.database.query("select from connections")).toHaveLength(2);
    });
});

describe("bad requests", () => {
    test("no name leads out of the app's folder", async () => {
        const { phone, toStorage } = await newScene(stack);
        const requests = await toStorage.watch(async () => {
            for (const name of [
                "",
                ".",
                "..",
                "../a.txt",
                "a/../../b.txt",
                "a\\b.txt",
                "/a.txt",
                "a\r\nb.txt",
                "\ud800.txt",
            ]) {
                const pieces = [{ name, offset: 0, size: 1, isLast: true }];
                for (const [path, body] of [
                    ["backup/round", roundOf(name, "01 - A.txt", "Text.")],
                    ["backup/round", roundOf("novel", name, "Text.")],
                    ["restore/contents", { folderName: name }],
                    ["restore/pieces", { folderName: "novel", pieces }],
                ]) {
                    expect(await callApi(`${stack.apiUrl}/v1/${path}`, phone.token(), body)).toMatchObject({
                        httpStatus: 400,
                    });
                }
            }
        });
        expect(requests).toEqual([]);
    });

    test("a name that looks escaped stays a name", async () => {
        const { phone, cloud } = await newScene(stack);
        await sendRound(phone.token(), roundOf("%2e%2e", "%2e%2e%2fa.txt", "Text."));
        expect(cloud("%2e%2e")).toEqual({ "%2e%2e%2fa.txt": "Text." });
    });

    test("what is too large, empty or inconsistent is refused, and changes nothing", async () => {
        const { phone, folder, cloud } = await newScene(stack);
        await sendRound(phone.token(), roundOf(folder, "01 - A.txt", "Kept."));
        const round = roundOf(folder, "01 - A.txt", "Other text.");
        const [file] = round.files;
        const many = (count, size) => Array.from({ length: count }, (_, n) => ({ ...file, name: `${n}.txt`, size }));

        for (const [code, changes] of [
            ["tooLarge", { texts: Array(9).fill("a".repeat(500_000)) }],
            ["tooLarge", { files: many(1, 64e6 + 1) }],
            ["tooLarge", { files: many(4, 51e6) }],
            ["tooLarge", { files: many(5001, 1) }],
            ["badName", { files: [file, file] }],
            ["badRequest", { files: [] }],
            ["badRequest", { files: [{ ...file, size: 3 }] }],
            ["badRequest", { files: [{ ...file, size: file.size * 2, parts: [file.hash, file.hash] }] }],
        ] as const) {
            expect(await sendRound(phone.token(), { ...round, ...changes })).toMatchObject({ code });
        }
        expect(cloud()).toEqual({ "01 - A.txt": "Kept." });
    });
});

test("in a rush, large backups beyond 24 are asked to wait, and small ones go ahead", async () => {
    const [rushing, calm] = [await newScene(stack), await newScene(stack)];
    const hold = holdAt(rushing.toStorage, "PROPFIND");
    const rounds = Array.from({ length: 25 }, (_, n) =>
        sendRound(rushing.phone.token(), roundOf(`rush-${n}`, "1.txt", "a".repeat(70_000)))
    );
    expect(await Promise.race(rounds)).toMatchObject({ code: "busy", retryAfterSeconds: 1 });
    await calm.phone.upload(calm.folder, filesOf([]));
    hold.release();
    expect((await Promise.all(rounds)).filter(({ stepsLeft }) => stepsLeft === 0)).toHaveLength(24);
});

describe("rate limits", () => {
    test("one device's limit leaves others alone", async () => {
        const { url } = await stack.addInstance({ DEVICE_REQUESTS_PER_MINUTE: "2", CONNECTS_PER_MINUTE: "2" });
        const [eager, calm] = [await connectedDevice(url, stack.login), await connectedDevice(url, stack.login)];
        await Promise.all([eager.status(), eager.status()]);
        await expect(eager.status()).rejects.toEqual(failure("tooManyRequests"));
        expect(await calm.status()).toMatchObject({ connected: true });
        await expect(calm.connect(stack.login)).rejects.toEqual(failure("tooManyRequests"));
    });

    test("after eight wrong passwords, the storage is asked no more", async () => {
        const { login, toStorage } = await newScene(stack);
        const phone = newDevice((await stack.addInstance()).url);
        const guess = () => phone.connect({ ...login, password: "wrong" });
        const requests = await toStorage.watch(async () => {
            for (let tries = 0; tries < 8; tries++) await expect(guess()).rejects.toEqual(failure("wrongPassword"));
            await expect(guess()).rejects.toEqual(failure("tooManyRequests"));
        });
        expect(requests).toHaveLength(8);
    });

    test.each([
        ["", 429],
        ["loopback", 401],
    ])("with trusted proxies %j, a second forwarded address gets %i", async (TRUSTED_PROXIES, httpStatus) => {
        const { url } = await stack.addInstance({ ADDRESS_REQUESTS_PER_MINUTE: "1", TRUSTED_PROXIES });
        const from = (address) => callApi(`${url}/v1/connection`, "made-up", undefined, { "x-forwarded-for": address });
        await from("192.0.2.1");
        expect(await from("192.0.2.1")).toMatchObject({ httpStatus: 429, detail: "The limit is 1 in 60 seconds" });
        expect(await from("192.0.2.2")).toMatchObject({ httpStatus });
    });
});

test("a browser may call it, from the operator's origins where some are named", async () => {
    const preflight = async (url, origin) => {
        const headers = {
            origin,
            "access-control-request-method": "DELETE",
            "access-control-request-headers": "authorization",
        };
        return Object.fromEntries((await fetch(`${url}/v1/connection`, { method: "OPTIONS", headers })).headers);
    };
    expect(await preflight(stack.apiUrl, "http://localhost:8081")).toMatchObject({
        "access-control-allow-origin": "*",
        "access-control-allow-headers": "authorization",
        "access-control-allow-methods": expect.stringContaining("DELETE"),
    });
    expect((await fetch(`${stack.apiUrl}/v1/connection`)).headers.get("access-control-allow-origin")).toBe("*");

    const { url } = await stack.addInstance({ CORS_ORIGINS: "https://app.example.com" });
    expect(await preflight(url, "https://app.example.com")).toHaveProperty("access-control-allow-origin");
    expect(await preflight(url, "https://other.example.com")).not.toHaveProperty("access-control-allow-origin");
});
