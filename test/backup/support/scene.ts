import { afterAll, beforeAll, onTestFinished } from "vitest";
import { startCloudStack, type CloudStack, type CloudStackOptions } from "../../support/cloudStack";
import { connectedDevice } from "./device";
import { earlierOnDisk, filesOnDisk } from "./disk";
import { newFolderName } from "./novels";
import { startRelay, type Rule } from "./relay";

/** One stack for the surrounding suite, filled in before its first test. */
export function suiteStack(options?: CloudStackOptions): CloudStack {
    const stack = {} as CloudStack;
    beforeAll(async () => void Object.assign(stack, await startCloudStack(options)));
    afterAll(() => stack.stop?.());
    return stack;
}

export async function relayTo(target: string, rule?: Rule) {
    const relay = await startRelay(target, rule);
    onTestFinished(async () => void (await relay.stop()));
    return relay;
}

/** A connected phone with a folder of its own, and a relay on each side of the backend. */
export async function newScene(stack: CloudStack) {
    const toServer = await relayTo(stack.apiUrl);
    const toStorage = await relayTo(stack.login.address);
    const login = { ...stack.login, address: toStorage.url };
    const folder = newFolderName();

    /** What the writer's computer would do to the folder. */
    async function elsewhere(method: string, name: string, body?: string | Buffer) {
        const response = await fetch(`${stack.login.address}/Inkpace/${folder}/${encodeURIComponent(name)}`, {
            method,
            body,
            headers: { authorization: `Basic ${btoa(`${login.username}:${login.password}`)}`, connection: "close" },
        });
        if (!response.ok) throw new Error(`${method} ${name}: ${response.status}`);
    }

    return {
        toServer,
        toStorage,
        login,
        folder,
        elsewhere,
        phone: await connectedDevice(toServer.url, login),
        cloud: (folderName = folder) => filesOnDisk(stack.storageDir, folderName),
        earlier: (folderName = folder) => Object.values(earlierOnDisk(stack.storageDir, folderName)).sort(),
    };
}
