import { BATCH_BYTES } from "@inkpace/shared/backupFiles";
import { MANIFEST_NAME } from "@inkpace/shared/names";
import pLimit from "p-limit";
import { Problem } from "../../problem";
import type { Draft } from "../../storage/ledgers";
import { sha256 } from "../../storage/secrets";
import type { Folder } from "./folder";
import { losesMuch } from "./loss";
import type { CloudFile, Write } from "./plan";
import { partsOf, type WantedFile } from "./types";

const PARTS_AT_ONCE = 8;

/** Puts one round's texts into the folder, keeping whatever they would otherwise destroy. */
export function createWriter(folder: Folder, texts: readonly Buffer[], drafts: readonly Draft[]) {
    const supplied = new Map(texts.map((bytes) => [sha256(bytes), bytes]));
    const lacks = (hash: string) => !supplied.has(hash) && !folder.hasPart(hash);

    async function joinParts(wanted: WantedFile): Promise<Buffer> {
        const mismatch = () => new Problem("badRequest", { detail: "A file's text does not fit its hash or size" });
        let room = wanted.size;
        const parts = await pLimit(PARTS_AT_ONCE).map(partsOf(wanted), async (hash) => {
            if (room < 0) throw mismatch();
            const part = supplied.get(hash) ?? (await folder.readPart(hash, BATCH_BYTES));
            room -= part.length;
            return part;
        });
        if (room !== 0) throw mismatch();
        const bytes = Buffer.concat(parts);
        if (sha256(bytes) !== wanted.hash) throw mismatch();
        return bytes;
    }

    /** Only this device's own draft of the same chapter may go, and the bytes themselves must prove that. */
    async function worthKeeping(old: CloudFile, wanted: WantedFile, newBytes: Buffer): Promise<boolean> {
        const ownDrafts = drafts.filter(
            ({ size, chapterId }) =>
                size === old.size && (!chapterId || !wanted.chapterId || chapterId === wanted.chapterId)
        );
        if (ownDrafts.length === 0 && old.size > 0) return true;
        const oldBytes = await folder.read(old);
        if (oldBytes.length === 0) return false;
        const oldHash = sha256(oldBytes);
        if (!ownDrafts.some(({ hash }) => hash === oldHash)) return true;
        return wanted.name !== MANIFEST_NAME && losesMuch(oldBytes, newBytes);
    }

    return {
        canWrite: (wanted: WantedFile) => !partsOf(wanted).some(lacks),

        /** The parts of these files that came with this round, and would be gone by the next. */
        unsavedParts(writes: readonly Write[]): [hash: string, bytes: Buffer][] {
            const needed = new Set(writes.flatMap(({ wanted }) => wanted.parts ?? []));
            return [...supplied].filter(([hash]) => needed.has(hash) && !folder.hasPart(hash));
        },

        /** Does the slow, harmless part of a write, and returns the step that makes it visible. */
        async prepare({ wanted, over }: Write): Promise<() => Promise<void>> {
            const bytes = await joinParts(wanted);
            const [scratchFile, keepOld] = await Promise.all([
                folder.writeScratch(bytes),
                over && worthKeeping(over, wanted, bytes),
            ]);
            return async () => {
                if (over && keepOld) await folder.copyToEarlier(over);
                await folder.putInPlace(scratchFile, wanted, over);
            };
        },
    };
}
