import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyInstance } from "fastify";
import {
    jsonSchemaTransform,
    jsonSchemaTransformObject,
    serializerCompiler,
    validatorCompiler,
} from "fastify-type-provider-zod";
import type { Config } from "../config/config";
import { backupRoutes } from "../handlers/backup/routes";
import { connectionRoutes, connectRoutes } from "../handlers/connection/routes";
import { healthRoutes } from "../handlers/health/routes";
import { restoreRoutes } from "../handlers/restore/routes";
import { createConnectionStore } from "../storage/connections";
import type { Database } from "../storage/database";
import { createLeaseStore } from "../storage/leases";
import { createLedgerStore } from "../storage/ledgers";
import { createSecrets } from "../storage/secrets";
import { createWebDav } from "../webdav/protocol";
import { heedStorage, requireDevice } from "./device";
import { answerErrors } from "./errors";
import { queueLargeBodies } from "./largeBodies";
import { loggerOptions } from "./logging";
import { limitAddresses } from "./rateLimits";
import type { Dependencies } from "./types";

const MAX_BODY_BYTES = 4e6;
const RECEIVE_TIMEOUT_MS = 30_000;

/** The server owns `database` from here on. */
export async function buildServer(config: Config, database: Database): Promise<FastifyInstance> {
    const secrets = createSecrets(config.SECRET_KEY);
    const dependencies: Dependencies = {
        config,
        database,
        connections: createConnectionStore(database, secrets),
        ledgers: createLedgerStore(database, secrets),
        leases: createLeaseStore(database, secrets),
        cloud: createWebDav(config.ALLOWED_STORAGE_HOSTS),
    };

    const app = Fastify({
        logger: loggerOptions(config),
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: RECEIVE_TIMEOUT_MS,
        trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    });
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    answerErrors(app);
    database.$client.on("error", (err) => app.log.warn({ err }, "An idle database connection broke"));
    app.addHook("onClose", async () => {
        dependencies.cloud.close();
        await database.$client.end();
    });

    await app.register(helmet);
    // Any origin is safe by default: there are no cookies, and a page has only its own token.
    await app.register(cors, {
        origin: config.CORS_ORIGINS.length > 0 ? config.CORS_ORIGINS : "*",
        methods: ["GET", "POST", "DELETE"],
        maxAge: 7200,
    });
    await limitAddresses(app, config);
    await app.register(swagger, {
        openapi: {
            openapi: "3.1.0",
            info: { title: "Inkpace backup", version: "1" },
            components: { securitySchemes: { deviceToken: { type: "http", scheme: "bearer" } } },
            security: [{ deviceToken: [] }],
        },
        transform: jsonSchemaTransform,
        transformObject: jsonSchemaTransformObject,
    });
    app.addHook("onSend", async (_request, reply) => {
        reply.header("cache-control", "no-store");
        // A connection kept alive after its last answer would hold up a shutdown.
        if (!app.server.listening) reply.header("connection", "close");
    });

    app.register(healthRoutes, dependencies);
    app.register(connectRoutes, dependencies);
    app.register(async (forDevices) => {
        requireDevice(forDevices, dependencies);
        queueLargeBodies(forDevices);
        forDevices.register(connectionRoutes, dependencies);
        forDevices.register(async (usingStorage) => {
            heedStorage(usingStorage, dependencies);
            usingStorage.register(backupRoutes, dependencies);
            usingStorage.register(restoreRoutes, dependencies);
        });
    });
    return app;
}
