import { finished } from "node:stream/promises";
import type { FastifyInstance } from "fastify";
import pLimit from "p-limit";
import { Problem } from "../problem";

const LARGE_BYTES = 64 * 1024;
const AT_ONCE = 24;
const LONGEST_WAIT_MS = 4000;

/** Bounds memory in a rush: a large body stays unread in its socket until it has a turn. */
export function queueLargeBodies(app: FastifyInstance): void {
    const inTurn = pLimit(AT_ONCE);
    app.addHook("preParsing", async ({ method, headers }, reply) => {
        if (method !== "POST" || Number(headers["content-length"]) < LARGE_BYTES) return;
        await new Promise<void>((admit, turnAway) => {
            const timer = setTimeout(() => turnAway(new Problem("busy", { retryAfterSeconds: 1 })), LONGEST_WAIT_MS);
            void inTurn(async () => {
                clearTimeout(timer);
                admit();
                // A caller that hangs up ends its turn too.
                await finished(reply.raw).catch(() => {});
            });
        });
    });
}
