import { randomUUID } from "node:crypto";
import { seededProse } from "../../../dev/samples/prose";
import type { BackupFile } from "@/services/backup/BackupService";
import { chapterFileName, folderNameFor, MANIFEST_NAME } from "../../../shared/names";

export interface TestChapter {
    id: string;
    title: string;
    text: string;
}

export const newFolderName = () => folderNameFor("Harbor Lights", randomUUID());

export const chapter = (seed: number, title = `Chapter ${seed}`, words = 300): TestChapter => ({
    id: `chapter-${seed}`,
    title,
    text: seededProse(words, seed),
});

export const chapters = (count: number, words?: number) =>
    Array.from({ length: count }, (_, index) => chapter(index + 1, undefined, words));

export const extended = <Item extends { text: string }>(old: Item, more = " The lamp went out."): Item => ({
    ...old,
    text: old.text + more,
});

let manifests = 0;

/** What the app would upload. As in the app, the manifest differs every time. */
export function filesOf(novel: TestChapter[]): BackupFile[] {
    return [
        ...novel.map(({ id, title, text }, index) => ({
            name: chapterFileName(index + 1, title),
            text,
            chapterId: id,
        })),
        { name: MANIFEST_NAME, text: `Title: Harbor Lights\nBackup: ${++manifests}\n` },
    ];
}

export const byName = (files: readonly BackupFile[]) => Object.fromEntries(files.map(({ name, text }) => [name, text]));
