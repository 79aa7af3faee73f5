import type { CloudStack } from "../support/cloudStack";
import { backupContract } from "./contract";
import { newDevice } from "./support/device";
import { passThrough } from "./support/relay";
import { relayTo } from "./support/scene";

/** The contract, through the real client, backend, database and storage. */
export function realContract(stack: CloudStack) {
    backupContract(async () => {
        const toServer = await relayTo(stack.apiUrl);
        const toStorage = await relayTo(stack.login.address);
        const website = await relayTo(stack.login.address, () => ({ status: 200, body: "<html>Sign in</html>" }));
        const broken = await relayTo(stack.login.address, () => "cut");
        const service = newDevice(toServer.url);
        return {
            service,
            login: { ...stack.login, address: toStorage.url },
            addresses: {
                unreachable: broken.url,
                notWebDav: website.url,
                badAddress: toStorage.url.replace("127.0.0.1", "localhost"),
            },
            suffer(trouble) {
                if (trouble !== "slow") {
                    toStorage.rule = () => ({ status: trouble === "refused" ? 401 : 500 });
                    return service;
                }
                toServer.rule = () => new Promise(() => {});
                return newDevice(toServer.url, { keyValue: service.keyValue, timeoutMs: 50 });
            },
            recover() {
                toServer.rule = toStorage.rule = passThrough;
            },
        };
    });
}
