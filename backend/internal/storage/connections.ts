import { randomBytes, randomUUID } from "node:crypto";
import type { StorageLogin } from "@inkpace/shared/backupLogin";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { secondsFromNow, type Database } from "./database";
import { connections } from "./schema";
import { sha256, type Secrets } from "./secrets";

const DAY_SECONDS = 24 * 60 * 60;
// A lost phone never disconnects, and its login should not be kept for ever.
const oldestUse = secondsFromNow(-365 * DAY_SECONDS);

export interface Connection {
    id: string;
    login: StorageLogin;
    /** How much longer the storage has asked to be left alone. */
    pausedSeconds: number;
}

export function createConnectionStore(database: Database, secrets: Secrets) {
    const withId = (id: string) => eq(connections.id, id);

    return {
        /** Returns the device token, which cannot be read back. */
        async add(login: StorageLogin): Promise<string> {
            const id = randomUUID();
            const token = randomBytes(32).toString("base64url");
            await database.delete(connections).where(lt(connections.lastUsedAt, oldestUse));
            await database
                .insert(connections)
                .values({ id, tokenHash: sha256(token), sealedLogin: secrets.seal(login, id) });
            return token;
        },

        async find(token: string): Promise<Connection | undefined> {
            const [row] = await database
                .select({
                    id: connections.id,
                    sealedLogin: connections.sealedLogin,
                    usedToday: gt(connections.lastUsedAt, secondsFromNow(-DAY_SECONDS)).mapWith(Boolean),
                    pausedSeconds:
                        sql`greatest(0, ceil(extract(epoch from ${connections.pausedUntil} - now())))`.mapWith(Number),
                })
                .from(connections)
                .where(and(eq(connections.tokenHash, sha256(token)), gt(connections.lastUsedAt, oldestUse)));
            const login = row && (secrets.unseal(row.sealedLogin, row.id) as StorageLogin | undefined);
            if (!row || !login) return undefined;
            if (!row.usedToday) {
                await database
                    .update(connections)
                    .set({ lastUsedAt: secondsFromNow(0) })
                    .where(withId(row.id));
            }
            return { id: row.id, login, pausedSeconds: row.pausedSeconds };
        },

        async pause(id: string, seconds: number): Promise<void> {
            await database
                .update(connections)
                .set({ pausedUntil: secondsFromNow(seconds) })
                .where(withId(id));
        },

        async remove(id: string): Promise<void> {
            await database.delete(connections).where(withId(id));
        },
    };
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>;
