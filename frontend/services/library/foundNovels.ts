import type { Chapter, Novel, TextFile } from "@inkpace/shared/model";
import {
    chapterFileName,
    fitTitle,
    folderNameFor,
    MANIFEST_NAME,
    nameKey,
    titleFromFileName,
} from "@inkpace/shared/names";
import { decodeText } from "@inkpace/shared/outsideText";
import { normalizeText } from "@inkpace/shared/plainText";
import { readManifest, type Manifest } from "@inkpace/shared/readManifest";
import { countWords } from "@inkpace/shared/words";
import type { OnProgress } from "@/storage/inParallel";
import { DOCUMENTS, inDocuments } from "@/storage/paths";
import { failureMessage } from "../failureMessage";
import { chapterFilesAmong, readUnseenFiles } from "./outsideChanges";
import { emptyNovel } from "./projects";
import type { Shelf } from "./shelf";

interface FoundFile {
    name: string;
    facts: Partial<Chapter>;
    textToWrite: string | undefined;
}

/** Makes novels from project folders: those in Documents that the database lacks, and those in a backup. */
export function foundNovelActions(shelf: Shelf) {
    function novelFrom(manifest: Manifest, id: string, changes: Partial<Novel["project"]>): Novel {
        const { settings, createdAt, tallies, milestones, sprints, friends } = manifest;
        const novel = emptyNovel(
            id,
            { ...settings, ...(createdAt && { createdAt }), ...changes },
            shelf.calendar.now()
        );
        return { ...novel, tallies, milestones, sprints, friends };
    }

    function add(novel: Novel, manifest: Manifest, found: FoundFile[], onProgress?: OnProgress): Promise<Novel> {
        const { id } = novel.project;
        const listed = new Map(manifest.chapters.map((one) => [chapterFileName(one.position, one.title), one]));
        const texts = new Map<string, string>();
        const usedIds = new Set<string>();
        const chapters = found.map(({ name, facts, textToWrite }) => {
            const entry = listed.get(name.normalize("NFC"));
            const chapter = { ...shelf.newChapter(id, entry?.title ?? titleFromFileName(name)), ...facts };
            // Its old id leads back to its earlier versions.
            if (entry?.id && id === manifest.id && !usedIds.has(entry.id)) chapter.id = entry.id;
            usedIds.add(chapter.id);
            if (textToWrite !== undefined) texts.set(chapter.id, textToWrite);
            return chapter;
        });
        return shelf.inTurn(id, () => shelf.commit({ novel: { ...novel, chapters }, texts, onProgress }));
    }

    const freeId = ({ id }: Manifest) => (id && !shelf.novels.has(id) ? id : shelf.newId());
    const isKnown = (folderName: string) =>
        [...shelf.novels.values()].some(({ project }) => project.folderName === folderName);

    async function adoptFolder(folderName: string): Promise<Novel | null> {
        const { files } = await shelf.files.list(inDocuments(folderName));
        const hasManifest = files.some(({ name }) => name === MANIFEST_NAME);
        if (!hasManifest && !files.some(({ name }) => /^\d+ - .*\.txt$/.test(name))) return null;

        // A manifest that is no longer text must not keep the chapters from the writer.
        const bytes = hasManifest
            ? await shelf.files.readBytes(inDocuments(folderName, MANIFEST_NAME))
            : new Uint8Array();
        const text = await Promise.resolve(bytes)
            .then(decodeText)
            .catch(() => "");
        const manifest = readManifest(text, folderName, shelf.calendar.today());
        const novel = novelFrom(manifest, freeId(manifest), { folderName, manifestHash: await shelf.sha256(text) });
        return add(novel, manifest, await readUnseenFiles(shelf, novel.project, chapterFilesAmong(files)));
    }

    return {
        /** This is also how a lost or damaged database is rebuilt. */
        async adoptUnknownFolders(): Promise<void> {
            const tell = (message: string) => shelf.onNotice({ projectId: null, message });
            const titles: string[] = [];
            for (const folderName of (await shelf.files.list(DOCUMENTS)).folders) {
                if (folderName.startsWith(".") || isKnown(folderName)) continue;
                try {
                    const novel = await adoptFolder(folderName);
                    if (novel) titles.push(novel.project.title);
                } catch (error) {
                    tell(failureMessage(error, `open the folder “${folderName}”`));
                }
            }
            if (titles.length === 1) tell(`“${titles[0]}” was rebuilt from its files.`);
            if (titles.length > 1) tell(`${titles.length} novels were rebuilt from their files.`);
        },

        /** Where the novel is still on this device, the backup comes back beside it as a copy. */
        async restoreNovel(backupFolder: string, files: readonly TextFile[], onProgress?: OnProgress): Promise<Novel> {
            const manifestText = files.find(({ name }) => name === MANIFEST_NAME)?.text ?? "";
            const manifest = readManifest(manifestText, backupFolder, shelf.calendar.today());
            const { folders } = await shelf.files.list(DOCUMENTS);
            const isCopy = isKnown(backupFolder) || folders.some((folder) => nameKey(folder) === nameKey(backupFolder));

            const id = isCopy ? shelf.newId() : freeId(manifest);
            const title = fitTitle(manifest.settings.title, isCopy ? " (restored)" : "");
            const folderName = isCopy || !/^[\w-]+$/.test(backupFolder) ? folderNameFor(title, id) : backupFolder;
            const found = chapterFilesAmong(files).map(({ name, text }) => ({
                name,
                facts: { wordCount: countWords(text), caret: text.length },
                textToWrite: normalizeText(text),
            }));
            return add(novelFrom(manifest, id, { title, folderName }), manifest, found, onProgress);
        },
    };
}
