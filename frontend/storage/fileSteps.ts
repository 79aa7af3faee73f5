import type { Chapter, Novel } from "@inkpace/shared/model";
import { chapterFileName, nameKey } from "@inkpace/shared/names";
import { inDocuments, parkedName, versionsFolderOf } from "./paths";

export interface Move {
    from: string;
    to: string;
    /** The one file that may be overwritten at `to`. */
    replaces?: { stamp: string | null; hash: string };
}

/**
 * A change to a project's folder. `removes` and `parks` only free names, and `renames` and `writes` only take them,
 * so either half can be repeated after a kill.
 */
export interface FileSteps {
    removes: string[];
    parks: Move[];
    renames: Move[];
    writes: Move[];
}

export const noSteps = (): FileSteps => ({ removes: [], parks: [], renames: [], writes: [] });

/** Numbers and names the chapters by their order, and gives the steps that take their files from `filePath` to match. */
export function arrangeChapters(before: readonly Chapter[], next: Novel): { chapters: Chapter[]; steps: FileSteps } {
    const { folderName } = next.project;
    const steps = noSteps();

    const keptIds = new Set(next.chapters.map(({ id }) => id));
    for (const gone of before.filter(({ id }) => !keptIds.has(id))) {
        steps.removes.push(versionsFolderOf(gone), ...(gone.fileStamp ? [inDocuments(gone.filePath)] : []));
    }

    const places = next.chapters.map((chapter, index) => ({
        chapter,
        position: index + 1,
        filePath: `${folderName}/${chapterFileName(index + 1, chapter.title)}`,
    }));
    const wanted = new Set(places.map(({ filePath }) => nameKey(filePath)));
    const chapters = places.map(({ chapter, position, filePath }) => {
        if (chapter.filePath === filePath) return chapter.position === position ? chapter : { ...chapter, position };
        if (chapter.fileStamp) {
            const current = inDocuments(chapter.filePath);
            const from = wanted.has(nameKey(chapter.filePath))
                ? inDocuments(folderName, parkedName(chapter.id))
                : current;
            if (from !== current) steps.parks.push({ from: current, to: from });
            steps.renames.push({ from, to: inDocuments(filePath) });
        }
        return { ...chapter, position, filePath };
    });
    return { chapters, steps };
}
