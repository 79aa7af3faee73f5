import { randomBytes } from "node:crypto";
import { loadConfig } from "../config/config";
import { openDatabase } from "../storage/database";
import { buildServer } from "./server";

/** The OpenAPI document, from a server that never listens or reaches its database. */
export async function describeApi(): Promise<string> {
    const SECRET_KEY = randomBytes(32).toString("hex");
    const config = loadConfig({ DATABASE_URL: "postgres://", SECRET_KEY, LOG_LEVEL: "silent" });
    const app = await buildServer(config, openDatabase(config.DATABASE_URL));
    await app.ready();
    const document = app.swagger();
    await app.close();
    return `${JSON.stringify(document, null, 2)}\n`;
}
