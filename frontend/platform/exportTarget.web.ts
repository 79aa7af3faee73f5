import type { ExportTarget } from "@/services/adapters";
import { entriesOf, fileIn, writeIn } from "./browserFolders";
import { download } from "./download";

declare global {
    interface Window {
        showDirectoryPicker?(options: { id: string; mode: "readwrite" }): Promise<FileSystemDirectoryHandle>;
    }
}

function nullIfCancelled(error: unknown): null {
    if (error instanceof DOMException && error.name === "AbortError") return null;
    throw error;
}

export function createExportTarget(): ExportTarget {
    if (!window.showDirectoryPicker) return { kind: "downloads", download };
    return {
        kind: "computerFolder",
        async open(folderName) {
            // The id has the picker open where it was last time.
            const parent = await window
                .showDirectoryPicker?.({ id: "export", mode: "readwrite" })
                .catch(nullIfCancelled);
            if (!parent) return null;
            const folder = await parent.getDirectoryHandle(folderName, { create: true });
            return {
                names: (await entriesOf(folder)).map(({ name }) => name),
                readText: async (name) => (await fileIn(folder, name)).text(),
                write: (file) => writeIn(folder, file),
                remove: (name) => folder.removeEntry(name),
            };
        },
    };
}
