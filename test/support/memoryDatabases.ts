import initSqlJs from "sql.js";

export const engine = initSqlJs();

/** Real SQLite, with its files in `stored`. `step` is called before each statement that changes anything. */
export function memoryDatabases(stored = new Map(), step = (_kind) => {}) {
    const connections = new Map();
    const changed = new Set();

    function close(name) {
        // Exporting rolls back an open transaction, as SQLite does after a kill.
        if (changed.delete(name)) stored.set(name, connections.get(name).export());
        connections.get(name).close();
        connections.delete(name);
    }

    return {
        closeAll: () => [...connections.keys()].forEach(close),
        remove: async (name) => void stored.delete(name),

        async open(name) {
            const database = new (await engine).Database(stored.get(name)?.slice());
            connections.set(name, database);
            async function query(sql, parameters?) {
                if (!/^(SELECT|PRAGMA|ROLLBACK)/.test(sql)) {
                    step("write");
                    changed.add(name);
                }
                const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
                return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
            }
            return { run: query, query, close: async () => close(name) };
        },
    };
}
