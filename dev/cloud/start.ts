import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { LOCAL_SETTINGS, startBackendProcess } from "./backendProcess";
import { runSql, urlOfDatabase } from "./localPostgres";
import { startLocalWebDav, TEST_ACCOUNT } from "./localWebDav";
import { stopTree } from "./stopTree";

// Fixed, so that the app is still connected at the next start.
const API_PORT = "8787";
const WEBDAV_PORT = 8788;
const DATABASE = "inkpace_dev";
const STORAGE = fileURLToPath(new URL("storage", import.meta.url));

async function localDatabase(): Promise<string> {
    const found = await runSql(`select from pg_database where datname = '${DATABASE}'`);
    if (found.length === 0) await runSql(`create database ${DATABASE}`);
    return urlOfDatabase(DATABASE);
}

async function runStack(): Promise<number> {
    const DATABASE_URL = process.env.DATABASE_URL || (await localDatabase());
    const storage = await startLocalWebDav(STORAGE, WEBDAV_PORT);
    const backend = await startBackendProcess({
        ...LOCAL_SETTINGS,
        PORT: API_PORT,
        LOG_LEVEL: "warn",
        ...process.env,
        DATABASE_URL,
    });
    backend.child.stdout?.pipe(process.stdout);
    backend.child.stderr?.pipe(process.stderr);

    console.log(`
The backend is at ${backend.url}. In Backup & Export, connect with:

    Address       ${storage.url}
    User name     ${TEST_ACCOUNT.username}
    App password  ${TEST_ACCOUNT.password}

Cloud files appear in ${STORAGE}
`);

    const app = spawn("npm", ["run", "start", "-w", "dev", "--", ...process.argv.slice(2)], {
        cwd: new URL("../..", import.meta.url),
        env: { ...process.env, EXPO_PUBLIC_API_URL: backend.url },
        stdio: "inherit",
    });
    const exitCode = await Promise.race([
        ...["SIGINT", "SIGTERM", "SIGHUP"].map((signal) => new Promise((stop) => process.on(signal, () => stop(0)))),
        once(app, "exit").then(([code]) => code),
        backend.exitCode,
    ]);
    if (app.pid && app.exitCode === null && app.signalCode === null) stopTree(app.pid);
    await backend.stop();
    await storage.stop();
    return Number(exitCode);
}

try {
    process.exit(await runStack());
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
}
