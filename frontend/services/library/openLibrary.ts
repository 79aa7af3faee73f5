import type { Chapter, Novel } from "@inkpace/shared/model";
import { inParallel, type OnProgress } from "@/storage/inParallel";
import { failureMessage } from "../failureMessage";
import { chapterActions } from "./chapters";
import { chapterTextActions } from "./chapterText";
import { foundNovelActions } from "./foundNovels";
import { readChapterFile, takeInOutsideChanges } from "./outsideChanges";
import { projectActions } from "./projects";
import { openShelf, type LibraryAdapters, type Notice } from "./shelf";

export type Library = Awaited<ReturnType<typeof openLibrary>>;

/** A novel with its text, all from one moment. */
export interface Manuscript {
    novel: Novel;
    chapters: (Chapter & { text: string })[];
}

/** The writer's novels, and every way to read or change them. Opening it finishes whatever a kill cut short. */
export async function openLibrary(adapters: LibraryAdapters, onNotice: (notice: Notice) => void) {
    const shelf = await openShelf(adapters, onNotice);
    const { adoptUnknownFolders, restoreNovel } = foundNovelActions(shelf);
    await shelf.finishInterruptedWork();
    await adoptUnknownFolders();

    return {
        ...projectActions(shelf),
        ...chapterActions(shelf),
        ...chapterTextActions(shelf),
        restoreNovel,
        onChange: shelf.onChange,
        novels: (): Novel[] => [...shelf.novels.values()],
        novel: (projectId: string): Novel | undefined => shelf.novels.get(projectId),

        readManuscript: (projectId: string, options: { skipMissing?: boolean; onProgress?: OnProgress } = {}) =>
            shelf.withNovel(projectId, async (known): Promise<Manuscript> => {
                const novel = await takeInOutsideChanges(shelf, known);
                const chapters = await inParallel(
                    novel.chapters.filter(({ fileStamp }) => fileStamp || !options.skipMissing),
                    async (chapter) => ({ ...chapter, text: await readChapterFile(shelf, chapter) }),
                    options.onProgress
                );
                return { novel, chapters };
            }),

        async checkFolders(): Promise<void> {
            await shelf.finishInterruptedWork();
            for (const { project } of [...shelf.novels.values()]) {
                await shelf
                    .withNovel(project.id, (novel) => takeInOutsideChanges(shelf, novel))
                    .catch((error) =>
                        onNotice({ projectId: project.id, message: failureMessage(error, "check this novel’s folder") })
                    );
            }
        },
    };
}
