import { execSync } from "node:child_process";
import { once } from "node:events";
import { createServer, request } from "node:http";
import { fileURLToPath } from "node:url";
import sirv from "sirv";

export const inProject = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const API = "/api";
export const SITE_FOLDER = inProject("frontend/dist-test");

/** Builds the shipped entry, with its backend on the site's own address. */
export function buildSite() {
    const env = { ...process.env, EXPO_PUBLIC_API_URL: API };
    execSync("npm run build:editor && npm run build:web -- --source-maps --output-dir dist-test", {
        cwd: inProject("frontend"),
        env,
    });
}

/** Serves that build on a free port, and passes its backend calls on to `site.apiUrl`. */
export async function serveSite() {
    const serveFile = sirv(SITE_FOLDER, { single: true, dotfiles: true, maxAge: 3600 });
    const server = createServer((incoming, outgoing) => {
        if (!incoming.url.startsWith(`${API}/`)) return serveFile(incoming, outgoing);
        const { method, headers } = incoming;
        const passed = request(site.apiUrl + incoming.url.slice(API.length), { method, headers }, (answer) =>
            answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers))
        );
        incoming.pipe(passed).on("error", () => outgoing.writeHead(502).end());
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    const site = {
        url: `http://127.0.0.1:${server.address().port}`,
        apiUrl: "",
        stop() {
            server.closeAllConnections();
            server.close();
        },
    };
    return site;
}
