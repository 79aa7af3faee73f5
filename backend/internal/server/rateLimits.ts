import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";
import type { Config } from "../config/config";
import { Problem } from "../problem";

type Verdict = Awaited<ReturnType<ReturnType<FastifyInstance["createRateLimit"]>>>;

export function enforce(verdict: Verdict): void {
    if (verdict.isAllowed || !verdict.isExceeded) return;
    throw new Problem("tooManyRequests", {
        detail: `The limit is ${verdict.max} in ${verdict.timeWindow / 1000} seconds`,
        retryAfterSeconds: verdict.ttlInSeconds,
    });
}

/** A hook on the whole server, because the plugin's own would run only after the token was looked up. */
export async function limitAddresses(app: FastifyInstance, config: Config): Promise<void> {
    await app.register(rateLimit, { global: false, timeWindow: "1 minute" });
    const countRequest = app.createRateLimit({ max: config.ADDRESS_REQUESTS_PER_MINUTE });
    app.addHook("onRequest", async (request) => enforce(await countRequest(request)));
}
