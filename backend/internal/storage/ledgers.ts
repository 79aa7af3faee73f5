import { MAX_FILES } from "@inkpace/shared/backupFiles";
import { and, eq } from "drizzle-orm";
import type { Database } from "./database";
import { ledgers } from "./schema";
import type { Secrets } from "./secrets";

/** A text that one device has held. What that device sends later descends from it. */
export interface Draft {
    hash: string;
    size: number;
    chapterId?: string;
}

/** What one connection knows of one folder. Losing it costs spare copies, never text. */
export interface Ledger {
    /** False while all of it comes from a restore. */
    backedUp: boolean;
    drafts: Draft[];
    /** The hash of each cloud file when it had this stamp, which spares reading it again. */
    seen: { name: string; stamp: string; hash: string }[];
}

/** Has room for an old and a new draft of every file, and drops the last beyond that. */
export function distinctDrafts(files: readonly Draft[]): Draft[] {
    const drafts = new Map(files.map(({ hash, size, chapterId }) => [hash + chapterId, { hash, size, chapterId }]));
    return [...drafts.values()].slice(0, 2 * MAX_FILES);
}

export function createLedgerStore(database: Database, secrets: Secrets) {
    return {
        async load(connectionId: string, folderName: string): Promise<Ledger | undefined> {
            const folderKey = secrets.blind(connectionId, folderName);
            const [row] = await database
                .select()
                .from(ledgers)
                .where(and(eq(ledgers.connectionId, connectionId), eq(ledgers.folderKey, folderKey)));
            return row && (secrets.unseal(row.sealedLedger, folderKey) as Ledger | undefined);
        },

        async save(connectionId: string, folderName: string, ledger: Ledger): Promise<void> {
            const folderKey = secrets.blind(connectionId, folderName);
            const sealedLedger = secrets.seal(ledger, folderKey);
            await database
                .insert(ledgers)
                .values({ connectionId, folderKey, sealedLedger })
                .onConflictDoUpdate({ target: [ledgers.connectionId, ledgers.folderKey], set: { sealedLedger } });
        },
    };
}

export type LedgerStore = ReturnType<typeof createLedgerStore>;
