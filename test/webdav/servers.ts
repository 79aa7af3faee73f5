import { execFileSync, spawn } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { TEST_ACCOUNT } from "../../dev/cloud/localWebDav";
import { serveLocally } from "../../dev/cloud/serveLocally";
import type { StartStorage } from "../support/cloudStack";

const { username, password } = TEST_ACCOUNT;

async function freeHost(): Promise<string> {
    const { url, stop } = await serveLocally(() => {});
    await stop();
    return new URL(url).host;
}

async function runServer(host: string, program: string, args: string[]) {
    const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
    // In a group of its own, because Apache signals its whole group when it stops.
    const child = spawn(program, args, { env, detached: true, stdio: ["ignore", "ignore", "pipe"] });
    await once(child, "spawn").catch(() => {
        throw new Error(`${program} is needed, but is not on PATH.`);
    });
    let complaints = "";
    child.stderr.on("data", (chunk) => (complaints += chunk));
    const exited = once(child, "exit");
    const stop = () => {
        process.off("exit", stop);
        child.kill();
        return exited;
    };
    process.once("exit", stop);

    const url = `http://${host}`;
    while (!(await fetch(url, { method: "HEAD" }).catch(() => null))) {
        if (child.exitCode !== null) throw new Error(`${program} did not start.\n${complaints}`);
        await sleep(50);
    }
    return { url, stop };
}

export const startRclone: StartStorage = async (directory) => {
    const host = await freeHost();
    const options = ["--addr", host, "--user", username, "--pass", password, "--config", "/dev/null"];
    return runServer(host, "rclone", ["serve", "webdav", directory, ...options]);
};

const APACHE = process.env.APACHE ?? "apache2";
const APACHE_MODULES_DIR = process.env.APACHE_MODULES_DIR ?? "/usr/lib/apache2/modules";
const APACHE_MODULES = "mpm_event authn_core authn_file authz_core authz_user auth_basic dav dav_fs".split(" ");

export const startApache: StartStorage = async (directory) => {
    if (!existsSync(APACHE_MODULES_DIR)) {
        throw new Error("Apache is needed. Where it is not Debian's, set APACHE and APACHE_MODULES_DIR.");
    }
    const host = await freeHost();
    const home = await mkdtemp(join(tmpdir(), "inkpace-apache-"));
    const asRoot = process.getuid?.() === 0;
    await writeFile(join(home, "users"), `${username}:{SHA}${createHash("sha1").update(password).digest("base64")}\n`);
    await writeFile(
        join(home, "httpd.conf"),
        `${APACHE_MODULES.map((name) => `LoadModule ${name}_module "${APACHE_MODULES_DIR}/mod_${name}.so"`).join("\n")}
        ${asRoot ? "User www-data\nGroup www-data" : ""}
        ServerName 127.0.0.1
        Listen ${host}
        PidFile httpd.pid
        ErrorLog error.log
        DavLockDB locks
        DocumentRoot "${directory}"
        <Directory "${directory}">
            Dav On
            AuthType Basic
            AuthName storage
            AuthUserFile users
            Require valid-user
        </Directory>\n`
    );
    if (asRoot) execFileSync("chown", ["-R", "www-data", home, directory]);
    const { url, stop } = await runServer(host, APACHE, ["-d", home, "-f", "httpd.conf", "-DFOREGROUND"]);
    return { url, stop: () => stop().then(() => rm(home, { recursive: true })) };
};
