import { z } from "zod";
import { isChapterFileName, MANIFEST_NAME, nameKey } from "./names";
import { utf8Length } from "./plainText";

export const MAX_FILES = 5000;
/** A 20 MB import can triple on its way to UTF-8. */
export const MAX_FILE_BYTES = 64e6;
export const MAX_FOLDER_BYTES = 200e6;
const MAX_NAME_BYTES = 255;

/** What one request carries: about four seconds' worth at 1 Mbit/s. */
export const BATCH_BYTES = 512 * 1024;
export const BATCH_TEXTS = 64;
/** The server reads these from storage all at once. */
export const READ_PIECES = 16;

/** One visible step of a path, so it cannot lead out of its folder. */
export const folderNameSchema = z
    .string()
    .min(1)
    .max(MAX_NAME_BYTES)
    .refine((name) => !/^[.\s]|[/\\\p{Cc}\uD800-\uDFFF]/u.test(name), "Not a plain name")
    .refine((name) => utf8Length(name) <= MAX_NAME_BYTES, `Over ${MAX_NAME_BYTES} bytes`);

export const fileNameSchema = folderNameSchema.refine(
    (name) => name === MANIFEST_NAME || isChapterFileName(name),
    "Not a chapter or the manifest"
);

/** Why these files cannot be one novel's cloud folder, or null when they can. */
export function folderProblem(folderName: string, files: readonly { name: string; size: number }[]) {
    const total = files.reduce((sum, { size }) => sum + size, 0);
    if (files.length > MAX_FILES || total > MAX_FOLDER_BYTES || files.some(({ size }) => size > MAX_FILE_BYTES)) {
        return "tooLarge";
    }
    const namesAreGood =
        folderNameSchema.safeParse(folderName).success &&
        files.every(({ name }) => fileNameSchema.safeParse(name).success) &&
        new Set(files.map(({ name }) => nameKey(name))).size === files.length;
    return namesAreGood ? null : "badName";
}
