import pLimit from "p-limit";
import { BackupError, type BackupService } from "../services/backup/BackupService";
import { createCall, type Call } from "./client";
import { downloadFolder, listFolders } from "./download";
import { checkedFiles, checkedLogin, failure, isFailure } from "./failures";
import { TIMEOUT_MS, type HttpBackupOptions } from "./options";
import { uploadFolder } from "./upload";

const TOKEN_KEY = "inkpace.deviceToken";

/** Even a fault in the phone's own storage reaches the writer as a sentence. */
async function explained<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
        return await work();
    } catch (error) {
        throw error instanceof BackupError ? error : Object.assign(failure("appFailed"), { cause: error });
    }
}

/** Reports 0, then never less than before, then 1 on success. */
async function withProgress<Result>(
    onProgress: ((done: number) => void) | undefined,
    work: (report: (done: number) => void) => Promise<Result>
): Promise<Result> {
    let furthest = 0;
    const report = (done: number) => onProgress?.((furthest = Math.max(furthest, done)));
    report(0);
    const result = await work(report);
    report(1);
    return result;
}

export function createHttpBackupService(options: HttpBackupOptions): BackupService {
    const { baseUrl, keyValue, sha256, timeoutMs = TIMEOUT_MS } = options;
    const callWith = (token?: string) => createCall(baseUrl, timeoutMs, token);
    // So that an older backup never lands after a newer one, and requests don't share a slow link.
    const inTurn = pLimit(1);

    // A login that the server cannot be told to drop expires there unused.
    const revoke = (token: string | null) => token && callWith(token)("delete", "/v1/connection").catch(() => {});

    const asDevice = <Result>(work: (call: Call) => Promise<Result>) =>
        explained(async () => {
            const token = await keyValue.getItem(TOKEN_KEY);
            if (!token) throw failure("refused");
            try {
                return await work(callWith(token));
            } catch (error) {
                if (!isFailure(error, "refused")) throw error;
                // A writer who has connected again meanwhile must not be disconnected by the old token's fate.
                const current = await keyValue.getItem(TOKEN_KEY);
                if (current && current !== token) throw failure("serviceFailed");
                await keyValue.removeItem(TOKEN_KEY);
                throw error;
            }
        });

    return {
        connect: (login) =>
            explained(async () => {
                const { token, accountLabel } = await callWith()("post", "/v1/connection", checkedLogin(login));
                const replaced = await keyValue.getItem(TOKEN_KEY);
                await keyValue.setItem(TOKEN_KEY, token);
                await revoke(replaced);
                return { accountLabel };
            }),

        disconnect: () =>
            explained(async () => {
                const token = await keyValue.getItem(TOKEN_KEY);
                await keyValue.removeItem(TOKEN_KEY);
                await revoke(token);
            }),

        async status() {
            try {
                const { accountLabel } = await asDevice((call) => call("get", "/v1/connection"));
                return { connected: true, accountLabel };
            } catch (error) {
                if (isFailure(error, "refused")) return { connected: false };
                throw error;
            }
        },

        async upload(folderName, files, onProgress) {
            const project = checkedFiles(folderName, files);
            await withProgress(onProgress, (report) =>
                inTurn(() => asDevice((call) => uploadFolder(call, sha256, folderName, project, report)))
            );
        },

        list: () => asDevice(listFolders),

        download: (folderName, onProgress) =>
            withProgress(onProgress, (report) => asDevice((call) => downloadFolder(call, sha256, folderName, report))),
    };
}
