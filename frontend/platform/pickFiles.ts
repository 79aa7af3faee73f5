import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickedFile } from "@/services/adapters";

/** Any kind can be picked, so that a Word file gets advice and not just a greyed-out row. */
export async function pickFiles(): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
        const file = new File(uri);
        return { name, size: file.size, readBytes: () => file.bytes() };
    });
}
