import { accountLabelOf, cloudLoginSchema } from "@inkpace/shared/backupLogin";
import { z } from "zod";
import { isProblem, problemSchema } from "../../problem";
import { connectionOf } from "../../server/device";
import { enforce } from "../../server/rateLimits";
import type { Routes } from "../../server/types";
import { createConnectionService } from "./service";
import { accountSchema, newConnectionSchema } from "./types";

const url = "/v1/connection";
const MAX_LOGIN_BYTES = 16 * 1024;

export const connectRoutes: Routes = async (app, dependencies) => {
    const service = createConnectionService(dependencies);
    const { CONNECTS_PER_MINUTE, WRONG_PASSWORDS_PER_10_MINUTES } = dependencies.config;
    const countConnect = app.createRateLimit({ max: CONNECTS_PER_MINUTE });
    const countWrongPassword = app.createRateLimit({ max: WRONG_PASSWORDS_PER_10_MINUTES, timeWindow: "10 minutes" });

    app.route({
        method: "POST",
        url,
        bodyLimit: MAX_LOGIN_BYTES,
        schema: {
            operationId: "connect",
            summary: "Try a storage login, keep it, and issue a device token",
            security: [],
            body: cloudLoginSchema,
            response: { 200: newConnectionSchema, default: problemSchema },
        },
        async handler(request) {
            enforce(await countConnect(request));
            enforce(await countWrongPassword(request, { increment: false }));
            try {
                return await service.connect(request.body);
            } catch (error) {
                if (isProblem(error, "wrongPassword")) await countWrongPassword(request);
                throw error;
            }
        },
    });
};

export const connectionRoutes: Routes = async (app, dependencies) => {
    const service = createConnectionService(dependencies);

    app.route({
        method: "GET",
        url,
        schema: {
            operationId: "describeConnection",
            summary: "The account that this token reaches",
            response: { 200: accountSchema, default: problemSchema },
        },
        handler: async (request) => ({ accountLabel: accountLabelOf(connectionOf(request).login) }),
    });

    app.route({
        method: "DELETE",
        url,
        schema: {
            operationId: "disconnect",
            summary: "Forget the login and the token. Cloud files stay",
            response: { 200: z.object({}), default: problemSchema },
        },
        async handler(request) {
            await service.disconnect(connectionOf(request));
            return {};
        },
    });
};
