import type { Novel } from "@inkpace/shared/model";
import type { FileSteps, Move } from "./fileSteps";
import { stampOf, type FileStore, type Sha256 } from "./FileStore";
import { inParallel, partOf, type OnProgress } from "./inParallel";
import { WORK } from "./paths";

/** A change that has been decided. Once its entry is whole on disk, it is carried out: now, or at the next launch. */
export interface JournalEntry extends FileSteps {
    format: 1;
    projectId: string;
    /** Above 1 when it follows an entry that the database has not taken yet. */
    number: number;
    /** The novel as it will be; null when it is being deleted. */
    novel: Novel | null;
}

// The entry's file name says which half of its steps is under way.
const FREEING = "freeing.json";
const TAKING = "taking.json";

export const workFolderOf = ({ projectId, number }: Pick<JournalEntry, "projectId" | "number">): string =>
    `${WORK}/${projectId}/${number}`;

function parseWhole(text: string): JournalEntry | null {
    try {
        return JSON.parse(text) as JournalEntry;
    } catch {
        return null;
    }
}

export function createJournal(files: FileStore, sha256: Sha256) {
    async function setAside(path: string) {
        for (let copy = 1; ; copy++) {
            const aside = path.replace(/\.txt$/, ` (changed elsewhere${copy > 1 ? ` ${copy}` : ""}).txt`);
            if (!(await files.info(aside))) return files.move(path, aside);
        }
    }

    /** Skips a move that has been made, and never overwrites a file that the app has not seen. */
    async function moveOnce({ from, to, replaces }: Move) {
        if (!(await files.info(from))) return;
        const occupant = await files.info(to);
        if (occupant && stampOf(occupant) !== replaces?.stamp) {
            const hash = await files.readText(to).then(sha256, () => null);
            if (hash !== replaces?.hash) await setAside(to);
        }
        await files.move(from, to);
    }

    return {
        write(entry: JournalEntry): Promise<void> {
            const half = entry.removes.length + entry.parks.length > 0 ? FREEING : TAKING;
            return files.write(`${workFolderOf(entry)}/${half}`, JSON.stringify(entry));
        },

        async carryOut(entry: JournalEntry, onProgress?: OnProgress): Promise<void> {
            const folder = workFolderOf(entry);
            if (entry.number > 1) await files.remove(workFolderOf({ ...entry, number: entry.number - 1 }));
            if (await files.info(`${folder}/${FREEING}`)) {
                await inParallel(entry.removes, (path) => files.remove(path));
                await inParallel(entry.parks, moveOnce, partOf(onProgress, 0, 0.1));
                await files.move(`${folder}/${FREEING}`, `${folder}/${TAKING}`);
            }
            const renamed = 0.1 + (0.9 * entry.renames.length) / (entry.renames.length + entry.writes.length);
            await inParallel(entry.renames, moveOnce, partOf(onProgress, 0.1, renamed));
            await inParallel(entry.writes, moveOnce, partOf(onProgress, renamed, 1));
        },

        clear: (projectId: string): Promise<void> => files.remove(`${WORK}/${projectId}`),

        interruptedProjects: async (): Promise<string[]> => (await files.list(WORK)).folders,

        /** The project's latest whole entry. A half-written one was never decided. */
        async latest(projectId: string): Promise<JournalEntry | null> {
            const { folders } = await files.list(`${WORK}/${projectId}`);
            for (const number of folders.map(Number).sort((a, b) => b - a)) {
                for (const path of [FREEING, TAKING].map((half) => `${workFolderOf({ projectId, number })}/${half}`)) {
                    const entry = (await files.info(path)) && parseWhole(await files.readText(path));
                    if (entry) return entry;
                }
            }
            return null;
        },
    };
}
