import type { ChapterKey } from "@inkpace/shared/model";

export const DOCUMENTS = "Documents";
export const WORK = "Private/work";
export const DATABASE_GENERATION = "Private/database-generation.txt";

export const inDocuments = (...parts: string[]): string => [DOCUMENTS, ...parts].join("/");

export const privateFolderOf = (projectId: string): string => `Private/novels/${projectId}`;

export const versionsFolderOf = (chapter: ChapterKey): string =>
    `${privateFolderOf(chapter.projectId)}/versions/${chapter.id}`;

/** Where a chapter waits while another takes its name. It stays a .txt in its own folder, so it can't be lost there. */
export const parkedName = (chapterId: string): string => `moving ${chapterId}.txt`;
