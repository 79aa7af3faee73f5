import { sha256 } from "../../../backend/internal/storage/secrets";
import { createHttpBackupService } from "@/api/httpBackupService";
import type { CloudLogin } from "@/services/backup/BackupService";

export function memoryKeyValue() {
    const items = new Map<string, string>();
    return {
        items,
        getItem: async (key: string) => items.get(key) ?? null,
        setItem: async (key: string, value: string) => items.set(key, value),
        removeItem: async (key: string) => items.delete(key),
    };
}

/** The app's real client. Two with one `keyValue` are one phone. */
export function newDevice(baseUrl: string, { keyValue = memoryKeyValue(), timeoutMs = 20_000 } = {}) {
    const service = createHttpBackupService({ baseUrl, keyValue, timeoutMs, sha256: async (text) => sha256(text) });
    return { ...service, keyValue, token: () => [...keyValue.items.values()][0]! };
}

export async function connectedDevice(baseUrl: string, login: CloudLogin, options?: Parameters<typeof newDevice>[1]) {
    const device = newDevice(baseUrl, options);
    await device.connect(login);
    return device;
}
