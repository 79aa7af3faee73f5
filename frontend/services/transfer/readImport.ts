import type { ChapterText } from "@inkpace/shared/model";
import { compareNaturally, MANIFEST_NAME, titleFromFileName } from "@inkpace/shared/names";
import { MAX_FILE_MEGABYTES, readOutsideFile, refuseIfTooLarge } from "@inkpace/shared/outsideFile";
import { Refusal } from "@inkpace/shared/Refusal";
import { splitManuscript } from "@inkpace/shared/splitManuscript";
import { countWords } from "@inkpace/shared/words";
import { inParallel } from "@/storage/inParallel";
import type { PickedFile } from "../adapters";
import { sleep } from "../sleep";

export const MAX_IMPORTED_CHAPTERS = 2_000;

type CountedChapter = ChapterText & { wordCount: number };

export interface ImportPreview {
    chapters: CountedChapter[];
    /** The same text unsplit, where one file was split at its headings. */
    asOneChapter: (() => CountedChapter) | null;
}

const counted = (chapter: ChapterText): CountedChapter => ({ ...chapter, wordCount: countWords(chapter.text) });

const FRAME_MS = 20;
const letScreenDraw = () => sleep(FRAME_MS);

/** Reads picked files into chapters, storing nothing. */
export async function readImport(picked: readonly PickedFile[]): Promise<ImportPreview> {
    // Selecting all of an exported folder takes its manifest along.
    const files = picked
        .filter(({ name }) => name !== MANIFEST_NAME || picked.length === 1)
        .sort((a, b) => compareNaturally(a.name, b.name));
    for (const { name, size } of files) refuseIfTooLarge(name, size);
    if (
        files.length > MAX_IMPORTED_CHAPTERS ||
        files.reduce((sum, { size }) => sum + size, 0) > 5 * MAX_FILE_MEGABYTES * 2 ** 20
    ) {
        throw new Refusal("That is more than one import can take. Bring the files in a few at a time.");
    }

    await letScreenDraw();
    const texts = await inParallel(files, async ({ name, readBytes }) => ({
        title: titleFromFileName(name),
        text: readOutsideFile(name, await readBytes()),
    }));
    if (!texts.some(({ text }) => /\S/.test(text))) {
        throw new Refusal(
            `${files.length === 1 ? `“${files[0]?.name}” is` : "These files are"} empty. There is nothing to import.`
        );
    }

    await letScreenDraw();
    const single = texts.length === 1 ? texts[0] : undefined;
    const split = single ? splitManuscript(single) : texts;
    if (split.length > MAX_IMPORTED_CHAPTERS) {
        throw new Refusal(
            "This file has more headings than one import can take. Split it into smaller files and import those."
        );
    }

    await letScreenDraw();
    return { chapters: split.map(counted), asOneChapter: single && split.length > 1 ? () => counted(single) : null };
}
