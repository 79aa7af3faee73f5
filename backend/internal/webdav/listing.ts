import { unescape } from "node:querystring";
import { parseXML, prepareFileFromProps } from "webdav";
import type { DriveEntry } from "../cloud/CloudDrive";
import { Problem } from "../problem";

export const PROPERTIES_WANTED = Buffer.from(
    '<?xml version="1.0" encoding="utf-8"?><d:propfind xmlns:d="DAV:"><d:prop>' +
        "<d:resourcetype/><d:getcontentlength/><d:getetag/><d:getlastmodified/>" +
        "</d:prop></d:propfind>"
);

// Split by hand: some servers leave `#` and `?` unescaped, where URL would end the path.
const stepsOf = (href: string) =>
    href
        .replace(/^https?:\/\/[^/]*/i, "")
        .split("/")
        .filter(Boolean);

async function entriesOf(xml: string) {
    const { multistatus } = await parseXML(xml);
    return multistatus.response.map(({ href, propstat }) => {
        const steps = stepsOf(href);
        // Leaving the entry out could hide a chapter from a restore.
        if (!propstat?.prop) throw new Error("An entry has no properties");
        const { type, size, etag, lastmod } = prepareFileFromProps(propstat.prop, href);
        // Apache calls an ETag weak for a second after a write.
        const stamp = [size, etag?.replace(/^W\//, ""), lastmod].join(" ");
        const entry = { name: unescape(steps.at(-1) ?? ""), isFolder: type === "directory", size: size || 0, stamp };
        return { depth: steps.length, entry };
    });
}

/** Reads the answer to a PROPFIND: what was asked about, and what it holds. */
export async function parseListing(xml: Buffer): Promise<{ self: DriveEntry; inside: DriveEntry[] }> {
    const entries = await entriesOf(xml.toString()).catch(() => []);
    // By depth, since a proxy may have changed the start of every path.
    const [self, ...inside] = entries.sort((a, b) => a.depth - b.depth).map(({ entry }) => entry);
    if (!self) throw new Problem("storageFailed", { detail: "Storage sent a listing that cannot be read" });
    return { self, inside };
}
