import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import type { TextFile } from "../../../shared/model";
import { byName } from "./novels";

function filesIn(directory: string): Record<string, string> {
    const entries = existsSync(directory) ? readdirSync(directory, { withFileTypes: true }) : [];
    const names = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
    return Object.fromEntries(names.map((name) => [name, readFileSync(join(directory, name), "utf8")]));
}

/** A novel's folder as the storage's own disk has it. */
export const filesOnDisk = (storageDir: string, folderName: string) => filesIn(join(storageDir, "Inkpace", folderName));

export const diskMatches = (storageDir: string, folderName: string, files: TextFile[]) =>
    isDeepStrictEqual(filesOnDisk(storageDir, folderName), byName(files));

export const earlierOnDisk = (storageDir: string, folderName: string) =>
    filesOnDisk(storageDir, join(folderName, "Earlier versions"));
