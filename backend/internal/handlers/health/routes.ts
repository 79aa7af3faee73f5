import { sql } from "drizzle-orm";
import { z } from "zod";
import { problemSchema } from "../../problem";
import type { Routes } from "../../server/types";

export const healthRoutes: Routes = async (app, { database }) => {
    app.route({
        method: "GET",
        url: "/health",
        schema: {
            operationId: "checkHealth",
            summary: "Whether this instance can reach its database",
            security: [],
            response: { 200: z.object({ status: z.literal("ok") }), default: problemSchema },
        },
        async handler() {
            await database.execute(sql`select 1`);
            return { status: "ok" as const };
        },
    });
};
