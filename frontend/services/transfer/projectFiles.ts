import { writeManifest } from "@inkpace/shared/manifest";
import { fileNameOf, MANIFEST_NAME } from "@inkpace/shared/names";
import type { BackupFile } from "../backup/BackupService";
import type { Manuscript } from "../library/openLibrary";

/** What a project's folder holds, with the manifest last. */
export const projectFiles = ({ novel, chapters }: Manuscript): BackupFile[] => [
    ...chapters.map(({ id, filePath, text }) => ({ name: fileNameOf(filePath), text, chapterId: id })),
    { name: MANIFEST_NAME, text: writeManifest(novel) },
];
