import type { TextFile } from "@inkpace/shared/model";
import { Refusal } from "@inkpace/shared/Refusal";

export interface CloudLogin {
    address: string;
    username: string;
    password: string;
}

export type ConnectionState = { connected: true; accountLabel: string } | { connected: false };

export interface BackupFile extends TextFile {
    /** Tells a chapter that was renamed and edited from one that was deleted. */
    chapterId?: string;
}

export interface CloudFolder {
    folderName: string;
    /** The text of its `project.txt`, or null where a first backup stopped before that file. */
    manifest: string | null;
}

/** The writer's cloud storage. Calls fail with a `BackupError`; progress runs from 0 to 1. */
export interface BackupService {
    connect(login: CloudLogin): Promise<{ accountLabel: string }>;
    disconnect(): Promise<void>;
    status(): Promise<ConnectionState>;
    /** Makes the cloud folder match `files`, which are the whole project. Only changed files travel. */
    upload(folderName: string, files: readonly BackupFile[], onProgress?: (done: number) => void): Promise<void>;
    list(): Promise<CloudFolder[]>;
    download(folderName: string, onProgress?: (done: number) => void): Promise<TextFile[]>;
}

export type BackupFailure =
    | "offline"
    | "timeout"
    /** A 401 or 403: the writer must connect again. */
    | "refused"
    | "wrongPassword"
    | "unreachable"
    | "notWebDav"
    | "badAddress"
    | "failed";

export class BackupError extends Refusal {
    constructor(
        readonly kind: BackupFailure,
        message: string
    ) {
        super(message);
    }
}
