import { fileNameOf } from "@inkpace/shared/names";
import type { FileInfo, FileStore } from "@/storage/FileStore";
import { entriesOf, fileIn, writeIn } from "./browserFolders";

/** `move` is in every browser's origin-private file system, but not yet in TypeScript's types. */
type MovableFile = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
    let folder = await navigator.storage.getDirectory();
    for (const name of path.split("/")) folder = await folder.getDirectoryHandle(name, { create });
    return folder;
}

const folderOf = (path: string, create = false) => folderAt(path.slice(0, path.lastIndexOf("/")), create);
const fileAt = async (path: string) => fileIn(await folderOf(path), fileNameOf(path));
const infoOf = ({ name, size, lastModified }: File): FileInfo => ({ name, size, modifiedAt: lastModified });

function nullIfAbsent(error: unknown): null {
    if (error instanceof DOMException && ["NotFoundError", "TypeMismatchError"].includes(error.name)) return null;
    throw error;
}

/** expo-sqlite keeps its own folder in a browser. */
export const databaseFolder = (): string | undefined => undefined;

export const files: FileStore = {
    readText: async (path) => (await fileAt(path)).text(),
    readBytes: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
    write: async (path, text) => writeIn(await folderOf(path, true), { name: fileNameOf(path), text }),
    info: (path) => fileAt(path).then(infoOf, nullIfAbsent),

    async move(from, to) {
        const file = (await (await folderOf(from)).getFileHandle(fileNameOf(from))) as MovableFile;
        await file.move(await folderOf(to, true), fileNameOf(to));
    },

    async remove(path) {
        await folderOf(path)
            .then((folder) => folder.removeEntry(fileNameOf(path), { recursive: true }))
            .catch(nullIfAbsent);
    },

    async list(path) {
        const entries = (await folderAt(path).then(entriesOf, nullIfAbsent)) ?? [];
        const fileEntries = entries.filter((entry) => entry.kind === "file");
        return {
            files: await Promise.all(fileEntries.map((entry) => entry.getFile().then(infoOf))),
            folders: entries.filter((entry) => entry.kind === "directory").map(({ name }) => name),
        };
    },
};
