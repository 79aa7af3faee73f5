import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { Databases } from "@/storage/Database";
import { databaseFolder } from "./files";

export const databases: Databases = {
    open: (name) => openDatabaseAsync(name, {}, databaseFolder()),
    // A phone throws when there is no such database.
    remove: (name) => deleteDatabaseAsync(name, databaseFolder()).catch(() => undefined),
};
