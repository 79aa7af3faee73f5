import { expect, test } from "vitest";
import { failure } from "@/api/failures";
import { callApi, roundOf } from "./support/api";
import { connectedDevice, newDevice } from "./support/device";
import { filesOf } from "./support/novels";
import { passThrough } from "./support/relay";
import { relayTo, suiteStack } from "./support/scene";

const stack = suiteStack();

test("no text, title, login or token reaches the database or the log, even when things go wrong", async () => {
    const backend = await stack.addInstance({ LOG_LEVEL: "debug" });
    const toStorage = await relayTo(stack.login.address);
    const phone = await connectedDevice(backend.url, { ...stack.login, address: toStorage.url });
    const backUp = () =>
        phone.upload("marmalade-1", filesOf([{ id: "1", title: "Marmalade", text: "Marmalade days." }]));
    await backUp();
    await phone.download("marmalade-1");

    toStorage.rule = () => "cut";
    await expect(backUp()).rejects.toEqual(failure("unreachable"));
    toStorage.rule = () => ({ status: 207, body: "<marmalade" });
    await expect(backUp()).rejects.toEqual(failure("storageFailed"));
    toStorage.rule = passThrough;
    const round = roundOf("marmalade-2", "01 - Marmalade.txt", "Marmalade days.");
    for (const body of ['{"texts": Marmalade', { marmalade: "Marmalade" }, { ...round, texts: [] }]) {
        await callApi(`${backend.url}/v1/backup/round?marmalade`, phone.token(), body);
    }
    await callApi(`${backend.url}/marmalade`);
    await stack.database.query("alter table ledgers rename to broken");
    await expect(backUp()).rejects.toEqual(failure("serviceFailed"));
    await stack.database.query("alter table broken rename to ledgers");
    await backend.stop();

    const tables = await stack.database.query("select tablename from pg_tables where schemaname = 'public'");
    const rows = await Promise.all(tables.map(({ tablename }) => stack.database.query(`select * from ${tablename}`)));
    expect(rows.map(({ length }) => length > 0)).toEqual([true, true, true]);
    const values = rows.flat().flatMap(Object.values).map(String);
    const stored = [...values, ...values.map((value) => Buffer.from(value, "base64").toString())].join("\n");

    expect(backend.output()).toMatch(/"message":"42P01".*Request failed/);
    const { username, password } = stack.login;
    const secrets = ["marmalade", username, password, btoa(`${username}:${password}`), phone.token(), toStorage.url];
    for (const secret of [...secrets, round.files[0].hash]) {
        expect(`${stored}\n${backend.output()}`.toLowerCase()).not.toContain(secret.toLowerCase());
    }
});

test("the phone keeps only a random token", async () => {
    const phone = await connectedDevice(stack.apiUrl, stack.login);
    await phone.upload("novel", filesOf([]));
    expect([...phone.keyValue.items.values()]).toEqual([expect.stringMatching(/^[\w-]{43}$/)]);
});

test("without the key, a stored login is useless", async () => {
    const phone = await connectedDevice(stack.apiUrl, stack.login);
    const { url } = await stack.addInstance({ SECRET_KEY: "1".repeat(64) });
    await expect(newDevice(url, phone).list()).rejects.toEqual(failure("refused"));
});

test("a stored login is useless in another connection's row", async () => {
    await connectedDevice(stack.apiUrl, stack.login);
    const phone = await connectedDevice(stack.apiUrl, stack.login);
    await stack.database.query(
        "update connections set sealed_login = (select sealed_login from connections order by last_used_at limit 1)"
    );
    await expect(phone.list()).rejects.toEqual(failure("refused"));
});
