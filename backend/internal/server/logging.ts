import type { FastifyServerOptions } from "fastify";
import type { Config } from "../config/config";

/** An error's message can quote a request or a query's values, so only its kind and place are logged. */
function withoutMessage(error: Error) {
    const { code = "" } = (error.cause ?? error) as NodeJS.ErrnoException;
    const frames = error.stack?.replace(error.message, "").match(/^ +at .*$/gm) ?? [];
    return { type: error.name, message: code, stack: frames.join("\n") };
}

export function loggerOptions({ LOG_LEVEL }: Config): FastifyServerOptions["logger"] {
    return {
        level: LOG_LEVEL,
        serializers: {
            req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
            err: withoutMessage,
        },
    };
}
