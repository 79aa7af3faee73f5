import { folderProblem } from "@inkpace/shared/backupFiles";
import { Problem } from "../../problem";
import type { Dependencies } from "../../server/types";
import type { Connection } from "../../storage/connections";
import type { Lease } from "../../storage/leases";
import { distinctDrafts } from "../../storage/ledgers";
import { openFolder } from "./folder";
import { createPace, type Pace } from "./pace";
import { workOnFolder } from "./round";
import { partsOf, type Outcome, type Round } from "./types";

export function createBackupService({ cloud, ledgers, leases }: Dependencies) {
    /** Text that this device has never sent can be asked for without a trip to the storage. */
    async function askForNewText({ id }: Connection, { folderName, files }: Round): Promise<Outcome | undefined> {
        const ledger = await ledgers.load(id, folderName);
        const known = new Set(ledger?.drafts.map(({ hash }) => hash));
        const fresh = files.filter(({ hash }) => !known.has(hash));
        if (!ledger || fresh.length === 0) return undefined;
        return { stepsLeft: fresh.length, missing: [...new Set(fresh.flatMap(partsOf))] };
    }

    async function workUnderLease({ id, login }: Connection, round: Round, lease: Lease, pace: Pace): Promise<Outcome> {
        const ledger = await ledgers.load(id, round.folderName);
        const folder = await openFolder(cloud.open(login), round.folderName, ledger?.seen ?? [], lease);
        // Until a backup finishes, the folder may hold the old draft of any chapter or the new one.
        let drafts = distinctDrafts([...round.files, ...(ledger?.drafts ?? [])]);
        try {
            const outcome = await workOnFolder(folder, round, drafts, pace);
            if (outcome.stepsLeft === 0) drafts = distinctDrafts(round.files);
            return outcome;
        } finally {
            await ledgers.save(id, round.folderName, { backedUp: true, drafts, seen: folder.seen() });
        }
    }

    return {
        async runRound(connection: Connection, round: Round, timeLeftMs: number): Promise<Outcome> {
            const problem = folderProblem(round.folderName, round.files);
            if (problem) throw new Problem(problem);
            const pace = createPace(timeLeftMs);
            const request = round.texts.length === 0 && (await askForNewText(connection, round));
            if (request) return request;

            const lease = await leases.take(connection, round.folderName);
            if (!lease) throw new Problem("busy", { retryAfterSeconds: 1 });
            let outcome: Outcome | undefined;
            try {
                outcome = await workUnderLease(connection, round, lease, pace);
                return outcome;
            } finally {
                await (outcome?.stepsLeft ? lease.reserve() : lease.release());
            }
        },
    };
}
