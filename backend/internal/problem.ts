import { PROBLEM_CODES, PROBLEM_MESSAGES, type ProblemCode } from "@inkpace/shared/backupProblems";
import { z } from "zod";

// Only `refused` is a 401 or 403, because the app takes those to mean "connect again".
const STATUSES = {
    badRequest: 400,
    badName: 400,
    refused: 401,
    notFound: 404,
    noSuchRoute: 404,
    changed: 409,
    tooLarge: 413,
    wrongPassword: 422,
    notWebDav: 422,
    badAddress: 422,
    tooManyRequests: 429,
    serviceFailed: 500,
    unreachable: 502,
    badCertificate: 502,
    storageForbids: 502,
    storageFailed: 502,
    busy: 503,
    storageBusy: 503,
    timeout: 504,
    storageFull: 507,
} satisfies Partial<Record<ProblemCode, number>>;

export type ServerProblemCode = keyof typeof STATUSES;

export const problemSchema = z
    .object({
        code: z.enum(PROBLEM_CODES),
        message: z.string().describe("Fit to show to the writer."),
        detail: z.string().optional().describe("For a developer. Never holds text, names or secrets."),
        retryAfterSeconds: z.int().optional(),
    })
    .meta({ id: "Problem" });

/** A failure that the API explains to its caller. Any other error is a fault of the server's. */
export class Problem extends Error {
    readonly statusCode: number;

    constructor(
        readonly code: ServerProblemCode,
        readonly extras: Pick<z.infer<typeof problemSchema>, "detail" | "retryAfterSeconds"> = {}
    ) {
        super(PROBLEM_MESSAGES[code]);
        this.statusCode = STATUSES[code];
    }
}

export const isProblem = (error: unknown, ...codes: ServerProblemCode[]): error is Problem =>
    error instanceof Problem && codes.includes(error.code);

/** For `catch`: turns these problems into undefined, and throws the rest on. */
export const tolerate =
    (...codes: ServerProblemCode[]) =>
    (error: unknown): undefined => {
        if (!isProblem(error, ...codes)) throw error;
    };

/** For `catch`: gives a problem the meaning it has for the caller. */
export const reword =
    (meanings: Partial<Record<ServerProblemCode, ServerProblemCode>>) =>
    (error: unknown): never => {
        const meaning = error instanceof Problem && meanings[error.code];
        throw meaning ? new Problem(meaning, error.extras) : error;
    };
