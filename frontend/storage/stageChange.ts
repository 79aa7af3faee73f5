import { writeManifest } from "@inkpace/shared/manifest";
import type { Novel } from "@inkpace/shared/model";
import { MANIFEST_NAME } from "@inkpace/shared/names";
import { arrangeChapters, type FileSteps } from "./fileSteps";
import { stampOf, type FileStore, type Sha256 } from "./FileStore";
import { inParallel, type OnProgress } from "./inParallel";
import { inDocuments } from "./paths";

export interface NovelChange {
    novel: Novel;
    /** New text, by chapter id. */
    texts?: ReadonlyMap<string, string>;
    onProgress?: OnProgress;
}

/** Writes a change's new files into a work folder, touching nothing of the writer's, and gives the steps that remain. */
export async function stageChange(
    { files, sha256 }: { files: FileStore; sha256: Sha256 },
    workFolder: string,
    before: Novel | undefined,
    { novel, texts, onProgress }: NovelChange
): Promise<FileSteps & { novel: Novel }> {
    const { chapters: arranged, steps } = arrangeChapters(before?.chapters ?? [], novel);

    const rewritten = await inParallel(
        arranged.filter(({ id }) => texts?.has(id)),
        async (chapter) => {
            const text = texts?.get(chapter.id) ?? "";
            const from = `${workFolder}/${chapter.id}.txt`;
            await files.write(from, text);
            steps.writes.push({
                from,
                to: inDocuments(chapter.filePath),
                replaces: { stamp: chapter.fileStamp, hash: chapter.textHash },
            });
            return { ...chapter, textHash: await sha256(text), fileStamp: stampOf(await files.info(from)) };
        },
        onProgress
    );
    const chapters = [...arranged];
    for (const chapter of rewritten) chapters[chapter.position - 1] = chapter;

    const { project } = novel;
    const manifest = writeManifest({ ...novel, chapters });
    const manifestHash = await sha256(manifest);
    if (manifestHash !== project.manifestHash) {
        const from = `${workFolder}/${MANIFEST_NAME}`;
        await files.write(from, manifest);
        steps.writes.push({
            from,
            to: inDocuments(project.folderName, MANIFEST_NAME),
            replaces: { stamp: null, hash: project.manifestHash },
        });
    }
    return { ...steps, novel: { ...novel, chapters, project: { ...project, manifestHash } } };
}
