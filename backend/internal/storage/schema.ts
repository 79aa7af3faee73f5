import { index, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";

const moment = (name: string) => timestamp(name, { withTimezone: true });

export const connections = pgTable(
    "connections",
    {
        id: uuid("id").primaryKey(),
        tokenHash: text("token_hash").notNull().unique(),
        sealedLogin: text("sealed_login").notNull(),
        lastUsedAt: moment("last_used_at").notNull().defaultNow(),
        pausedUntil: moment("paused_until"),
    },
    (table) => [index("connections_last_used_at").on(table.lastUsedAt)]
);

export const ledgers = pgTable(
    "ledgers",
    {
        connectionId: uuid("connection_id")
            .notNull()
            .references(() => connections.id, { onDelete: "cascade" }),
        folderKey: text("folder_key").notNull(),
        sealedLedger: text("sealed_ledger").notNull(),
    },
    (table) => [primaryKey({ columns: [table.connectionId, table.folderKey] })]
);

export const leases = pgTable("leases", {
    folderKey: text("folder_key").primaryKey(),
    // No foreign key: disconnecting must not free a folder that a round is still writing to.
    connectionId: uuid("connection_id").notNull(),
    roundId: uuid("round_id"),
    expiresAt: moment("expires_at").notNull(),
});
