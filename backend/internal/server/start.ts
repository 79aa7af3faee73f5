import type { FastifyInstance } from "fastify";
import type { Config } from "../config/config";
import { migrateDatabase, openDatabase } from "../storage/database";
import { buildServer } from "./server";

/** Brings the database up to date, then listens. Closing the result closes everything. */
export async function startServer(config: Config): Promise<FastifyInstance> {
    const database = openDatabase(config.DATABASE_URL);
    const app = await buildServer(config, database);
    try {
        await migrateDatabase(database).catch((error: Error) => {
            const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
            throw new Error(`DATABASE_URL: PostgreSQL cannot be used (${message || code}).`);
        });
        await app.listen({ host: config.HOST, port: config.PORT });
        return app;
    } catch (error) {
        await app.close();
        throw error;
    }
}
