import { problemSchema } from "../../problem";
import { connectionOf } from "../../server/device";
import type { Routes } from "../../server/types";
import { createBackupService } from "./service";
import { outcomeSchema, roundSchema } from "./types";

export const backupRoutes: Routes = async (app, dependencies) => {
    const service = createBackupService(dependencies);

    // Fastify does not wait for a request whose caller has hung up.
    const running = new Set<Promise<unknown>>();
    app.addHook("onClose", () => Promise.allSettled(running));

    app.route({
        method: "POST",
        url: "/v1/backup/round",
        schema: {
            operationId: "runRound",
            summary: "Bring a cloud folder as close to the project as a few seconds allow",
            body: roundSchema,
            response: { 200: outcomeSchema, default: problemSchema },
        },
        handler(request, reply) {
            // The app's timeout has been running while the body arrived.
            const timeLeftMs = dependencies.config.ROUND_MS - reply.elapsedTime;
            const round = service.runRound(connectionOf(request), request.body, timeLeftMs);
            running.add(round);
            return round.finally(() => running.delete(round));
        },
    });
};
