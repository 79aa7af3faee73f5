import { randomBytes } from "node:crypto";
import { runSql, urlOfDatabase } from "../../dev/cloud/localPostgres";

/** Throws a message that names what is missing. */
export async function checkPostgres(): Promise<void> {
    const [role] = await runSql("select rolname, rolcreatedb or rolsuper as able from pg_roles where rolname = user");
    if (!role?.able) {
        throw new Error(
            `Tests make their own PostgreSQL database, which the role "${role?.rolname}" may not do.\n` +
                `Run ALTER ROLE "${role?.rolname}" CREATEDB as a superuser, or set DATABASE_URL to another role.`
        );
    }
}

export async function createTestDatabase() {
    await checkPostgres();
    const name = `inkpace_test_${randomBytes(8).toString("hex")}`;
    await runSql(`create database ${name}`);
    const url = urlOfDatabase(name);
    return {
        url,
        query: (text: string) => runSql(text, url),
        drop: () => runSql(`drop database if exists ${name}`),
    };
}
