import { BATCH_BYTES, folderProblem, READ_PIECES } from "@inkpace/shared/backupFiles";
import { MANIFEST_NAME } from "@inkpace/shared/names";
import { cloudText } from "@inkpace/shared/backupText";
import type { TextFile } from "@inkpace/shared/model";
import { utf8Length } from "@inkpace/shared/plainText";
import type { Sha256 } from "@/storage/FileStore";
import { BackupError, type CloudFolder } from "../services/backup/BackupService";
import { inBatches, totalSize } from "./batches";
import type { Call } from "./client";
import { failure, isFailure } from "./failures";

const ATTEMPTS = 3;
/** They share the link, and each must still finish inside the timeout. */
const FOLDERS_AT_ONCE = 3;

type Listed = { name: string; size: number };

function piecesOf({ name, bytes }: { name: string; bytes: Uint8Array }) {
    return Array.from({ length: Math.ceil(bytes.length / BATCH_BYTES) }, (_, index) => {
        const offset = index * BATCH_BYTES;
        const target = bytes.subarray(offset, offset + BATCH_BYTES);
        return { name, offset, size: target.length, isLast: offset + target.length === bytes.length, target };
    });
}

/** Bytes travel and are decoded here, because a piece can end inside a character. */
async function readFiles(call: Call, folderName: string, listed: Listed[], report?: (done: number) => void) {
    if (folderProblem(folderName, listed) === "tooLarge") throw failure("tooLarge");
    const files = listed.map(({ name, size }) => ({ name, bytes: new Uint8Array(size) }));
    let received = 0;
    for (const batch of inBatches(files.flatMap(piecesOf), READ_PIECES)) {
        report?.(received / totalSize(listed));
        const pieces = batch.map(({ name, offset, size, isLast }) => ({ name, offset, size, isLast }));
        let rest = await call("post", "/v1/restore/pieces", { folderName, pieces });
        if (rest.length !== totalSize(batch)) throw failure("serviceFailed");
        received += rest.length;
        for (const { target, size } of batch) {
            target.set(rest.subarray(0, size));
            rest = rest.subarray(size);
        }
    }
    return files;
}

function decodeFile({ name, bytes }: { name: string; bytes: Uint8Array }): TextFile {
    const text = cloudText(bytes);
    if (text !== null) return { name, text };
    throw new BackupError(
        "failed",
        `“${name}” in your cloud folder isn’t plain text. Save it as UTF-8 text or move it out, then try again.`
    );
}

/** Another device may be backing up to the folder while this one reads it. */
async function untilUnchanged<Result>(read: () => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
        try {
            return await read();
        } catch (error) {
            if (attempt === ATTEMPTS || !isFailure(error, "changed")) throw error;
        }
    }
}

export function downloadFolder(call: Call, sha256: Sha256, folderName: string, report: (done: number) => void) {
    return untilUnchanged(async (): Promise<TextFile[]> => {
        const { files: listed, version } = await call("post", "/v1/restore/contents", { folderName });
        if (listed.length === 0) throw failure("notFound");
        const files = (await readFiles(call, folderName, listed, report)).map(decodeFile);
        const texts = [];
        for (const { text } of files) texts.push({ hash: await sha256(text), size: utf8Length(text) });
        await call("post", "/v1/restore/receipt", { folderName, version, texts });
        return files;
    });
}

async function describeFolder(call: Call, folderName: string): Promise<CloudFolder[]> {
    const { files } = await call("post", "/v1/restore/contents", { folderName });
    if (files.length === 0) return [];
    const [manifest] = await readFiles(
        call,
        folderName,
        files.filter(({ name }) => name === MANIFEST_NAME)
    );
    // One damaged manifest must not hide the other novels. Restoring this one will name the file.
    return [{ folderName, manifest: manifest ? cloudText(manifest.bytes) : null }];
}

export async function listFolders(call: Call): Promise<CloudFolder[]> {
    const { folderNames } = await call("get", "/v1/restore/folders");
    const folders: CloudFolder[] = [];
    for (let start = 0; start < folderNames.length; start += FOLDERS_AT_ONCE) {
        const group = folderNames.slice(start, start + FOLDERS_AT_ONCE);
        const described = await Promise.all(group.map((name) => untilUnchanged(() => describeFolder(call, name))));
        folders.push(...described.flat());
    }
    return folders;
}
