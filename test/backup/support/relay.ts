import { Agent, request as send, type IncomingHttpHeaders, type IncomingMessage } from "node:http";
import { serveLocally } from "../../../dev/cloud/serveLocally";

export interface Exchange {
    target: string;
    method: string;
    url: string;
    headers: IncomingHttpHeaders;
    body: Buffer;
}

export interface Answer {
    status: number;
    headers?: IncomingHttpHeaders;
    body?: Buffer | string;
}

/** Decides one request's fate. `forward` passes it on, with any changes; "cut" drops the connection. */
export type Rule = (
    request: Exchange,
    forward: (changes?: Partial<Exchange>) => Promise<Answer>
) => Promise<Answer | "cut"> | Answer | "cut";

export const passThrough: Rule = (_request, forward) => forward();

const bodyOf = async (message: IncomingMessage) => Buffer.concat(await message.toArray());

/** Stands in front of a local server, to watch, delay, change or cut what passes. */
export async function startRelay(target: string, rule = passThrough) {
    const agent = new Agent({ keepAlive: true, timeout: 2000 });

    const forward = ({ target, method, url, headers, body }: Exchange) =>
        new Promise<Answer>((resolve, reject) => {
            const outgoing = send(target, { path: url, method, headers, agent }, (response) => {
                const { statusCode, headers } = response;
                resolve(bodyOf(response).then((body) => ({ status: statusCode!, headers, body })));
            }).on("error", reject);
            // A body shorter than it was said to be is an upload that breaks off.
            if (body.length < Number(headers["content-length"])) outgoing.write(body, () => outgoing.socket?.end());
            else outgoing.end(body);
        });

    const server = await serveLocally(async (incoming, response) => {
        try {
            const { method = "", url = "", headers } = incoming;
            const request = { target, method, url, headers, body: await bodyOf(incoming) };
            const answer = await relay.rule(request, (changes) => forward({ ...request, ...changes }));
            if (answer === "cut") response.destroy();
            else response.writeHead(answer.status, answer.headers).end(answer.body);
        } catch {
            response.destroy();
        }
    });

    const relay = {
        url: server.url,
        rule,
        /** The requests that arrive during `work`, with the size of each answer. */
        async watch(work: () => Promise<unknown>) {
            const seen: (Exchange & { answerBytes: number })[] = [];
            const usual = relay.rule;
            relay.rule = async (request, forward) => {
                const entry = { ...request, answerBytes: 0 };
                seen.push(entry);
                const answer = await usual(request, forward);
                if (answer !== "cut") entry.answerBytes = answer.body?.length ?? 0;
                return answer;
            };
            await work().finally(() => (relay.rule = usual));
            return seen;
        },
        stop: () => server.stop().finally(() => agent.destroy()),
    };
    return relay;
}

/** Holds back requests with this method until they are released. */
export function holdAt(relay: { rule: Rule }, heldMethod: string) {
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    const reached = new Promise<void>((resolve) => {
        relay.rule = async ({ method }, forward) => {
            if (method !== heldMethod) return forward();
            resolve();
            return released.then(() => forward());
        };
    });
    return { reached, release };
}
