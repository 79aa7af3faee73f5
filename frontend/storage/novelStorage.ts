import type { Novel } from "@inkpace/shared/model";
import type { Databases } from "./Database";
import { noSteps, type FileSteps } from "./fileSteps";
import type { FileStore, Sha256 } from "./FileStore";
import { partOf, type OnProgress } from "./inParallel";
import { createJournal, workFolderOf, type JournalEntry } from "./journal";
import { openRecords } from "./openRecords";
import { inDocuments, privateFolderOf } from "./paths";
import { stageChange, type NovelChange } from "./stageChange";

export interface StorageAdapters {
    files: FileStore;
    databases: Databases;
    sha256: Sha256;
}

export type NovelStorage = Awaited<ReturnType<typeof openNovelStorage>>;

/**
 * Keeps each novel's folder and rows in step: a change happens wholly or not at all, wherever it is cut short.
 * Callers make one change to a project at a time.
 */
export async function openNovelStorage(adapters: StorageAdapters) {
    const { files, databases, sha256 } = adapters;
    const records = await openRecords(databases, files);
    const journal = createJournal(files, sha256);
    const novels = new Map(records.novels.map((novel) => [novel.project.id, novel]));
    const interrupted = new Set(await journal.interruptedProjects());
    const unfinished = new Map<string, JournalEntry>();

    function accept(entry: JournalEntry) {
        unfinished.set(entry.projectId, entry);
        if (entry.novel) novels.set(entry.projectId, entry.novel);
        else novels.delete(entry.projectId);
    }

    /** Finishes what was decided earlier. It throws only while the files are not yet as the novel says. */
    async function settle(projectId: string, onProgress?: OnProgress): Promise<void> {
        if (interrupted.has(projectId)) {
            const found = await journal.latest(projectId);
            if (found) accept(found);
            else await journal.clear(projectId);
            interrupted.delete(projectId);
        }
        const entry = unfinished.get(projectId);
        if (!entry) return;

        await journal.carryOut(entry, onProgress);
        try {
            await (entry.novel ? records.save(entry.novel) : records.remove(projectId));
            await journal.clear(projectId);
            unfinished.delete(projectId);
        } catch {
            // The text is in its files and the rest is in the entry, which stays until the database takes it.
        }
    }

    async function decide(
        projectId: string,
        stage: (workFolder: string) => Promise<FileSteps & { novel: Novel | null }>,
        onProgress?: OnProgress
    ) {
        const place = { projectId, number: (unfinished.get(projectId)?.number ?? 0) + 1 };
        try {
            const entry: JournalEntry = { format: 1, ...place, ...(await stage(workFolderOf(place))) };
            await journal.write(entry);
            accept(entry);
        } catch (error) {
            await files.remove(workFolderOf(place)).catch(() => undefined);
            throw error;
        }
        await settle(projectId, onProgress);
    }

    return {
        novels: novels as ReadonlyMap<string, Novel>,
        settle,
        unsettled: (): string[] => [...interrupted, ...unfinished.keys()],

        save({ onProgress, ...change }: NovelChange): Promise<void> {
            const { id } = change.novel.project;
            const staged = change.texts ? 0.6 : 0;
            return decide(
                id,
                (folder) =>
                    stageChange(adapters, folder, novels.get(id), {
                        ...change,
                        onProgress: partOf(onProgress, 0, staged),
                    }),
                partOf(onProgress, staged, 1)
            );
        },

        remove({ project }: Novel): Promise<void> {
            const removes = [inDocuments(project.folderName), privateFolderOf(project.id)];
            return decide(project.id, async () => ({ ...noSteps(), removes, novel: null }));
        },
    };
}
