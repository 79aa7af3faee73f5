import type { TextFile } from "@inkpace/shared/model";
import { nameKey } from "@inkpace/shared/names";
import { inParallel, partOf, type OnProgress } from "@/storage/inParallel";
import type { StorageAdapters } from "@/storage/novelStorage";
import { privateFolderOf } from "@/storage/paths";
import type { ExportFolder } from "../adapters";

const MOST_MARKS_KEPT = 20_000;

/**
 * Makes a folder outside the app match the project. A file there is replaced or removed only if it is exactly what an
 * export once wrote. Gives the names of the writer's own files that a chapter had to be put beside.
 */
export async function exportToFolder(
    { files, sha256 }: Pick<StorageAdapters, "files" | "sha256">,
    { projectId, wanted }: { projectId: string; wanted: readonly TextFile[] },
    folder: ExportFolder,
    onProgress?: OnProgress
): Promise<string[]> {
    const markOf = async ({ name, text }: TextFile) => (await sha256(`${nameKey(name)}\n${text}`)).slice(0, 16);
    const marksPath = `${privateFolderOf(projectId)}/exported.txt`;
    const marks = new Set((await files.info(marksPath)) ? (await files.readText(marksPath)).split("\n") : []);

    const existing = await inParallel(
        folder.names.filter((name) => /^(\d+ - .*|project.*)\.txt$/i.test(name)),
        async (name) => ({
            name,
            mark: await folder.readText(name).then(
                (text) => markOf({ name, text }),
                () => "unreadable"
            ),
        }),
        partOf(onProgress, 0, 0.3)
    );
    const byKey = new Map(existing.map((file) => [nameKey(file.name), file]));

    const placed = await inParallel(wanted, async ({ name: usualName, text }) => {
        for (let copy = 0; ; copy++) {
            const name =
                copy === 0
                    ? usualName
                    : usualName.replace(/\.txt$/, ` (from Inkpace${copy > 1 ? ` ${copy}` : ""}).txt`);
            const mark = await markOf({ name, text });
            const there = byKey.get(nameKey(name));
            if (!there || there.mark === mark || marks.has(there.mark)) {
                return {
                    name,
                    usualName,
                    text,
                    mark,
                    alreadyThere: there?.mark === mark && there.name.normalize("NFC") === name ? there : null,
                };
            }
        }
    });

    // Recorded first, so that an export cut short is still known for the app's own the next time.
    for (const { mark } of placed) {
        marks.delete(mark);
        marks.add(mark);
    }
    await files.write(marksPath, [...marks].slice(-MOST_MARKS_KEPT).join("\n"));

    const current = new Set(placed.map(({ alreadyThere }) => alreadyThere));
    const toWrite = placed.filter(({ alreadyThere }) => !alreadyThere);
    const newNames = new Map(toWrite.map(({ name }) => [nameKey(name), name]));
    const stale = existing.filter(
        (file) => marks.has(file.mark) && !current.has(file) && newNames.get(nameKey(file.name)) !== file.name
    );
    const remove = (inTheWay: boolean) =>
        inParallel(
            stale.filter(({ name }) => newNames.has(nameKey(name)) === inTheWay),
            ({ name }) => folder.remove(name)
        );

    await remove(true);
    await inParallel(toWrite, (file) => folder.write(file), partOf(onProgress, 0.3, 1));
    await remove(false);
    return placed.filter(({ name, usualName }) => name !== usualName).map(({ usualName }) => usualName);
}
