export interface FileInfo {
    name: string;
    size: number;
    modifiedAt: number;
}

/** Files by `/`-separated path, under `Documents` (the writer's) or `Private` (the app's). */
export interface FileStore {
    /** For files that the app wrote, which are UTF-8. */
    readText(path: string): Promise<string>;
    readBytes(path: string): Promise<Uint8Array>;
    /** Makes any missing folders. A kill can leave the file half-written. */
    write(path: string, text: string): Promise<void>;
    /** Makes any missing folders, and replaces a file at `to`. A kill can leave that one deleted and this one unmoved. */
    move(from: string, to: string): Promise<void>;
    /** Removes a file or a whole folder, if it is there. */
    remove(path: string): Promise<void>;
    /** Null when no file is there. */
    info(path: string): Promise<FileInfo | null>;
    /** Empty when no folder is there. */
    list(folder: string): Promise<{ files: FileInfo[]; folders: string[] }>;
}

/** Changes whenever the file does, so that an unchanged file need not be read. */
export const stampOf = (file: FileInfo | null): string | null => file && `${file.size}@${file.modifiedAt}`;

/** The SHA-256 of a text as UTF-8, in hex. */
export type Sha256 = (text: string) => Promise<string>;
