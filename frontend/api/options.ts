import type { KeyValueStore } from "@/services/adapters";
import type { Sha256 } from "@/storage/FileStore";

export const TIMEOUT_MS = 20_000;

export interface HttpBackupOptions {
    baseUrl: string;
    /** Holds the device token and nothing else. */
    keyValue: KeyValueStore;
    sha256: Sha256;
    /** For each request; a backup or a restore makes as many as it needs. */
    timeoutMs?: number;
}
