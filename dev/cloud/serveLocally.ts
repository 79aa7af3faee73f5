import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface LocalServer {
    url: string;
    stop(): Promise<unknown>;
}

/** An HTTP server on loopback, by default on a free port. */
export async function serveLocally(listener: RequestListener, port = 0): Promise<LocalServer> {
    const server = createServer(listener).listen({ port, host: "127.0.0.1", backlog: 4096 });
    await once(server, "listening");
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
    };
}
