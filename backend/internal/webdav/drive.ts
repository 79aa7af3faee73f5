import type { StorageLogin } from "@inkpace/shared/backupLogin";
import type { CloudDrive, Path } from "../cloud/CloudDrive";
import { isProblem, Problem, tolerate } from "../problem";
import type { AddressGuard } from "./addressGuard";
import { parseListing, PROPERTIES_WANTED } from "./listing";
import { createRequester } from "./request";

const MAX_LISTING_BYTES = 8e6;

/** The login's address must end with a slash. */
export function openWebDavDrive(login: StorageLogin, guard: AddressGuard): CloudDrive & { probe(): Promise<unknown> } {
    const request = createRequester(login, guard);
    const fileUrl = (path: Path) => new URL(login.address + path.map(encodeURIComponent).join("/"));
    const folderUrl = (path: Path) => fileUrl([...path, ""]);

    async function propfind(url: URL, depth: "0" | "1") {
        const xml = await request({
            method: "PROPFIND",
            url,
            expect: [207],
            headers: { depth, "content-type": "application/xml; charset=utf-8" },
            body: PROPERTIES_WANTED,
            window: { offset: 0, length: MAX_LISTING_BYTES },
        });
        return parseListing(xml);
    }

    async function transfer(method: "MOVE" | "COPY", from: Path, to: Path, overwrite = false) {
        const headers = { destination: fileUrl(to).href, overwrite: overwrite ? "T" : "F" };
        await request({ method, url: fileUrl(from), expect: [201, 204], headers });
    }

    async function makeFolder(folder: Path): Promise<void> {
        const create = () => request({ method: "MKCOL", url: folderUrl(folder), expect: [201] });
        try {
            await create();
        } catch (error) {
            // Servers disagree on the statuses for "it exists" and "its parent doesn't", so look.
            if (!isProblem(error, "storageFailed", "storageForbids", "notFound")) throw error;
            if (await propfind(folderUrl(folder), "0").catch(tolerate("notFound"))) return;
            if (folder.length === 1) throw new Problem("storageForbids", error.extras);
            await makeFolder(folder.slice(0, -1));
            await create();
        }
    }

    return {
        probe: () => propfind(folderUrl([]), "0"),
        list: async (folder) => (await propfind(folderUrl(folder), "1")).inside,
        describe: async (file) => (await propfind(fileUrl(file), "0")).self,
        read: (file, offset, length) =>
            request({
                method: "GET",
                url: fileUrl(file),
                expect: [200, 206],
                // No range fits an empty file, so a read from the start asks for none.
                headers: offset > 0 ? { range: `bytes=${offset}-${offset + length - 1}` } : {},
                window: { offset, length },
            }),
        async write(file, body) {
            const headers = { "content-type": "application/octet-stream" };
            await request({ method: "PUT", url: fileUrl(file), expect: [201, 204], headers, body });
        },
        move: (from, to, options) => transfer("MOVE", from, to, options?.overwrite),
        copy: (from, to) => transfer("COPY", from, to),
        async remove(file) {
            await request({ method: "DELETE", url: fileUrl(file), expect: [200, 204, 404] });
        },
        makeFolder,
    };
}
