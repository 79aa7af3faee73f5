import { folderNameSchema } from "@inkpace/shared/backupFiles";
import { compareNaturally } from "@inkpace/shared/names";
import { APP_FOLDER, isNovelFile } from "../../cloud/layout";
import { Problem, reword, tolerate } from "../../problem";
import type { Dependencies } from "../../server/types";
import type { Connection } from "../../storage/connections";
import { sha256 } from "../../storage/secrets";
import type { Contents, Pieces, Receipt } from "./types";

export function createRestoreService({ cloud, ledgers }: Dependencies) {
    async function contents({ login }: Connection, folderName: string): Promise<Contents> {
        const entries = (await cloud.open(login).list([APP_FOLDER, folderName])).filter(isNovelFile);
        const stamps = entries.map(({ name, stamp }) => `${name}/${stamp}`);
        return {
            files: entries.map(({ name, size }) => ({ name, size })).sort((a, b) => compareNaturally(a.name, b.name)),
            version: sha256(stamps.sort().join("\n")),
        };
    }

    return {
        contents,

        async folderNames({ login }: Connection): Promise<string[]> {
            const entries = (await cloud.open(login).list([APP_FOLDER]).catch(tolerate("notFound"))) ?? [];
            const folders = entries.filter(
                ({ name, isFolder }) => isFolder && folderNameSchema.safeParse(name).success
            );
            return folders.map(({ name }) => name).sort();
        },

        async read({ login }: Connection, { folderName, pieces }: Pieces): Promise<Buffer> {
            const drive = cloud.open(login);
            const reads = pieces.map(async ({ name, offset, size, isLast }) => {
                const bytes = await drive.read([APP_FOLDER, folderName, name], offset, isLast ? size + 1 : size);
                if (bytes.length !== size) throw new Problem("changed");
                return bytes;
            });
            return Buffer.concat(await Promise.all(reads).catch(reword({ notFound: "changed" })));
        },

        /** Lets a new device carry on from the restored texts as if it had written them. */
        async acceptReceipt(connection: Connection, { folderName, version, texts }: Receipt): Promise<void> {
            if ((await contents(connection, folderName)).version !== version) throw new Problem("changed");
            // A device that backs up here has its own copy of the novel, which need not descend from these.
            if ((await ledgers.load(connection.id, folderName))?.backedUp) return;
            await ledgers.save(connection.id, folderName, { backedUp: false, drafts: texts, seen: [] });
        },
    };
}
