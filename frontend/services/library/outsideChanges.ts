import type { Chapter, ChapterKey, Novel } from "@inkpace/shared/model";
import {
    compareNaturally,
    fileNameOf,
    isChapterFileName,
    MANIFEST_NAME,
    titleFromFileName,
} from "@inkpace/shared/names";
import { readOutsideFile, refuseIfTooLarge } from "@inkpace/shared/outsideFile";
import { Refusal } from "@inkpace/shared/Refusal";
import { countWords } from "@inkpace/shared/words";
import { stampOf, type FileInfo } from "@/storage/FileStore";
import { inParallel } from "@/storage/inParallel";
import { inDocuments, parkedName } from "@/storage/paths";
import { failureMessage } from "../failureMessage";
import { chapterIn, type Shelf } from "./shelf";

export const chapterFilesAmong = <File extends { name: string }>(files: readonly File[]): File[] =>
    files.filter(({ name }) => isChapterFileName(name)).sort((a, b) => compareNaturally(a.name, b.name));

/** Reads files that the app has not seen as they are now. Those that hold no text are reported and left out. */
export async function readUnseenFiles(
    shelf: Shelf,
    { id: projectId, folderName }: Novel["project"],
    unseen: readonly FileInfo[]
) {
    const read = await inParallel(unseen, async (file) => {
        try {
            refuseIfTooLarge(file.name, file.size);
            const filePath = `${folderName}/${file.name}`;
            const bytes = await shelf.files.readBytes(inDocuments(filePath));
            const text = readOutsideFile(file.name, bytes);
            const facts = {
                filePath,
                fileStamp: stampOf(file),
                wordCount: countWords(text),
                textHash: await shelf.sha256(text),
            };
            const isUtf8WithLf = text === new TextDecoder("utf-8", { ignoreBOM: true }).decode(bytes);
            return [{ name: file.name, facts, textToWrite: isUtf8WithLf ? undefined : text }];
        } catch (error) {
            shelf.onNotice({ projectId, message: failureMessage(error, `read “${file.name}”`) });
            return [];
        }
    });
    return read.flat();
}

/** Brings a novel in line with its folder, reading only the files whose size or time has changed. */
export async function takeInOutsideChanges(shelf: Shelf, novel: Novel): Promise<Novel> {
    const { project } = novel;
    const { files } = await shelf.files.list(inDocuments(project.folderName));
    // iOS can list a name with its accents decomposed.
    const stamps = new Map(files.map((file) => [file.name.normalize("NFC"), stampOf(file)]));
    const byName = new Map(novel.chapters.map((chapter) => [fileNameOf(chapter.filePath), chapter]));
    const unseen = chapterFilesAmong(
        files.filter((file) => byName.get(file.name.normalize("NFC"))?.fileStamp !== stampOf(file))
    );
    const absent = new Set(novel.chapters.filter((chapter) => !stamps.has(fileNameOf(chapter.filePath))));

    const chapters = new Map(novel.chapters.map((chapter) => [chapter.id, chapter]));
    const texts = new Map<string, string>();
    const news = { changed: [] as string[], added: [] as string[], missing: [] as string[] };

    const found = await readUnseenFiles(shelf, project, unseen);
    for (const { name, facts, textToWrite } of found) {
        const inPlace = byName.get(name.normalize("NFC"));
        const known = inPlace ?? [...absent].find(({ textHash }) => textHash === facts.textHash);
        const title = known && (inPlace || name === parkedName(known.id)) ? known.title : titleFromFileName(name);
        const chapter = { ...(known ?? shelf.newChapter(project.id, title)), title, ...facts };
        chapters.set(chapter.id, chapter);
        if (textToWrite !== undefined) texts.set(chapter.id, textToWrite);
        if (known) absent.delete(known);
        if (known?.textHash !== facts.textHash) news[known ? "changed" : "added"].push(title);
    }
    for (const chapter of [...absent].filter(({ fileStamp }) => fileStamp !== null)) {
        chapters.set(chapter.id, { ...chapter, fileStamp: null, wordCount: 0 });
        news.missing.push(chapter.title);
    }

    const hasManifest = stamps.has(MANIFEST_NAME);
    if (found.length === 0 && news.missing.length === 0 && hasManifest) return novel;
    const next = await shelf.commit({
        novel: {
            ...novel,
            chapters: [...chapters.values()],
            project: hasManifest ? project : { ...project, manifestHash: "" },
        },
        texts,
    });

    const report = (titles: string[], what: string) => {
        const subject = titles.length === 1 ? `“${titles[0]}” was` : `${titles.length} chapters were`;
        if (titles.length > 0) shelf.onNotice({ projectId: project.id, message: `${subject} ${what}` });
    };
    report(news.changed, "edited outside Inkpace. You are seeing the new text.");
    report(news.added, "found in this novel’s folder and added at the end.");
    report(news.missing, "not found in this novel’s folder. Put the missing file back, or look in Earlier versions.");
    return next;
}

/** Runs work on a chapter in its project's turn, after taking in any outside change to its file. */
export function withChapter<Result>(
    shelf: Shelf,
    key: ChapterKey,
    work: (novel: Novel, chapter: Chapter) => Promise<Result>
): Promise<Result> {
    return shelf.withNovel(key.projectId, async (known) => {
        const { filePath, fileStamp } = chapterIn(known, key.id);
        const isAsKnown = stampOf(await shelf.files.info(inDocuments(filePath))) === fileStamp;
        const novel = isAsKnown ? known : await takeInOutsideChanges(shelf, known);
        return work(novel, chapterIn(novel, key.id));
    });
}

/** Reads a chapter whose file has just been checked. One that can't be read never comes back as empty. */
export async function readChapterFile({ files }: Shelf, chapter: Chapter): Promise<string> {
    const path = inDocuments(chapter.filePath);
    const stamp = stampOf(await files.info(path));
    if (stamp === null) {
        throw new Refusal(
            `The file for “${chapter.title}” is missing. Put it back, restore an earlier version, or delete the chapter.`
        );
    }
    return stamp === chapter.fileStamp
        ? files.readText(path)
        : readOutsideFile(fileNameOf(path), await files.readBytes(path));
}
