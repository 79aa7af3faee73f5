import type { Novel, Project } from "@inkpace/shared/model";
import pLimit from "p-limit";
import { inTransaction, type Database } from "./Database";

type Part = Exclude<keyof Novel, "project">;
type Columns<Row> = Record<Exclude<keyof Row, "projectId">, "plain" | "flag" | "list">;
type Table<Row> = { key: keyof Row; orderBy: keyof Row; columns: Columns<Row> };

const PROJECT_COLUMNS: Columns<Project> = {
    id: "plain",
    title: "plain",
    targetWords: "plain",
    startDate: "plain",
    deadline: "plain",
    restDays: "list",
    remindersOn: "flag",
    reminderTime: "plain",
    createdAt: "plain",
    updatedAt: "plain",
    folderName: "plain",
    lastChapterId: "plain",
    nextNote: "plain",
    replannedOn: "plain",
    manifestHash: "plain",
};

const TABLES: { [Name in Part]: Table<Novel[Name][number]> } = {
    chapters: {
        key: "id",
        orderBy: "position",
        columns: {
            id: "plain",
            title: "plain",
            position: "plain",
            filePath: "plain",
            wordCount: "plain",
            updatedAt: "plain",
            textHash: "plain",
            fileStamp: "plain",
            caret: "plain",
        },
    },
    tallies: {
        key: "date",
        orderBy: "date",
        columns: { date: "plain", wordsAtStartOfDay: "plain", wordsAtEndOfDay: "plain", wordsAdded: "plain" },
    },
    milestones: {
        key: "kind",
        orderBy: "reachedAt",
        columns: { kind: "plain", reachedAt: "plain", shared: "flag", seen: "flag" },
    },
    sprints: { key: "endedAt", orderBy: "endedAt", columns: { endedAt: "plain", minutes: "plain", words: "plain" } },
    friends: {
        key: "id",
        orderBy: "id",
        columns: {
            id: "plain",
            name: "plain",
            sentAt: "plain",
            targetWords: "plain",
            startDate: "plain",
            deadline: "plain",
            totals: "list",
        },
    },
};
const PARTS = Object.keys(TABLES) as Part[];

// Rows travel as JSON, so that any number of them is one trip to SQLite's thread.
function asJson(columns: Record<string, "plain" | "flag" | "list">): string {
    const pairs = Object.entries(columns).map(([name, kind]) => {
        const value = { plain: name, list: `json(${name})`, flag: `json(iif(${name}, 'true', 'false'))` }[kind];
        return `'${name}', ${value}`;
    });
    return `json_object(${pairs.join(", ")})`;
}

function selectPart(part: Part): string {
    const { columns, orderBy } = TABLES[part];
    const row = asJson(part === "chapters" ? { ...columns, projectId: "plain" } : columns);
    return `'${part}', json((SELECT json_group_array(${row} ORDER BY ${orderBy}) FROM ${part} WHERE projectId = projects.id))`;
}

const SELECT_NOVELS = `SELECT json_object('project', ${asJson(PROJECT_COLUMNS)}, ${PARTS.map(selectPart).join(", ")}) AS novel FROM projects`;

const upsert = (table: string, names: string[]) => `
    INSERT INTO ${table} (${names.join(", ")})
    SELECT ${names.map((name) => `value ->> '${name}'`).join(", ")} FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(", ")}`;

export type NovelRecords = Awaited<ReturnType<typeof loadRecords>>;

export async function loadRecords(database: Database) {
    const rows = await database.query<{ novel: string }>(SELECT_NOVELS);
    const novels = rows.map((row) => JSON.parse(row.novel) as Novel);
    const stored = new Map(novels.map((novel) => [novel.project.id, novel]));
    const oneAtATime = pLimit(1);

    async function savePart<Name extends Part>(part: Name, novel: Novel) {
        const { key, columns } = TABLES[part];
        const projectId = novel.project.id;
        const before = new Set<Novel[Name][number]>(stored.get(projectId)?.[part]);
        const after: readonly Novel[Name][number][] = novel[part];
        const keys = new Set(after.map((row) => row[key]));

        const gone = [...before].map((row) => row[key]).filter((one) => !keys.has(one));
        const remove = `DELETE FROM ${part} WHERE projectId = ? AND ${String(key)} IN (SELECT value FROM json_each(?))`;
        if (gone.length > 0) await database.query(remove, [projectId, JSON.stringify(gone)]);

        const changed = after.filter((row) => !before.has(row)).map((row) => ({ ...row, projectId }));
        if (changed.length > 0)
            await database.query(upsert(part, ["projectId", ...Object.keys(columns)]), [JSON.stringify(changed)]);
    }

    return {
        novels,
        /** Writes the rows that differ from those stored, in one transaction. */
        save: (novel: Novel) =>
            oneAtATime(async () => {
                await inTransaction(database, async () => {
                    await database.query(upsert("projects", Object.keys(PROJECT_COLUMNS)), [
                        JSON.stringify([novel.project]),
                    ]);
                    for (const part of PARTS) await savePart(part, novel);
                });
                stored.set(novel.project.id, novel);
            }),
        remove: (projectId: string) =>
            oneAtATime(async () => {
                await database.query("DELETE FROM projects WHERE id = ?", [projectId]);
                stored.delete(projectId);
            }),
    };
}
