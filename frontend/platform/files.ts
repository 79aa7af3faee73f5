import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { FileInfo, FileStore, Sha256 } from "@/storage/FileStore";
import { DOCUMENTS } from "@/storage/paths";

/** Names are encoded here because `Paths.join` leaves `[` and `]` as they are, and Android throws on those. */
export const uriUnder = (folder: Directory, ...names: string[]): string =>
    [folder.uri.replace(/\/$/, ""), ...names.map(encodeURIComponent)].join("/");

function uriOf(path: string): string {
    const names = path.split("/");
    // Android shows the app's folder to no one. iOS shows all of it, so the private files go beside it.
    if (Platform.OS !== "ios") return uriUnder(Paths.document, ...names);
    if (names[0] === DOCUMENTS) return uriUnder(Paths.document, ...names.slice(1));
    return uriUnder(Paths.document.parentDirectory, "Library", "Application Support", ...names);
}

function inExistingFolder(path: string): File {
    const folder = new Directory(uriOf(path.slice(0, path.lastIndexOf("/"))));
    if (!folder.exists) folder.create({ intermediates: true });
    return new File(uriOf(path));
}

const infoOf = (file: File): FileInfo => ({ name: file.name, size: file.size, modifiedAt: file.lastModified ?? 0 });

export const databaseFolder = (): string | undefined => uriOf("Private");

export const sha256: Sha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export const files: FileStore = {
    readText: async (path) => new File(uriOf(path)).text(),
    readBytes: async (path) => new File(uriOf(path)).bytes(),
    write: async (path, text) => inExistingFolder(path).write(text),

    async move(from, to) {
        const file = new File(uriOf(from));
        // The target is deleted before the source is looked for.
        if (!file.exists) throw new Error(`There is no file at ${from}`);
        await file.move(inExistingFolder(to), { overwrite: true });
    },

    async remove(path) {
        [new File(uriOf(path)), new Directory(uriOf(path))].find(({ exists }) => exists)?.delete();
    },

    async info(path) {
        const file = new File(uriOf(path));
        return file.exists ? infoOf(file) : null;
    },

    async list(path) {
        const folder = new Directory(uriOf(path));
        const entries = folder.exists ? folder.list() : [];
        return {
            files: entries.filter((entry) => entry instanceof File).map(infoOf),
            folders: entries.filter((entry) => entry instanceof Directory).map(({ name }) => name),
        };
    },
};
