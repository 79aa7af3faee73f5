import type { TextFile } from "@inkpace/shared/model";

export async function entriesOf(folder: FileSystemDirectoryHandle) {
    const entries = [];
    for await (const entry of folder.values()) entries.push(entry);
    return entries;
}

export const fileIn = async (folder: FileSystemDirectoryHandle, name: string): Promise<File> =>
    (await folder.getFileHandle(name)).getFile();

export async function writeIn(folder: FileSystemDirectoryHandle, { name, text }: TextFile): Promise<void> {
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await stream.write(text);
    await stream.close();
}
