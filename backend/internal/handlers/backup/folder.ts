import { nameKey } from "@inkpace/shared/names";
import type { CloudDrive, DriveEntry } from "../../cloud/CloudDrive";
import { APP_FOLDER, datedName, EARLIER_FOLDER, isNovelFile, isScratch, scratchName } from "../../cloud/layout";
import { Problem, reword, tolerate } from "../../problem";
import type { Lease } from "../../storage/leases";
import type { Ledger } from "../../storage/ledgers";
import { sha256 } from "../../storage/secrets";
import type { CloudFile } from "./plan";
import type { WantedFile } from "./types";

const FEW_FILES = 8;

/** Finds each file among the entries, whole, and learns its stamp. */
function confirm(files: CloudFile[], entries: DriveEntry[]): void {
    const present = new Map(entries.map((entry) => [nameKey(entry.name), entry]));
    for (const file of files) {
        const entry = present.get(nameKey(file.name));
        if (entry?.size !== file.size) throw new Problem("storageFailed", { detail: "A write did not last" });
        Object.assign(file, { name: entry.name, stamp: entry.stamp });
    }
}

/** A novel's cloud folder for the length of one round. `files` and `scratch` follow each change made through it. */
export async function openFolder(drive: CloudDrive, folderName: string, seen: Ledger["seen"], lease: Lease) {
    const at = (...names: string[]) => [APP_FOLDER, folderName, ...names];
    const listing = await drive.list(at()).catch(tolerate("notFound"));
    if (!listing) await drive.makeFolder(at());
    const entries = listing ?? [];

    const hashes = new Map(seen.map(({ name, stamp, hash }) => [`${name}/${stamp}`, hash]));
    const files = new Set<CloudFile>(
        entries
            .filter(isNovelFile)
            .map(({ name, size, stamp }) => ({ name, size, stamp, hash: hashes.get(`${name}/${stamp}`) }))
    );
    const scratch = new Set(entries.filter(isScratch).map(({ name }) => name));
    let earlierFolder = entries.some(({ name }) => name === EARLIER_FOLDER) ? Promise.resolve() : undefined;

    async function earlierPath({ name }: CloudFile) {
        await (earlierFolder ??= drive.makeFolder(at(EARLIER_FOLDER)));
        return at(EARLIER_FOLDER, datedName(name, new Date()));
    }

    async function writeScratch(bytes: Buffer): Promise<string> {
        const name = scratchName();
        await drive.write(at(name), bytes);
        return name;
    }

    async function removeScratch(name: string) {
        await drive.remove(at(name));
        scratch.delete(name);
    }

    const touched = () => [...files].filter(({ stamp }) => stamp === undefined);

    return {
        files,
        scratch,
        writeScratch,
        removeScratch,

        async read({ name, size }: CloudFile): Promise<Buffer> {
            const bytes = await drive.read(at(name), 0, size + 1);
            if (bytes.length !== size) throw new Problem("changed");
            return bytes;
        },

        async rename(file: CloudFile, name: string) {
            await drive.move(at(file.name), at(name));
            Object.assign(file, { name, stamp: undefined });
        },

        async moveToEarlier(file: CloudFile) {
            await drive.move(at(file.name), await earlierPath(file));
            files.delete(file);
        },

        /** For a file about to be replaced, so that its chapter is never absent. */
        async copyToEarlier(file: CloudFile) {
            await drive.copy(at(file.name), await earlierPath(file));
        },

        /** The only step that can destroy anything. */
        async putInPlace(scratchFile: string, { name, size, hash }: WantedFile, over?: CloudFile) {
            if (!lease.isHeld()) throw new Problem("busy", { retryAfterSeconds: 1 });
            await drive.move(at(scratchFile), at(over?.name ?? name), { overwrite: over !== undefined });
            if (over) files.delete(over);
            files.add({ name, size, hash });
        },

        /** Parts of a long file wait in the writer's storage, named by their hash. The server keeps none. */
        hasPart: (hash: string) => scratch.has(scratchName(hash)),

        async savePart(hash: string, bytes: Buffer) {
            await drive.move(at(await writeScratch(bytes)), at(scratchName(hash)));
            scratch.add(scratchName(hash));
        },

        async readPart(hash: string, maxBytes: number): Promise<Buffer> {
            const bytes = await drive.read(at(scratchName(hash)), 0, maxBytes);
            if (sha256(bytes) === hash) return bytes;
            await removeScratch(scratchName(hash));
            throw new Problem("changed");
        },

        /** Takes the round's last step, and checks that what was written or moved is really there. */
        async finish(lastStep = async () => {}) {
            const few = touched();
            if (few.length > FEW_FILES) {
                await lastStep();
                return confirm(touched(), await drive.list(at()));
            }
            // The usual backup saves a trip this way. A listing could not run beside a move.
            const stepping = lastStep();
            const describing = Promise.all(few.map(({ name }) => drive.describe(at(name))));
            await Promise.allSettled([stepping, describing]);
            confirm(few, await describing.catch(reword({ notFound: "storageFailed" })));
            await stepping;
        },

        seen: (): Ledger["seen"] =>
            [...files].flatMap(({ name, stamp, hash }) => (stamp && hash ? [{ name, stamp, hash }] : [])),
    };
}

export type Folder = Awaited<ReturnType<typeof openFolder>>;
