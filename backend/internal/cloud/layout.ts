import { randomBytes } from "node:crypto";
import { fileNameSchema } from "@inkpace/shared/backupFiles";
import { fileStem } from "@inkpace/shared/names";
import type { DriveEntry } from "./CloudDrive";

export const APP_FOLDER = "Inkpace";
export const EARLIER_FOLDER = "Earlier versions";

const randomHex = (bytes: number) => randomBytes(bytes).toString("hex");

/** Chapters and the manifest. Whatever else the writer keeps in a novel's folder is left alone. */
export const isNovelFile = ({ name, isFolder }: DriveEntry) => !isFolder && fileNameSchema.safeParse(name).success;

// Some servers hide or refuse names that start with a dot, and Nextcloud refuses `.part`.
export const scratchName = (hex = randomHex(16)) => `inkpace-${hex}.tmp`;
export const isScratch = ({ name, isFolder }: DriveEntry) => !isFolder && /^inkpace-[\da-f]{32,64}\.tmp$/.test(name);

function withNote(name: string, note: string): string {
    const stem = fileStem(name.replace(/( \(moving [\da-f]{6}\))?\.txt$/i, ""));
    return `${stem} (${note} ${randomHex(3)}).txt`;
}

/** Such as `03 - Fog (2027-11-22 09.15 UTC 5f3a9c).txt`. */
export const datedName = (name: string, now: Date) =>
    withNote(name, `${now.toISOString().slice(0, 16).replace("T", " ").replace(":", ".")} UTC`);

/** Where a chapter waits for its new name to fall free. It is still a chapter to a restore. */
export const waitingName = (name: string) => withNote(name, "moving");
