import { TextDecoder } from "@exodus/bytes/encoding.js";
import { decodeText } from "./outsideText";

// The app's own files must come back exactly, so no encoding is guessed for valid UTF-8.
const decodeUtf8 = (bytes: Uint8Array) => new TextDecoder("utf-8", { fatal: true }).decode(bytes);

/** What UTF-16 without a BOM looks like when read as anything else. */
const looksInterleaved = (text: string) => /\0[^\0]\0[^\0]\0/.test(text);

/** The text of a cloud file, which any program may have saved, or null when it holds none. */
export function cloudText(bytes: Uint8Array): string | null {
    for (const decode of [decodeUtf8, decodeText]) {
        try {
            const text = decode(bytes);
            if (!looksInterleaved(text)) return text;
        } catch {
            continue;
        }
    }
    return null;
}
