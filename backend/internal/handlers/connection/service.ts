import { accountLabelOf, type StorageLogin } from "@inkpace/shared/backupLogin";
import { APP_FOLDER } from "../../cloud/layout";
import { reword } from "../../problem";
import type { Dependencies } from "../../server/types";
import type { Connection } from "../../storage/connections";
import type { NewConnection } from "./types";

export function createConnectionService({ cloud, connections, leases }: Dependencies) {
    async function prepareStorage(typed: StorageLogin): Promise<StorageLogin> {
        const login = await cloud.locate(typed);
        // A login that cannot write is better found out now than at the first backup.
        await cloud.open(login).makeFolder([APP_FOLDER]);
        return login;
    }

    return {
        async connect(typed: StorageLogin): Promise<NewConnection> {
            const login = await prepareStorage(typed).catch(
                reword({ refused: "wrongPassword", timeout: "unreachable" })
            );
            return { token: await connections.add(login), accountLabel: accountLabelOf(login) };
        },

        async disconnect({ id }: Connection): Promise<void> {
            await connections.remove(id);
            await leases.cancelReservations(id);
        },
    };
}
