import { fork } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const BACKEND = fileURLToPath(new URL("../../backend", import.meta.url));
const startCommand: string[] = JSON.parse(readFileSync(`${BACKEND}/package.json`, "utf8")).scripts.start.split(" ");

/** Settings for a backend whose storage is on this computer. The key guards only test logins. */
export const LOCAL_SETTINGS = {
    SECRET_KEY: "0".repeat(64),
    ALLOWED_STORAGE_HOSTS: "127.0.0.1",
    HOST: "127.0.0.1",
    PORT: "0",
};

/** Runs the real backend as `npm run server` does. If it cannot start, the error holds what it printed. */
export async function startBackendProcess(settings: Record<string, string | undefined>) {
    const child = fork("cmd/server.ts", {
        cwd: BACKEND,
        execArgv: startCommand.slice(1, -1),
        env: { ...process.env, NODE_OPTIONS: "", ...LOCAL_SETTINGS, ...settings },
        silent: true,
    });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) stream?.on("data", (chunk) => (output += chunk));

    const terminate = () => child.kill();
    process.once("exit", terminate);
    const exitCode = once(child, "close").then(([code]) => {
        process.off("exit", terminate);
        return code as number | null;
    });

    const ready = await Promise.race([once(child, "message"), exitCode]);
    if (!Array.isArray(ready)) throw new Error(`The backend exited with code ${ready}.\n${output}`);
    return {
        child,
        exitCode,
        url: (ready[0] as { url: string }).url,
        output: () => output,
        stop() {
            // A second signal would cut the shutdown short.
            if (!child.killed) terminate();
            return exitCode;
        },
    };
}
