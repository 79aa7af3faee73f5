import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { env } from "node:process";
import pg from "pg";

/** Where Debian and Homebrew put the socket. */
const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

const user = () => env.PGUSER || userInfo().username;

/** `DATABASE_URL`, or else the local server as psql reaches it. */
export function postgresUrl(): string {
    const { DATABASE_URL, PGHOST, PGPORT = "5432" } = env;
    const host = PGHOST || SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) || "localhost";
    return DATABASE_URL || `postgres:///postgres?${new URLSearchParams({ host, port: PGPORT, user: user() })}`;
}

export function urlOfDatabase(name: string): string {
    return postgresUrl().replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function runSql(text: string, url = postgresUrl()): Promise<pg.QueryResultRow[]> {
    const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
        throw new Error(
            `PostgreSQL is needed, but could not be used (${message || code}).\n` +
                `Start it and give yourself a role (on Debian: sudo -u postgres createuser --createdb ${user()}), ` +
                "or set DATABASE_URL to another server."
        );
    });
    try {
        return (await client.query(text)).rows;
    } finally {
        await client.end();
    }
}
