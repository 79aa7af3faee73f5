import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "@/services/adapters";

export async function pickFiles(): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).flatMap(({ file }) =>
        file
            ? [{ name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }]
            : []
    );
}
