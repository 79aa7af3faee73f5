import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { closeAll, stored } from "expo-sqlite";
import { Platform } from "react-native";
import { SAMPLE_CHAPTER, WAYS_TO_SAVE } from "../support/encodings";
import { after, projectFolder, startWithNovel, tap } from "./support/phone";

const ODD_TITLE = "Tide [draft] #2 100%";

const contentsOf = (folder) =>
    Object.fromEntries(
        folder.list().map((entry) => [entry.name, entry instanceof File ? entry.textSync() : contentsOf(entry)])
    );

async function startWithChapters(files = { "Fog.txt": "Fog came in.", [`${ODD_TITLE}.txt`]: "It went out." }) {
    const assets = Object.entries(files).map(([name, content], index) => {
        const copy = new File(Paths.cache, `picked-${index}`);
        copy.write(content);
        return { name, uri: copy.uri };
    });
    getDocumentAsync.mockResolvedValue({ assets });
    const app = await startWithNovel();
    await tap("Import text", "Import");
    return app;
}

const exported = ({ project }, first = "Fog came in.") => ({
    [project.folderName]: {
        "01 - Fog.txt": first,
        [`02 - ${ODD_TITLE}.txt`]: "It went out.",
        "project.txt": expect.stringContaining("Title: Harbor Lights"),
    },
});

if (Platform.OS === "ios") {
    test("after an export, the shared Documents folder holds the novel and nothing else", async () => {
        const { novel, desk } = await startWithChapters();
        await after(async () => (await desk.open(novel().chapters[0])).replace("Not saved yet.", 0));
        await tap("Export", "Export to computer");
        expect(screen.getByText(/Exported 2 chapters/)).toBeOnTheScreen();
        expect(screen.getByText(/In Finder/)).toBeOnTheScreen();
        expect(contentsOf(Paths.document)).toEqual(exported(novel(), "Not saved yet."));
        closeAll();
        expect([...stored.keys()]).toEqual(["file:///mock/Library/Application%20Support/Private/inkpace-1.db"]);
    });
} else {
    test("export copies to a folder that is picked once", async () => {
        const picked = new Directory("content://com.android.externalstorage.documents/tree/primary%3ADocuments");
        picked.create({ intermediates: true });
        // As Android's storage does: the name is escaped in the address, and one that is taken gets a number.
        jest.spyOn(Directory.prototype, "createFile").mockImplementation(function (name) {
            const named = (free) => new File(`${this.uri}/${encodeURIComponent(free)}`);
            return named(name).exists ? named(name.replace(".txt", " (1).txt")) : named(name);
        });
        const picker = jest
            .spyOn(Directory, "pickDirectoryAsync")
            .mockRejectedValueOnce({ code: "ERR_PICKER_CANCELLED" })
            .mockResolvedValueOnce(picked);
        const { novel, desk } = await startWithChapters();
        await tap("Export", "Export to computer");
        expect(screen.queryByText(/Exported|Couldn’t/)).toBeNull();
        expect(screen.getByText(/choose File transfer/)).toBeOnTheScreen();

        await tap("Export to computer");
        expect(contentsOf(picked)).toEqual(exported(novel()));
        await after(async () => (await desk.open(novel().chapters[0])).replace("Fog.", 0));
        await tap("Export to computer");
        expect(contentsOf(picked)).toEqual(exported(novel(), "Fog."));
        expect(picker).toHaveBeenCalledTimes(2);
    });
}

test("Share file hands one .txt, named after the novel, to the share sheet", async () => {
    await startWithChapters();
    await tap("Export", "Share file");
    const shared = new File(shareAsync.mock.calls[0][0]);
    expect(shared.name).toBe("Harbor Lights.txt");
    expect(shared.textSync()).toMatch(/^Harbor Lights\n=+\s+Fog\n-+\s+Fog came in\.\s+Tide .*\n-+\s+It went out\.\n$/);
});

test("every usual encoding imports to the same text", async () => {
    await startWithChapters(
        Object.fromEntries(WAYS_TO_SAVE.map(([way, save]) => [`${way}.txt`, save(SAMPLE_CHAPTER)]))
    );
    const { "project.txt": _manifest, ...chapters } = await projectFolder();
    expect(Object.values(chapters)).toEqual(WAYS_TO_SAVE.map(() => SAMPLE_CHAPTER));
});
