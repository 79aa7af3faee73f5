import { Refusal } from "@inkpace/shared/Refusal";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import type { ExportFolder, ExportTarget } from "@/services/adapters";
import { sleep } from "@/services/sleep";

const PICKED_FOLDER = "inkpace.exportFolder";
/** The phone's own storage and its cards: all that a computer sees over USB, and where an address holds the file's name. */
const PHONE_STORAGE = "content://com.android.externalstorage.documents/";

async function pickedFolder(pickAgain: boolean): Promise<Directory | null> {
    const remembered = pickAgain ? null : await AsyncStorage.getItem(PICKED_FOLDER);
    if (remembered && new Directory(remembered).exists) return new Directory(remembered);

    const picked = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
        if (error.code === "ERR_PICKER_CANCELLED") return null;
        throw error;
    });
    if (!picked) return null;
    if (!picked.uri.startsWith(PHONE_STORAGE)) {
        throw new Refusal(
            "A computer can’t reach that folder. Pick one in this phone’s own storage, such as Documents."
        );
    }
    await AsyncStorage.setItem(PICKED_FOLDER, picked.uri);
    return picked;
}

async function open(folderName: string, pickAgain: boolean): Promise<ExportFolder | null> {
    const parent = await pickedFolder(pickAgain);
    if (!parent) return null;
    const folder =
        parent
            .list()
            .filter((entry) => entry instanceof Directory)
            // At the top of a storage, a name begins with the storage's own and a colon.
            .find(({ name }) => name.split(":").at(-1) === folderName) ?? parent.createDirectory(folderName);
    const files = new Map(
        folder
            .list()
            .filter((entry) => entry instanceof File)
            .map((file) => [file.name, file])
    );
    return {
        names: [...files.keys()],
        readText: async (name) => files.get(name)?.text() ?? "",
        remove: async (name) => files.get(name)?.delete(),
        // Beside the old file a new one would be numbered, and writing in place can leave the old ending.
        async write({ name, text }) {
            // These calls hold the thread, so progress is drawn between them.
            await sleep(0);
            files.get(name)?.delete();
            folder.createFile(name, "text/plain").write(text);
        },
    };
}

export const createExportTarget = (): ExportTarget =>
    Platform.OS === "ios" ? { kind: "documents" } : { kind: "phoneFolder", open };
