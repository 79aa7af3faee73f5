import type { FastifyError, FastifyInstance } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { Problem } from "../problem";

function asProblem(error: FastifyError | Problem): Problem {
    if (error instanceof Problem) return error;
    const { statusCode = 500, code } = error;
    if (hasZodFastifySchemaValidationErrors(error)) {
        const [issue] = error.validation;
        return new Problem("badRequest", { detail: `${issue?.instancePath}: ${issue?.message}` });
    }
    if (statusCode >= 500) return new Problem("serviceFailed");
    return new Problem(statusCode === 413 ? "tooLarge" : "badRequest", { detail: code });
}

/** Gives every failure the same shape. */
export function answerErrors(app: FastifyInstance): void {
    app.setNotFoundHandler(async () => {
        throw new Problem("noSuchRoute");
    });
    app.setErrorHandler<FastifyError | Problem>((error, request, reply) => {
        const { code, message, statusCode, extras } = asProblem(error);
        if (code === "serviceFailed") request.log.error({ err: error }, "Request failed");
        else request.log.info({ code, ...extras }, "Request refused");
        if (extras.retryAfterSeconds) reply.header("retry-after", extras.retryAfterSeconds);
        return reply.code(statusCode).send({ code, message, ...extras });
    });
}
