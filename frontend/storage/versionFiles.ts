import type { Chapter, ChapterKey } from "@inkpace/shared/model";
import { versionsToDrop, type Version } from "@inkpace/shared/versions";
import type { FileStore } from "./FileStore";
import { versionsFolderOf } from "./paths";

export type CountedText = Pick<Chapter, "wordCount" | "textHash"> & { text: string };

// The number keeps them in order even when the clock is set back.
const VERSION_NAME = /^(\d+) (\d+) (\d+) [0-9a-f]+\.txt$/;

export function createVersionFiles(files: FileStore) {
    /** Newest first. */
    async function list(chapter: ChapterKey): Promise<Version[]> {
        const found = (await files.list(versionsFolderOf(chapter))).files.flatMap(({ name, size }) => {
            const [, , keptAt, wordCount] = VERSION_NAME.exec(name) ?? [];
            return keptAt
                ? [{ fileName: name, keptAt: Number(keptAt), wordCount: Number(wordCount), bytes: size }]
                : [];
        });
        return found.sort((a, b) => parseInt(b.fileName, 10) - parseInt(a.fileName, 10));
    }

    async function keep(chapter: ChapterKey, { text, wordCount, textHash }: CountedText, now: Date): Promise<void> {
        if (!/\S/.test(text)) return;
        const ending = `${textHash.slice(0, 16)}.txt`;
        const newest = (await list(chapter))[0]?.fileName ?? "0";
        if (newest.endsWith(ending)) return;

        const folder = versionsFolderOf(chapter);
        await files.write(`${folder}/next.writing`, text);
        await files.move(
            `${folder}/next.writing`,
            `${folder}/${parseInt(newest, 10) + 1} ${now.getTime()} ${wordCount} ${ending}`
        );
        for (const { fileName } of versionsToDrop(await list(chapter), now.getTime()))
            await files.remove(`${folder}/${fileName}`);
    }

    const read = (chapter: ChapterKey, version: Version) =>
        files.readText(`${versionsFolderOf(chapter)}/${version.fileName}`);

    return { list, keep, read };
}
