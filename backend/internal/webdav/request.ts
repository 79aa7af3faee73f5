import type { StorageLogin } from "@inkpace/shared/backupLogin";
import fetch, { type Response } from "node-fetch";
import { Problem, type ServerProblemCode } from "../problem";
import type { AddressGuard } from "./addressGuard";

const TIMEOUT_MS = 15_000;
/** A large file gets longer, as if it moved at 2 Mbit/s. */
const SLOWEST_BYTES_PER_MS = 250;
const USUAL_PAUSE_SECONDS = 5;
const LONGEST_PAUSE_SECONDS = 3600;
/** Reading a short unwanted body to its end keeps the socket usable. */
const SHORT_BODY_BYTES = 16 * 1024;

const MEANINGS: Record<number, ServerProblemCode> = {
    401: "refused",
    403: "storageForbids",
    404: "notFound",
    412: "changed",
    416: "changed",
    502: "unreachable",
    503: "unreachable",
    504: "unreachable",
    507: "storageFull",
};

export interface DavRequest {
    method: string;
    url: URL;
    /** The statuses that mean success. A login page answers 200 to anything. */
    expect: readonly number[];
    headers?: Record<string, string>;
    body?: Buffer;
    /** The bytes of the resource to return. */
    window?: { offset: number; length: number };
}

function pauseSeconds(retryAfter: string): number {
    const seconds = /^\d+$/.test(retryAfter) ? Number(retryAfter) : (Date.parse(retryAfter) - Date.now()) / 1000;
    if (Number.isNaN(seconds)) return USUAL_PAUSE_SECONDS;
    return Math.min(LONGEST_PAUSE_SECONDS, Math.max(1, Math.ceil(seconds)));
}

function refusal(method: string, { status, headers }: Response): Problem {
    const detail = `Storage answered ${status} to ${method}`;
    if (status !== 429) return new Problem(MEANINGS[status] ?? "storageFailed", { detail });
    return new Problem("storageBusy", { detail, retryAfterSeconds: pauseSeconds(headers.get("retry-after") ?? "") });
}

/** Holds only the window, however much the server sends. */
async function readWindow({ body }: Response, offset: number, length: number): Promise<Buffer> {
    const kept: Buffer[] = [];
    let position = 0;
    for await (const chunk of body as AsyncIterable<Buffer>) {
        const part = chunk.subarray(Math.max(0, offset - position), offset + length - position);
        if (part.length > 0) kept.push(part);
        position += chunk.length;
        if (position > offset + length) break;
    }
    return Buffer.concat(kept);
}

/** Sends with node-fetch, because Node's own fetch ignores the guard's agents. */
export function createRequester({ username, password }: StorageLogin, guard: AddressGuard) {
    const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}`;

    return async ({ method, url, expect, headers, body, window }: DavRequest): Promise<Buffer> => {
        const agent = guard.agentFor(url);
        const bytes = method === "GET" ? window?.length : body?.length;
        const stop = new AbortController();
        const timer = setTimeout(() => stop.abort(), TIMEOUT_MS + (bytes ?? 0) / SLOWEST_BYTES_PER_MS);
        try {
            const response = await fetch(url, {
                method,
                body,
                agent,
                headers: { ...headers, authorization, "user-agent": "Inkpace" },
                // The login goes only to the address that the writer gave.
                redirect: "manual",
                compress: false,
                signal: stop.signal,
            });
            const succeeded = expect.includes(response.status);
            const { offset, length } = (succeeded && window) || { offset: 0, length: SHORT_BODY_BYTES };
            // A server may ignore Range, and answer 200 with the whole file.
            const content = await readWindow(response, response.status === 206 ? 0 : offset, length);
            if (!succeeded) throw refusal(method, response);
            return content;
        } catch (error) {
            if (error instanceof Problem || !(error instanceof Error)) throw error;
            if (stop.signal.aborted) throw new Problem("timeout", { detail: `Storage did not finish ${method}` });
            if (guard.blocked(error)) throw new Problem("badAddress");
            // The message holds the address and the chapter's title, so only the code is kept.
            const { code = "" } = error as NodeJS.ErrnoException;
            throw new Problem(/CERT|UNABLE_TO_VERIFY/.test(code) ? "badCertificate" : "unreachable", { detail: code });
        } finally {
            clearTimeout(timer);
        }
    };
}
