import { PROBLEM_CODES } from "@inkpace/shared/backupProblems";
import axios, { type AxiosResponse } from "axios";
import { sleep } from "@/services/sleep";
import { failure } from "./failures";
import type { components, paths } from "./generated/types";

type Method = "get" | "post" | "delete";
type PathWith<M extends Method> = { [P in keyof paths]: paths[P][M] extends object ? P : never }[keyof paths];
type Json<Value> = { content: { "application/json": Value } };
type BodyOf<Operation> = Operation extends { requestBody: Json<infer Body> } ? [body: Body] : [];
type AnswerOf<Operation> = Operation extends { responses: { 200: Json<infer Answer> } } ? Answer : Uint8Array;
type Problem = Partial<components["schemas"]["Problem"]>;

/** One call of the backend's API, typed by its OpenAPI document. It fails with a `BackupError`. */
export type Call = <M extends Method, P extends PathWith<M>>(
    method: M,
    path: P,
    ...body: BodyOf<paths[P][M]>
) => Promise<AnswerOf<paths[P][M]>>;

/** Undefined for anything the backend would not send, such as a hotel's sign-in page. */
function contentOf({ headers, data }: AxiosResponse<ArrayBuffer>): unknown {
    const type = String(headers["content-type"]);
    const bytes = new Uint8Array(data);
    if (type.startsWith("application/json")) return JSON.parse(new TextDecoder().decode(bytes));
    return type.startsWith("application/octet-stream") ? bytes : undefined;
}

export function createCall(baseURL: string, timeoutMs: number, token?: string): Call {
    const http = axios.create({
        baseURL,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        responseType: "arraybuffer",
        validateStatus: null,
    });

    // Not axios's own timeout, which on Android can look like being offline.
    async function send(method: Method, url: string, data: unknown) {
        const stop = new AbortController();
        const timer = setTimeout(() => stop.abort(), timeoutMs);
        try {
            const response = await http.request<ArrayBuffer>({ method, url, data, signal: stop.signal });
            return { status: response.status, content: contentOf(response) };
        } catch {
            throw failure(stop.signal.aborted ? "timeout" : "serviceUnreachable");
        } finally {
            clearTimeout(timer);
        }
    }

    async function call(method: Method, path: string, body?: unknown): Promise<unknown> {
        // Long enough to outlast another device's abandoned backup. Nobody waits that long at the connect form.
        let patienceMs = token ? 2 * timeoutMs : 0;
        for (;;) {
            const { status, content } = await send(method, path, body);
            if (status === 200 && content) return content;
            if (status === 401 || status === 403) throw failure(token ? "refused" : "serviceFailed");

            const { code, retryAfterSeconds = 1 } = (content ?? {}) as Problem;
            const waitMs = code === "busy" || code === "storageBusy" ? retryAfterSeconds * 1000 : Infinity;
            patienceMs -= waitMs;
            if (patienceMs < 0) throw failure(PROBLEM_CODES.find((known) => known === code) ?? "serviceFailed");
            await sleep(waitMs);
        }
    }

    return call as Call;
}
