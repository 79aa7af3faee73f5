import type { StorageLogin } from "@inkpace/shared/backupLogin";

/** Plain names, from the top of the writer's storage down. */
export type Path = readonly string[];

export interface DriveEntry {
    name: string;
    isFolder: boolean;
    size: number;
    /** Nearly always differs after a write. It may spare a read, but never justifies an overwrite. */
    stamp: string;
}

/** A writer's storage, in any protocol. Calls fail with a `Problem`, and none is ever repeated. */
export interface CloudDrive {
    list(folder: Path): Promise<DriveEntry[]>;
    describe(file: Path): Promise<DriveEntry>;
    /** Fewer bytes than `length` where the file ends sooner. */
    read(file: Path, offset: number, length: number): Promise<Buffer>;
    /** May leave part of a file when interrupted, so it is only for scratch names. */
    write(file: Path, bytes: Buffer): Promise<void>;
    /** Fails as `changed` when the target exists, unless `overwrite` is set. */
    move(from: Path, to: Path, options?: { overwrite: boolean }): Promise<void>;
    copy(from: Path, to: Path): Promise<void>;
    remove(file: Path): Promise<void>;
    /** Makes its parents too, and accepts a folder that exists. */
    makeFolder(folder: Path): Promise<void>;
}

export interface CloudProtocol {
    /** Tries the login, and returns it with the address at which the files really are. */
    locate(login: StorageLogin): Promise<StorageLogin>;
    open(login: StorageLogin): CloudDrive;
    close(): void;
}
