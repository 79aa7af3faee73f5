import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { Databases } from "@/storage/Database";
import { databaseFolder } from "./files";

export const databases: Databases = {
    async open(name) {
        const database = await openDatabaseAsync(name, {}, databaseFolder());
        return {
            run: (sql) => database.execAsync(sql),
            close: () => database.closeAsync(),
            async query<Row>(sql: string, parameters: string[] = []) {
                const statement = await database.prepareAsync(sql);
                try {
                    return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
                } finally {
                    // After a failure this fails too, and in a browser its error would hide the cause.
                    await statement.finalizeAsync().catch(() => undefined);
                }
            },
        };
    },
    // A phone throws when there is no such database.
    remove: (name) => deleteDatabaseAsync(name, databaseFolder()).catch(() => undefined),
};
