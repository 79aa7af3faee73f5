import http from "node:http";
import https from "node:https";
import { RequestFilteringHttpsAgent } from "request-filtering-agent";
import { Problem } from "../problem";

// Idle sockets are dropped before servers drop them (Apache after 5 s), since a request is never sent twice.
const SOCKETS = { keepAlive: true, timeout: 3000 };

/** Lets requests reach public HTTPS addresses, and the hosts that the operator allows. */
export function createAddressGuard(allowedHosts: readonly string[]) {
    // It checks the address that each socket connects to, so a name that changes its answer gains nothing.
    const publicOnly = new RequestFilteringHttpsAgent(SOCKETS);
    const allowedHttps = new https.Agent(SOCKETS);
    const allowedHttp = new http.Agent(SOCKETS);

    return {
        agentFor({ protocol, hostname, port }: URL): http.Agent {
            const secure = protocol === "https:";
            const spellings = [hostname, `${hostname}:${port || (secure ? 443 : 80)}`];
            if (spellings.some((host) => allowedHosts.includes(host))) return secure ? allowedHttps : allowedHttp;
            if (!secure) throw new Problem("badAddress");
            return publicOnly;
        },
        /** The filtering agent's errors have no class or code of their own. */
        blocked: (error: Error) => error.message.includes(") is not allowed. Because"),
        close: () => [publicOnly, allowedHttps, allowedHttp].forEach((agent) => agent.destroy()),
    };
}

export type AddressGuard = ReturnType<typeof createAddressGuard>;
