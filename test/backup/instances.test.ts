import { beforeAll, expect, test } from "vitest";
import { failure } from "@/api/failures";
import { callApi, roundOf } from "./support/api";
import { connectedDevice, newDevice } from "./support/device";
import { diskMatches } from "./support/disk";
import { byName, chapter, chapters, extended, filesOf } from "./support/novels";
import { holdAt, passThrough } from "./support/relay";
import { newScene, suiteStack } from "./support/scene";

/** Ten seconds at 1 Mbit/s, which leaves the server the other half of the timeout. */
const SLOW_LINK_BYTES = 1_250_000;

// With no time at all, each round does as little as it would on the slowest storage.
const stack = suiteStack({ settings: { ROUND_MS: "0" } });
let instances: string[];
beforeAll(async () => void (instances = [stack.apiUrl, (await stack.addInstance()).url]));

/** Each of the phone's requests lands on a different instance from the last. */
async function balancedScene() {
    const scene = await newScene(stack);
    let turn = 0;
    scene.toServer.rule = (_request, forward) => forward({ target: instances[turn++ % 2] });
    return scene;
}

test.each([
    ["one chapter", () => [chapter(1, "All", 1_000_000)]],
    ["40 chapters", () => chapters(40, 25_000)],
])("a million words in %s travel both ways in requests that fit a slow link", async (_shape, novel) => {
    const { phone, folder, toServer } = await balancedScene();
    const files = filesOf(novel());
    const requests = await toServer.watch(async () => {
        await phone.upload(folder, files);
        expect(diskMatches(stack.storageDir, folder, files)).toBe(true);
        expect(diskMatches(stack.storageDir, folder, await phone.download(folder))).toBe(true);
    });
    const sizes = requests.map(({ body, answerBytes }) => body.length + answerBytes);
    expect(Math.max(...sizes)).toBeLessThan(SLOW_LINK_BYTES);
    const novelBytes = Buffer.byteLength(files.map(({ text }) => text).join(""));
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2.1 * novelBytes);
});

test("an interrupted long chapter goes on from the parts that arrived, and sends a spoiled one again", async () => {
    const { phone, folder, toServer, cloud, elsewhere } = await newScene(stack);
    const files = filesOf([chapter(1, "All", 300_000)]).slice(0, 1);
    let rounds = 0;
    toServer.rule = (_request, forward) => (++rounds === 4 ? "cut" : forward());
    await expect(phone.upload(folder, files)).rejects.toEqual(failure("serviceUnreachable"));
    const [[spoiledName, spoiled], ...arrived] = Object.entries(cloud());
    await elsewhere("PUT", spoiledName, "Spoiled.");

    const requests = await toServer.watch(() => phone.upload(folder, files));
    const sent = requests.flatMap(({ body }) => JSON.parse(String(body)).texts);
    expect(new Set(arrived.map(([, part]) => sent.includes(part)))).toEqual(new Set([false]));
    expect([sent.includes(spoiled), diskMatches(stack.storageDir, folder, files)]).toEqual([true, true]);
});

test("a reorder of 300 chapters with one title takes short rounds and sends no text", async () => {
    const { phone, folder, toServer, toStorage, cloud, earlier } = await balancedScene();
    const novel = chapters(300, 30).map((old) => ({ ...old, title: "Scene" }));
    await phone.upload(folder, filesOf(novel).slice(0, -1));

    const balance = toServer.rule;
    const storageRequests: number[] = [];
    toServer.rule = async (request, forward) => {
        let answer;
        storageRequests.push((await toStorage.watch(async () => (answer = await balance(request, forward)))).length);
        return answer;
    };
    const reordered = filesOf([...novel.slice(1), novel[0]]).slice(0, -1);
    const rounds = await toServer.watch(() => phone.upload(folder, reordered));

    expect([cloud(), earlier()]).toEqual([byName(reordered), []]);
    expect(rounds.flatMap(({ body }) => JSON.parse(String(body)).texts)).toEqual([]);
    expect(Math.max(...storageRequests)).toBeLessThan(20);
});

test("two phones backing up one folder at once both finish, and destroy nothing", async () => {
    const { phone, folder, login, toServer, cloud, earlier } = await balancedScene();
    const novel = chapters(20, 50);
    await phone.upload(folder, filesOf(novel));
    const other = await connectedDevice(toServer.url, login);
    await other.download(folder);

    const [mine, theirs] = [" Mine.", " Hers."].map((more) => filesOf(novel.map((old) => extended(old, more))));
    await Promise.all([phone.upload(folder, mine), other.upload(folder, theirs)]);

    expect([byName(mine), byName(theirs)]).toContainEqual(cloud());
    expect([...Object.values(cloud()), ...earlier()].sort()).toEqual(
        [...mine, ...theirs].map(({ text }) => text).sort()
    );
});

test("a killed instance holds a folder only until its lease runs out", async () => {
    const { phone, folder, toStorage, cloud } = await newScene(stack);
    const doomed = await stack.addInstance();
    const files = filesOf(chapters(2));
    const hold = holdAt(toStorage, "MOVE");
    const backup = newDevice(doomed.url, phone).upload(folder, files);
    await hold.reached;
    doomed.child.kill("SIGKILL");
    await expect(backup).rejects.toEqual(failure("serviceUnreachable"));
    toStorage.rule = passThrough;

    const meanwhile = await callApi(`${stack.apiUrl}/v1/backup/round`, phone.token(), roundOf(folder, "1.txt", "A"));
    expect(meanwhile).toMatchObject({ code: "busy", retryAfterSeconds: 1 });
    await stack.database.query("update leases set expires_at = expires_at - interval '25 seconds'");
    await phone.upload(folder, files);
    expect(cloud()).toEqual(byName(files));
});
