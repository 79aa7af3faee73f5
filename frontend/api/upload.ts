import { BATCH_BYTES, BATCH_TEXTS } from "@inkpace/shared/backupFiles";
import { utf8Length } from "@inkpace/shared/plainText";
import type { Sha256 } from "@/storage/FileStore";
import { inBatches, totalSize } from "./batches";
import type { Call } from "./client";
import { failure, type SizedFile } from "./failures";

/** A UTF-16 unit takes at most three bytes, so a part always fits a batch. */
const PART_UNITS = Math.floor(BATCH_BYTES / 3);
/** For progress: one step in the storage takes about as long as sending this much. */
const STEP_BYTES = 4096;
const MAX_SETBACKS = 6;

function splitText(text: string): string[] {
    const parts: string[] = [];
    for (let start = 0; start < text.length;) {
        const splitsPair = (text.codePointAt(start + PART_UNITS - 1) ?? 0) > 0xffff;
        const end = start + PART_UNITS - (splitsPair ? 1 : 0);
        parts.push(text.slice(start, end));
        start = end;
    }
    return parts;
}

/** The project as hashes, and the text behind each hash that the server might ask for. */
async function describe(project: readonly SizedFile[], sha256: Sha256) {
    const pieces = new Map<string, { text: string; size: number }>();
    async function offer(text: string, size = utf8Length(text)) {
        const hash = await sha256(text);
        pieces.set(hash, { text, size });
        return hash;
    }

    const files = [];
    for (const { name, chapterId, text, size } of project) {
        const parts = size > BATCH_BYTES ? await Promise.all(splitText(text).map((part) => offer(part))) : undefined;
        files.push({ name, chapterId, size, parts, hash: await (parts ? sha256(text) : offer(text, size)) });
    }
    return { files, pieces };
}

/** Sends rounds, each with some of the text that the last one lacked, until the folder matches. */
export async function uploadFolder(
    call: Call,
    sha256: Sha256,
    folderName: string,
    project: readonly SizedFile[],
    report: (done: number) => void
): Promise<void> {
    const { files, pieces } = await describe(project, sha256);
    let texts: string[] = [];
    let workBefore = Infinity;
    let mostWork = 0;
    for (let setbacks = 0; setbacks < MAX_SETBACKS;) {
        const { stepsLeft, missing } = await call("post", "/v1/backup/round", { folderName, files, texts });
        if (stepsLeft === 0) return;

        const wanted = missing.flatMap((hash) => pieces.get(hash) ?? []);
        texts = inBatches(wanted, BATCH_TEXTS)[0]?.map(({ text }) => text) ?? [];
        const work = totalSize(wanted) + stepsLeft * STEP_BYTES;
        if (work >= workBefore) setbacks++;
        workBefore = work;
        mostWork = Math.max(mostWork, work);
        report(1 - work / mostWork);
    }
    throw failure("changed");
}
