/**
 * Files in memory that behave like a phone's at their worst: names ignore case, a write has a half-done moment, a move
 * deletes its target first, and a folder is removed file by file. `step` is called before each change, and may throw.
 */
export function memoryFiles(disk = emptyDisk(), step = (_kind) => {}) {
    const keyOf = (path) => path.normalize("NFC").toLowerCase();
    const parentOf = (path) => path.slice(0, Math.max(0, path.lastIndexOf("/")));
    const infoOf = ({ name, bytes, modifiedAt }) => ({ name, size: bytes.length, modifiedAt });

    function place(path, file = {}) {
        if (parentOf(path) && !disk.entries.has(keyOf(parentOf(path)))) place(parentOf(path));
        disk.entries.set(keyOf(path), { ...file, name: path.split("/").at(-1) });
    }

    function fileAt(path) {
        const file = disk.entries.get(keyOf(path));
        if (!file?.bytes) throw new Error(`There is no file at ${path}`);
        return file;
    }

    return {
        readBytes: async (path) => new Uint8Array(fileAt(path).bytes),
        readText: async (path) => new TextDecoder().decode(fileAt(path).bytes),
        info: async (path) => (disk.entries.get(keyOf(path))?.bytes ? infoOf(fileAt(path)) : null),

        async write(path, content) {
            const bytes = Buffer.from(content);
            for (const length of [bytes.length / 2, bytes.length]) {
                step("write");
                place(path, { bytes: bytes.subarray(0, length), modifiedAt: ++disk.time });
            }
        },

        async move(from, to) {
            const file = fileAt(from);
            if (disk.entries.has(keyOf(to))) {
                step("remove");
                disk.entries.delete(keyOf(to));
            }
            step("move");
            fileAt(from);
            disk.entries.delete(keyOf(from));
            place(to, file);
        },

        async remove(path) {
            const inside = [...disk.entries.keys()].filter((key) => `${key}/`.startsWith(`${keyOf(path)}/`));
            for (const key of inside.sort().reverse()) {
                step("remove");
                disk.entries.delete(key);
            }
        },

        async list(folder) {
            const entries = [...disk.entries]
                .filter(([key]) => parentOf(key) === keyOf(folder))
                .map(([, entry]) => entry);
            return {
                files: entries.filter(({ bytes }) => bytes).map(infoOf),
                folders: entries.filter(({ bytes }) => !bytes).map(({ name }) => name),
            };
        },
    };
}

export const emptyDisk = () => ({ entries: new Map(), time: 0 });

/** The text of every file under a folder, by its path from there. */
export async function readTree(files, folder) {
    const { files: here, folders } = await files.list(folder);
    const tree = {};
    for (const { name } of here) tree[name] = await files.readText(`${folder}/${name}`);
    for (const name of folders) {
        for (const [path, text] of Object.entries(await readTree(files, `${folder}/${name}`)))
            tree[`${name}/${path}`] = text;
    }
    return tree;
}
