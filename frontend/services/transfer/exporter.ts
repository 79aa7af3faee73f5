import { combineChapters } from "@inkpace/shared/combinedFile";
import type { Project } from "@inkpace/shared/model";
import { fileStem } from "@inkpace/shared/names";
import { partOf, type OnProgress } from "@/storage/inParallel";
import type { Adapters } from "../adapters";
import type { Library } from "../library/openLibrary";
import type { Desk } from "../writing/desk";
import { exportToFolder } from "./exportToFolder";
import { projectFiles } from "./projectFiles";

export interface ExportResult {
    chapterCount: number;
    /** Files that the writer had edited in the folder, and that were left as they are. */
    leftAlone: string[];
}

export function createExporter(adapters: Adapters, library: Library, desk: Desk) {
    const { exportTarget: target, sharing } = adapters;

    async function savedManuscript(project: Project, onProgress?: OnProgress) {
        await desk.saveOrRefuse();
        return library.readManuscript(project.id, { onProgress });
    }

    return {
        /** Null when the writer cancels the folder picker. */
        async exportToComputer(
            project: Project,
            pickAgain: boolean,
            onProgress?: OnProgress
        ): Promise<ExportResult | null> {
            // A browser shows its picker only straight after a tap, so this comes before any other waiting.
            const folder = "open" in target ? await target.open(project.folderName, pickAgain) : undefined;
            if (folder === null) return null;

            // Where Documents is itself the shared folder, saving and reading every file back is the whole export.
            const manuscript = await savedManuscript(project, partOf(onProgress, 0, 0.3));
            const wanted = projectFiles(manuscript);
            const onCopied = partOf(onProgress, 0.3, 1);
            if (target.kind === "downloads") {
                for (const [index, file] of wanted.entries()) {
                    await target.download(file);
                    onCopied((index + 1) / wanted.length);
                }
            }
            const leftAlone = folder
                ? await exportToFolder(adapters, { projectId: project.id, wanted }, folder, onCopied)
                : [];
            return { chapterCount: manuscript.chapters.length, leftAlone };
        },

        async shareFile(project: Project, onProgress?: OnProgress): Promise<void> {
            const { chapters } = await savedManuscript(project, onProgress);
            await sharing.shareFile({
                name: combinedFileName(project),
                text: combineChapters(project.title, chapters),
            });
        },
    };
}

export const combinedFileName = (project: Project): string => `${fileStem(project.title.replace(/^\.+/, ""))}.txt`;
