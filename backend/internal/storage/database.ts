import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

const CONNECT_TIMEOUT_MS = 10_000;
const MIGRATIONS = fileURLToPath(new URL("migrations", import.meta.url));

/** Connects on first use. */
export function openDatabase(connectionString: string) {
    return drizzle(new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS }));
}

export type Database = ReturnType<typeof openDatabase>;

/** Drizzle's migrator takes no lock, so instances that start together take turns here. */
export async function migrateDatabase(database: Database): Promise<void> {
    const client = await database.$client.connect();
    try {
        await client.query("select pg_advisory_lock(hashtext('inkpace migrations'))");
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
    } finally {
        // Closing the connection frees the lock.
        client.release(true);
    }
}

/** By the database's clock, the only one that all instances share. */
export const secondsFromNow = (seconds: number) => sql`now() + make_interval(secs => ${seconds})`;
