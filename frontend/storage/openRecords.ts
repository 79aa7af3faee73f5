import { Refusal } from "@inkpace/shared/Refusal";
import { inTransaction, type Database, type Databases } from "./Database";
import type { FileStore } from "./FileStore";
import { MIGRATIONS } from "./migrations";
import { loadRecords, type NovelRecords } from "./novelRecords";
import { DATABASE_GENERATION } from "./paths";

// A full disk or a lock is no reason to give up on a database; only these are.
const DAMAGE = /malformed|not a database|corrupt|unsupported file format|no such (table|column)/i;

const databaseName = (generation: number) => `inkpace-${generation}.db`;

async function migrate(database: Database): Promise<void> {
    const [state] = await database.query<{ user_version: number }>("PRAGMA user_version");
    const version = state?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
        throw new Refusal(
            "Your novels were last opened by a newer Inkpace. Update the app to carry on; nothing has been changed."
        );
    }

    const [check] = await database.query<{ quick_check: string }>("PRAGMA quick_check(1)");
    if (check?.quick_check !== "ok") throw new Error(`The database is corrupt: ${check?.quick_check}`);

    for (const [offset, step] of MIGRATIONS.slice(version).entries()) {
        await inTransaction(database, () => database.run(`${step} PRAGMA user_version = ${version + offset + 1};`));
    }
    await database.run("PRAGMA foreign_keys = ON");
}

async function openGeneration(databases: Databases, generation: number): Promise<NovelRecords> {
    const database = await databases.open(databaseName(generation));
    try {
        await migrate(database);
        return await loadRecords(database);
    } catch (error) {
        await database.close();
        throw error;
    }
}

/** Opens the database. A damaged one is set aside under its own name, and an empty one with the next name takes over. */
export async function openRecords(databases: Databases, files: FileStore): Promise<NovelRecords> {
    const generation =
        Number((await files.info(DATABASE_GENERATION)) && (await files.readText(DATABASE_GENERATION))) || 1;
    try {
        return await openGeneration(databases, generation);
    } catch (error) {
        if (!DAMAGE.test(String(error))) throw error;
        // A browser has room for six database files in all, so only the latest damaged one is kept.
        await databases.remove(databaseName(generation - 1));
        await files.write(DATABASE_GENERATION, String(generation + 1));
        return openGeneration(databases, generation + 1);
    }
}
