import type { ExportTarget } from "@/services/adapters";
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
            const names = [];
            for await (const name of folder.keys()) names.push(name);
            return {
                names,
                readText: async (name) => (await (await folder.getFileHandle(name)).getFile()).text(),
                async write({ name, text }) {
                    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
                    await stream.write(text);
                    await stream.close();
                },
                remove: (name) => folder.removeEntry(name),
            };
        },
    };
}
