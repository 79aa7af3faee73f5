import { randomUUID } from "node:crypto";
import { nameKey } from "@inkpace/shared/names";
import { and, eq, isNull, lt, or } from "drizzle-orm";
import type { Connection } from "./connections";
import { secondsFromNow, type Database } from "./database";
import { leases } from "./schema";
import type { Secrets } from "./secrets";

/** Longer than the app's timeout, so that it lasts from one round to the next. */
const LEASE_SECONDS = 25;
const RENEW_EVERY_MS = 4000;
/** Well short of the lease, so that a write begun under it lands before anyone else has the folder. */
const TRUSTED_MS = 10_000;

export interface Lease {
    isHeld(): boolean;
    /** Frees the folder for anyone. */
    release(): Promise<void>;
    /** Frees the folder only for this device's next round, so that two backups don't keep undoing each other. */
    reserve(): Promise<void>;
}

/** One round at a time in a folder, across instances. A row, since a lock would tie up a pooled connection. */
export function createLeaseStore(database: Database, secrets: Secrets) {
    const freeFor = (connectionId: string) =>
        or(lt(leases.expiresAt, secondsFromNow(0)), and(eq(leases.connectionId, connectionId), isNull(leases.roundId)));

    return {
        /** Undefined while another backup has the folder. */
        async take({ id, login }: Connection, folderName: string): Promise<Lease | undefined> {
            // Without the address, since one storage can have several. A folder's name holds its project's id.
            const folderKey = secrets.blind(nameKey(login.username), nameKey(folderName));
            const claim = { connectionId: id, roundId: randomUUID(), expiresAt: secondsFromNow(LEASE_SECONDS) };
            let confirmedAt = performance.now();
            const { rowCount } = await database
                .insert(leases)
                .values({ folderKey, ...claim })
                .onConflictDoUpdate({
                    target: leases.folderKey,
                    set: claim,
                    setWhere: freeFor(id),
                });
            if (!rowCount) return undefined;

            const mine = and(eq(leases.folderKey, folderKey), eq(leases.roundId, claim.roundId));
            const renew = async () => {
                const askedAt = performance.now();
                const renewed = await database.update(leases).set(claim).where(mine);
                confirmedAt = renewed.rowCount ? askedAt : -Infinity;
            };
            // A renewal that fails shows in isHeld.
            const renewing = setInterval(() => renew().catch(() => {}), RENEW_EVERY_MS);

            return {
                isHeld: () => performance.now() - confirmedAt < TRUSTED_MS,
                async release() {
                    clearInterval(renewing);
                    await database.delete(leases).where(mine);
                },
                async reserve() {
                    clearInterval(renewing);
                    await database
                        .update(leases)
                        .set({ ...claim, roundId: null })
                        .where(mine);
                },
            };
        },

        /** Drops a device's reservations, and any lease that has run out. */
        async cancelReservations(connectionId: string): Promise<void> {
            await database.delete(leases).where(freeFor(connectionId));
        },
    };
}

export type LeaseStore = ReturnType<typeof createLeaseStore>;
