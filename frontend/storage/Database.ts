/** One SQLite connection, in the shape that expo-sqlite gives it. */
export interface Database {
    execAsync(sql: string): Promise<void>;
    getAllAsync<Row>(sql: string, parameters: string[]): Promise<Row[]>;
    runAsync(sql: string, parameters: string[]): Promise<unknown>;
    closeAsync(): Promise<void>;
}

export interface Databases {
    open(name: string): Promise<Database>;
    /** Does nothing if there is no such database. */
    remove(name: string): Promise<void>;
}

export async function inTransaction(database: Database, work: () => Promise<void>): Promise<void> {
    await database.execAsync("BEGIN IMMEDIATE");
    try {
        await work();
        await database.execAsync("COMMIT");
    } catch (error) {
        // After some errors, a full disk among them, SQLite has rolled back already.
        await database.execAsync("ROLLBACK").catch(() => undefined);
        throw error;
    }
}
