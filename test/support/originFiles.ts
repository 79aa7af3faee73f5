/** Reads and changes the files in a page's origin-private file system, as another program would. */
export function originFiles(page) {
    const run = (action, path, data?) =>
        page.evaluate(
            async ([action, path, data]) => {
                const names = path.split("/");
                const name = action === "list" ? "" : names.pop();
                let folder = await navigator.storage.getDirectory();
                for (const step of names)
                    folder = await folder.getDirectoryHandle(step, { create: action === "write" });
                if (action === "list") return (await Array.fromAsync(folder.keys())).sort();
                if (action === "remove") return folder.removeEntry(name, { recursive: true });
                const file = await folder.getFileHandle(name, { create: action === "write" });
                if (action === "write") return new Blob([data]).stream().pipeTo(await file.createWritable());
                return new TextDecoder("utf-8", { ignoreBOM: true, fatal: true }).decode(
                    await (await file.getFile()).arrayBuffer()
                );
            },
            [action, path, data]
        );
    return {
        list: (path) => run("list", path).catch(() => []),
        read: (path) => run("read", path).catch(() => null),
        write: (path, data) => run("write", path, data),
        remove: (path) => run("remove", path),
        async readAll(folder) {
            const read = async (name) => [name, await run("read", `${folder}/${name}`)];
            return Object.fromEntries(await Promise.all((await run("list", folder)).map(read)));
        },
    };
}
