const names = ({ files, folders }) => [files.map(({ name }) => name).sort(), [...folders].sort()];
const fails = (attempt) =>
    attempt.then(
        () => false,
        () => true
    );

const ODD_NAMES = ["01 - Chapter 3 [draft] #2 100%.txt", `02 - ${"章".repeat(66)}.txt`, "03 - Café 🌊 %20 & co.txt"];
const ODD_TEXT = "\t“Café” 🌊 章\u2028</script>\n\n";

/** What every FileStore must do, as `[rule, trial, what the trial gives]`, so that a trial can also run in a browser. */
export const FILE_CONTRACT = [
    [
        "keeps text exactly, as UTF-8, making folders on the way",
        async (files) => {
            await files.write("Documents/a/b/one.txt", ODD_TEXT);
            await files.write("Private/two.txt", "é");
            return [
                await files.readText("Documents/a/b/one.txt"),
                [...(await files.readBytes("Private/two.txt"))],
                (await files.info("Private/two.txt")).size,
            ];
        },
        [ODD_TEXT, [0xc3, 0xa9], 2],
    ],
    [
        "leaves no old ending after a shorter write",
        async (files) => {
            const read = [];
            for (const text of ["A long first text", "Short", ""]) {
                await files.write("Documents/a/one.txt", text);
                read.push(await files.readText("Documents/a/one.txt"));
            }
            return read;
        },
        ["A long first text", "Short", ""],
    ],
    [
        "lists names as they were given, one level deep",
        async (files) => {
            for (const name of [...ODD_NAMES, "inner/deep.txt"]) await files.write(`Documents/a/${name}`, "x");
            return names(await files.list("Documents/a"));
        },
        [ODD_NAMES, ["inner"]],
    ],
    [
        "moves over a file or into a new folder, keeping size and time",
        async (files) => {
            await files.write("Documents/a/one.txt", "Old");
            await files.write("Private/work/one.txt", "Newer");
            const before = JSON.stringify(await files.info("Private/work/one.txt"));
            await files.move("Private/work/one.txt", "Documents/a/one.txt");
            await files.move("Documents/a/one.txt", "Documents/b/one.txt");
            const after = JSON.stringify((await files.list("Documents/b")).files[0]);
            return [
                await files.readText("Documents/b/one.txt"),
                after === before,
                await files.info("Private/work/one.txt"),
            ];
        },
        ["Newer", true, null],
    ],
    [
        "keeps the target when the source of a move is missing",
        async (files) => {
            await files.write("Documents/a/one.txt", "Kept");
            return [
                await fails(files.move("Documents/a/none.txt", "Documents/a/one.txt")),
                await files.readText("Documents/a/one.txt"),
            ];
        },
        [true, "Kept"],
    ],
    [
        "removes a file or a whole folder, and nothing beside it",
        async (files) => {
            for (const path of ["a/one.txt", "a/inner/two.txt", "ab/three.txt", "ab/four.txt"])
                await files.write(`Documents/${path}`, "x");
            for (const path of ["a", "ab/four.txt", "never/there"]) await files.remove(`Documents/${path}`);
            return [names(await files.list("Documents")), names(await files.list("Documents/ab"))];
        },
        [
            [[], ["ab"]],
            [["three.txt"], []],
        ],
    ],
    [
        "never passes off what is missing as empty text",
        async (files) => {
            await files.write("Documents/a/one.txt", "x");
            return [
                await fails(files.readText("Documents/a/none.txt")),
                await files.info("Documents/none/x.txt"),
                await files.info("Documents/a"),
                names(await files.list("Documents/none")),
            ];
        },
        [true, null, null, [[], []]],
    ],
];
