import { folderNameSchema } from "@inkpace/shared/backupFiles";
import { compareNaturally } from "@inkpace/shared/names";
import { APP_FOLDER, isNovelFile } from "../../cloud/layout";
import { Problem, reword, tolerate } from "../../problem";
import type { Dependencies } from "../../server/types";
import type { Connection } from "../../storage/connections";
import { distinctDrafts, type Draft, type Ledger } from "../../storage/ledgers";
import { sha256 } from "../../storage/secrets";
import type { Contents, Pieces, Receipt } from "./types";

/** Restored chapters may get new ids, so their drafts have none. */
function afterRestore(ledger: Ledger | undefined, texts: Draft[]): Ledger {
    if (!ledger?.backedUp) return { backedUp: false, drafts: texts, seen: [] };
    // A device that backs up here may still have its own copy, which does not descend from anyone else's text.
    const own = new Set(ledger.drafts.map(({ hash }) => hash));
    return { ...ledger, drafts: distinctDrafts([...ledger.drafts, ...texts.filter(({ hash }) => own.has(hash))]) };
}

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
            const ledger = await ledgers.load(connection.id, folderName);
            await ledgers.save(connection.id, folderName, afterRestore(ledger, texts));
        },
    };
}
