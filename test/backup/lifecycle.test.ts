import { expect, test, vi } from "vitest";
import { loadConfig } from "../../backend/internal/config/config";
import { startServer } from "../../backend/internal/server/start";
import { LOCAL_SETTINGS, startBackendProcess } from "../../dev/cloud/backendProcess";
import { runSql, urlOfDatabase } from "../../dev/cloud/localPostgres";
import { createTestDatabase } from "../support/postgres";
import { callApi } from "./support/api";
import { newDevice } from "./support/device";
import { byName, chapters, filesOf } from "./support/novels";
import { holdAt } from "./support/relay";
import { newScene, relayTo, suiteStack } from "./support/scene";

const stack = suiteStack();

test("it refuses to start without its settings, and names each", async () => {
    await expect(startBackendProcess({ DATABASE_URL: "", SECRET_KEY: "" })).rejects.toThrow(
        /code 1[^]*DATABASE_URL: Give PostgreSQL's address[^]*SECRET_KEY: Give 64 hex digits/
    );
});

test("it names a bad setting without showing its value", async () => {
    const error = await stack.addInstance({ SECRET_KEY: "marmalade", PORT: "70000" }).catch(String);
    expect(error).toMatch(/SECRET_KEY: [^]*PORT: /);
    expect(error).not.toContain("marmalade");
});

test("it refuses to start without its database", async () => {
    await expect(stack.addInstance({ DATABASE_URL: urlOfDatabase("inkpace_absent") })).rejects.toThrow(
        /code 1[^]*DATABASE_URL: PostgreSQL cannot be used.*inkpace_absent/
    );
});

test("the health check follows the database, and the server outlives losing it", async () => {
    const health = () => callApi(`${stack.apiUrl}/health`);
    expect(await health()).toEqual({ httpStatus: 200, status: "ok" });
    const [{ name }] = await stack.database.query("select current_database() as name");
    await runSql(`alter database ${name} allow_connections false`);
    await runSql(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = user`);
    await expect.poll(health, { timeout: 30_000 }).toMatchObject({ httpStatus: 500 });
    await runSql(`alter database ${name} allow_connections true`);
    await expect.poll(health, { timeout: 30_000 }).toMatchObject({ httpStatus: 200 });
});

test("instances that start together migrate an empty database once", async () => {
    const { url, query, drop } = await createTestDatabase();
    stack.own({ stop: drop });
    const config = loadConfig({ ...LOCAL_SETTINGS, DATABASE_URL: url, LOG_LEVEL: "silent" });
    const servers = await Promise.all(Array.from({ length: 5 }, () => startServer(config)));
    await Promise.all(servers.map((server) => server.close()));
    const applied = "select hash from drizzle.__drizzle_migrations order by id";
    expect(await query(applied)).toEqual(await stack.database.query(applied));
});

test.each(["waits", "has hung up"])(
    "on SIGTERM it finishes a round whose caller %s, and exits with 0",
    async (caller) => {
        const { phone, folder, toStorage, cloud } = await newScene(stack);
        const backend = await stack.addInstance();
        let lastAnswer;
        const toServer = await relayTo(backend.url, async (_request, forward) => (lastAnswer = await forward()));
        const files = filesOf(chapters(2));
        const hold = holdAt(toStorage, "PUT");
        const backup = newDevice(toServer.url, phone)
            .upload(folder, files)
            .then(
                () => true,
                () => false
            );
        await hold.reached;

        if (caller === "has hung up") await toServer.stop();
        const exitCode = backend.stop();
        await vi.waitUntil(
            () =>
                fetch(`${backend.url}/health`).then(
                    ({ ok }) => !ok,
                    () => true
                ),
            30_000
        );
        hold.release();

        expect([await exitCode, await backup]).toEqual([0, caller === "waits"]);
        expect(lastAnswer.headers.connection).toBe(caller === "waits" ? "close" : "keep-alive");
        expect(cloud()).toEqual(byName(files));
        expect(await stack.database.query("select from leases")).toEqual([]);
    }
);
