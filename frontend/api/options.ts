export const TIMEOUT_MS = 20_000;

/** The part of AsyncStorage that backup needs. */
export interface KeyValue {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<unknown>;
    removeItem(key: string): Promise<unknown>;
}

/** SHA-256 of the text as UTF-8, in hex. */
export type Sha256 = (text: string) => Promise<string>;

export interface HttpBackupOptions {
    baseUrl: string;
    /** Holds the device token and nothing else. */
    keyValue: KeyValue;
    sha256: Sha256;
    /** For each request; a backup or a restore makes as many as it needs. */
    timeoutMs?: number;
}
