/** One SQLite connection. */
export interface Database {
    /** Takes any number of statements. */
    run(sql: string): Promise<void>;
    query<Row>(sql: string, parameters?: string[]): Promise<Row[]>;

    close(): Promise<void>;
}

export interface Databases {
    open(name: string): Promise<Database>;
    /** Does nothing if there is no such database. */
    remove(name: string): Promise<void>;
}

export async function inTransaction(database: Database, work: () => Promise<void>): Promise<void> {
    await database.run("BEGIN IMMEDIATE");
    try {
        await work();
        await database.run("COMMIT");
    } catch (error) {
        // After some errors, a full disk among them, SQLite has rolled back already.
        await database.run("ROLLBACK").catch(() => undefined);
        throw error;
    }
}
