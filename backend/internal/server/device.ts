import type { FastifyInstance, FastifyRequest } from "fastify";
import { isProblem, Problem } from "../problem";
import type { Connection } from "../storage/connections";
import { enforce } from "./rateLimits";
import type { Dependencies } from "./types";

export const connectionOf = (request: FastifyRequest) => request.getDecorator<Connection>("connection");

/** Finds the token's connection before any body is read. */
export function requireDevice(app: FastifyInstance, { config, connections }: Dependencies): void {
    const countRequest = app.createRateLimit({
        max: config.DEVICE_REQUESTS_PER_MINUTE,
        keyGenerator: (request) => connectionOf(request).id,
    });
    app.decorateRequest("connection", null);
    app.addHook("onRequest", async (request) => {
        const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
        const connection = token && (await connections.find(token));
        if (!connection) throw new Problem("refused");
        request.setDecorator("connection", connection);
        enforce(await countRequest(request));
    });
}

/** Stops calling a storage that has said no, since it could lock out this server's address for every writer. */
export function heedStorage(app: FastifyInstance, { connections }: Dependencies): void {
    app.addHook("onRequest", async (request) => {
        const { pausedSeconds } = connectionOf(request);
        if (pausedSeconds > 0) throw new Problem("storageBusy", { retryAfterSeconds: pausedSeconds });
    });
    app.setErrorHandler(async (error, request) => {
        const connection: Connection | null = connectionOf(request);
        if (connection?.pausedSeconds === 0) {
            if (isProblem(error, "refused")) await connections.remove(connection.id);
            if (isProblem(error, "storageBusy"))
                await connections.pause(connection.id, error.extras.retryAfterSeconds ?? 0);
        }
        throw error;
    });
}
