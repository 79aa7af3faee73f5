// The browser's files. In a worker they can be written in place, and a long job leaves the screen free.
import { expose } from "comlink";
import type { FileInfo, FileStore, Sha256 } from "@/storage/FileStore";

export type FilesWorker = FileStore & { sha256: Sha256 };

/** What every browser's origin-private file system has in a worker, beyond TypeScript's types for a page. */
interface WorkerFile extends FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
    createSyncAccessHandle(): Promise<{
        write(bytes: Uint8Array): number;
        truncate(size: number): void;
        close(): void;
    }>;
}

const knownFolders = new Map<string, FileSystemDirectoryHandle>();

function split(path: string): [folder: string, name: string] {
    const slash = path.lastIndexOf("/");
    return [path.slice(0, Math.max(0, slash)), path.slice(slash + 1)];
}

function nullIfAbsent(error: unknown): null {
    if (error instanceof DOMException && ["NotFoundError", "TypeMismatchError"].includes(error.name)) return null;
    throw error;
}

/** Works in a folder. Its remembered handle saves a trip for each level, and is found afresh if it has gone stale. */
async function inFolder<Result>(
    path: string,
    create: boolean,
    work: (folder: FileSystemDirectoryHandle) => Promise<Result>
): Promise<Result> {
    const known = knownFolders.get(path);
    const result = known ? await work(known).catch(nullIfAbsent) : null;
    if (result !== null) return result;

    const [parent, name] = split(path);
    const folder = await (path
        ? inFolder(parent, create, (above) => above.getDirectoryHandle(name, { create }))
        : navigator.storage.getDirectory());
    knownFolders.set(path, folder);
    return work(folder);
}

function handleAt(path: string, create = false) {
    const [folder, name] = split(path);
    return inFolder(folder, create, (found) => found.getFileHandle(name, { create })) as Promise<WorkerFile>;
}

const fileAt = async (path: string) => (await handleAt(path)).getFile();
const infoOf = ({ name, size, lastModified }: File): FileInfo => ({ name, size, modifiedAt: lastModified });

async function contentsOf(folder: FileSystemDirectoryHandle) {
    const entries = [];
    for await (const entry of folder.values()) entries.push(entry);
    return {
        files: await Promise.all(
            entries.filter((entry) => entry.kind === "file").map((file) => file.getFile().then(infoOf))
        ),
        folders: entries.filter((entry) => entry.kind === "directory").map(({ name }) => name),
    };
}

expose({
    readText: async (path) => (await fileAt(path)).text(),
    readBytes: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
    info: (path) => fileAt(path).then(infoOf, nullIfAbsent),
    list: async (path) => (await inFolder(path, false, contentsOf).catch(nullIfAbsent)) ?? { files: [], folders: [] },

    async write(path, text) {
        const bytes = new TextEncoder().encode(text);
        const access = await (await handleAt(path, true)).createSyncAccessHandle();
        try {
            access.truncate(0);
            if (access.write(bytes) !== bytes.length) throw new DOMException("The disk is full", "QuotaExceededError");
        } finally {
            access.close();
        }
    },

    async move(from, to) {
        const [file, [folder, name]] = [await handleAt(from), split(to)];
        await inFolder(folder, true, (found) => file.move(found, name));
    },

    async remove(path) {
        const [folder, name] = split(path);
        await inFolder(folder, false, (found) => found.removeEntry(name, { recursive: true })).catch(nullIfAbsent);
        for (const known of knownFolders.keys()) if (`${known}/`.startsWith(`${path}/`)) knownFolders.delete(known);
    },

    async sha256(text) {
        const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(text));
        return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
    },
} satisfies FilesWorker);
