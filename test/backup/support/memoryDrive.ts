import type { CloudDrive, Path } from "../../../backend/internal/cloud/CloudDrive";
import { Problem } from "../../../backend/internal/problem";
import { nameKey } from "../../../shared/names";

/** The least forgiving storage: it ignores case, decomposes names, and can fail on either side of any call. */
export function memoryDrive(failsNow: () => boolean) {
    const files = new Map<string, { path: Path; bytes: Buffer; stamp: string }>();
    let writes = 0;
    const keyOf = (path: Path) => nameKey(path.join("/"));
    const inside = (folder: Path) =>
        [...files.values()].filter(({ path }) => keyOf(path.slice(0, -1)) === keyOf(folder));
    const entryOf = ({ path, bytes, stamp }) => ({
        name: path.at(-1).normalize("NFD"),
        isFolder: false,
        size: bytes.length,
        stamp,
    });

    function get(path: Path) {
        if (!files.has(keyOf(path))) throw new Problem("notFound");
        return files.get(keyOf(path))!;
    }
    function put(path: Path, bytes: Buffer, overwrite = false) {
        if (files.has(keyOf(path)) && !overwrite) throw new Error(`${path.at(-1)} is in the way`);
        files.set(keyOf(path), { path, bytes, stamp: String(++writes) });
    }
    const shaky =
        (call) =>
        async (...args) => {
            if (failsNow()) throw new Problem("unreachable");
            const result = call(...args);
            if (failsNow()) throw new Problem("unreachable");
            return result;
        };

    const drive: CloudDrive = {
        list: shaky((folder) => inside(folder).map(entryOf)),
        describe: shaky((file) => entryOf(get(file))),
        read: shaky((file, offset, length) => get(file).bytes.subarray(offset, offset + length)),
        write: shaky(put),
        copy: shaky((from, to) => put(to, get(from).bytes)),
        move: shaky((from, to, options) => {
            put(to, get(from).bytes, options?.overwrite);
            files.delete(keyOf(from));
        }),
        remove: shaky((file) => files.delete(keyOf(file))),
        makeFolder: shaky(() => {}),
    };
    const textFiles = (folder: Path) =>
        inside(folder).map(({ path, bytes }) => ({ name: path.at(-1)!.normalize("NFC"), text: String(bytes) }));
    return { drive, textFiles, put };
}
