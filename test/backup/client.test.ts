import { expect, onTestFinished, test, vi } from "vitest";
import { failure } from "@/api/failures";
import { createHttpBackupService } from "@/api/httpBackupService";
import { byName, chapter, extended, filesOf } from "./support/novels";
import { holdAt } from "./support/relay";
import { newScene, suiteStack } from "./support/scene";

const stack = suiteStack();
const html = { "content-type": "text/html" };

test.each([
    [200, "serviceFailed", 1],
    [502, "serviceFailed", 1],
    [401, "refused", 0],
    [403, "refused", 0],
] as const)("a web page with status %i fails as %s", async (status, code, tokensKept) => {
    const { phone, folder, toServer } = await newScene(stack);
    toServer.rule = () => ({ status, headers: html, body: "<html>Welcome to the hotel</html>" });
    await expect(phone.upload(folder, filesOf([]))).rejects.toEqual(failure(code));
    expect(phone.keyValue.items.size).toBe(tokensKept);
});

test("a request is given up after 20 seconds", async () => {
    const { phone, toServer } = await newScene(stack);
    const service = createHttpBackupService({ baseUrl: toServer.url, keyValue: phone.keyValue, sha256: vi.fn() });
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    onTestFinished(() => void vi.useRealTimers());
    const hold = holdAt(toServer, "GET");
    const onFailure = vi.fn();
    const listing = service.list().catch(onFailure);
    await hold.reached;
    await vi.advanceTimersByTimeAsync(19_999);
    expect(onFailure).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    await listing;
    expect(onFailure).toHaveBeenCalledWith(failure("timeout"));
});

test("with the backend out of reach, calls fail and disconnecting still works", async () => {
    const { phone, toServer } = await newScene(stack);
    toServer.rule = () => "cut";
    await expect(phone.status()).rejects.toMatchObject({ kind: "failed" });
    await phone.disconnect();
    expect([await phone.status(), phone.keyValue.items.size]).toEqual([{ connected: false }, 0]);
});

test("a late refusal of an old token leaves the new one alone", async () => {
    const { phone, login, toServer } = await newScene(stack);
    const hold = holdAt(toServer, "GET");
    const listing = phone.list();
    await hold.reached;
    await phone.connect(login);
    hold.release();
    await expect(listing).rejects.toMatchObject({ kind: "failed" });
    expect(await phone.status()).toMatchObject({ connected: true });
});

test("of two backups started together, the later one wins", async () => {
    const { phone, folder, cloud } = await newScene(stack);
    const [older, newer] = [filesOf([chapter(1), chapter(2, "Long", 100_000)]), filesOf([extended(chapter(1))])];
    await Promise.all([phone.upload(folder, older), phone.upload(folder, newer)]);
    expect(cloud()).toEqual(byName(newer));
});

test("a fault in the phone's storage is explained too", async () => {
    const { phone } = await newScene(stack);
    phone.keyValue.getItem = () => Promise.reject(new Error("SQLITE_FULL"));
    await expect(phone.list()).rejects.toMatchObject({ kind: "failed", message: failure("appFailed").message });
});
