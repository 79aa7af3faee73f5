import { mkdir } from "node:fs/promises";
import webdav from "webdav-server";
import { serveLocally } from "./serveLocally";

export const TEST_ACCOUNT = { username: "writer", password: "lighthouse" };

/** A real WebDAV server on this computer, keeping its files in `directory`. */
export async function startLocalWebDav(directory: string, port = 0) {
    const { HTTPBasicAuthentication, PhysicalFileSystem, SimpleUserManager, WebDAVServer } = webdav.v2;
    await mkdir(directory, { recursive: true });
    const users = new SimpleUserManager();
    users.addUser(TEST_ACCOUNT.username, TEST_ACCOUNT.password);
    const dav = new WebDAVServer({
        requireAuthentification: true,
        httpAuthentication: new HTTPBasicAuthentication(users),
        rootFileSystem: new PhysicalFileSystem(directory),
    });
    return serveLocally((request, response) => dav.executeRequest(request, response), port);
}
