import { checkedFiles, checkedLogin, failure } from "@/api/failures";
import { TIMEOUT_MS } from "@/api/options";
import type { BackupService, CloudLogin } from "@/services/backup/BackupService";
import { compareNaturally, MANIFEST_NAME } from "@inkpace/shared/names";
import { accountLabelOf } from "@inkpace/shared/backupLogin";
import type { TextFile } from "@inkpace/shared/model";
import type { KeyValueStore } from "@/services/adapters";

export const BACKUP_MODES = ["ok", "offline", "slow", "refused", "error"] as const;
export type BackupMode = (typeof BACKUP_MODES)[number];

export const FAKE_LOGIN: CloudLogin = { address: "cloud.example.com", username: "writer", password: "lighthouse" };
/** Answers, but not as WebDAV. Any other host is unreachable. */
export const FAKE_WEBSITE = "www.example.com";

const ACCOUNT_KEY = "inkpace.dev.fakeBackupAccount";

export interface FakeBackup extends BackupService {
    mode(): BackupMode;
    setMode(mode: BackupMode): void;
    files(folderName: string): TextFile[];
}

export interface FakeBackupOptions {
    /** How long the `slow` mode takes to fail. */
    timeoutMs?: number;
    /** Keeps the connection, though not the files, across a reload. */
    keyValue?: KeyValueStore;
}

function signIn(typed: CloudLogin): string {
    const login = checkedLogin(typed);
    const { protocol, host } = new URL(login.address);
    if (protocol !== "https:") throw failure("badAddress");
    if (host === FAKE_WEBSITE) throw failure("notWebDav");
    if (host !== FAKE_LOGIN.address) throw failure("unreachable");
    if (login.username !== FAKE_LOGIN.username || login.password !== FAKE_LOGIN.password) {
        throw failure("wrongPassword");
    }
    return accountLabelOf(login);
}

/** Cloud storage in memory, with the real service's checks and messages. */
export function createFakeBackup({ timeoutMs = TIMEOUT_MS, keyValue }: FakeBackupOptions = {}): FakeBackup {
    const folders = new Map<string, TextFile[]>();
    let mode: BackupMode = "ok";
    let accountInMemory: string | null = null;

    const files = (folderName: string) => (folders.get(folderName) ?? []).map(({ name, text }) => ({ name, text }));
    const account = async () => (keyValue ? keyValue.getItem(ACCOUNT_KEY) : accountInMemory);

    async function disconnect() {
        accountInMemory = null;
        await keyValue?.removeItem(ACCOUNT_KEY);
    }

    async function reachService() {
        if (mode === "offline") throw failure("offline");
        if (mode === "error") throw failure("serviceFailed");
        if (mode === "slow") {
            await new Promise((resolve) => setTimeout(resolve, timeoutMs));
            throw failure("timeout");
        }
    }

    async function reachStorage() {
        if (mode === "refused") await disconnect();
        if ((await account()) === null) throw failure("refused");
        await reachService();
    }

    return {
        mode: () => mode,
        setMode(next) {
            mode = next;
        },
        files,
        disconnect,
        async connect(login) {
            await reachService();
            const accountLabel = signIn(login);
            if (mode === "refused") throw failure("wrongPassword");
            accountInMemory = accountLabel;
            await keyValue?.setItem(ACCOUNT_KEY, accountLabel);
            return { accountLabel };
        },
        async status() {
            if (mode === "refused") await disconnect();
            const accountLabel = await account();
            if (accountLabel === null) return { connected: false };
            await reachService();
            return { connected: true, accountLabel };
        },
        async upload(folderName, uploaded, onProgress) {
            const checked = checkedFiles(folderName, uploaded);
            onProgress?.(0);
            await reachStorage();
            folders.set(
                folderName,
                checked.sort((a, b) => compareNaturally(a.name, b.name))
            );
            onProgress?.(1);
        },
        async list() {
            await reachStorage();
            return [...folders.keys()].sort().map((folderName) => ({
                folderName,
                manifest: files(folderName).find(({ name }) => name === MANIFEST_NAME)?.text ?? null,
            }));
        },
        async download(folderName, onProgress) {
            onProgress?.(0);
            await reachStorage();
            if (!folders.has(folderName)) throw failure("notFound");
            onProgress?.(1);
            return files(folderName);
        },
    };
}
