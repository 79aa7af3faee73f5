import { TextDecoder } from "@exodus/bytes/encoding.js";
import { analyse } from "chardet";

const SAMPLE_REACH = 32 * 1024;
/** The most that chardet gives valid UTF-8 with under four accented letters; plain English can score more as Latin-1. */
const VALID_UTF8 = 80;

/** Reads text that another program saved. Throws when the bytes are not text. */
export function decodeText(bytes: Uint8Array): string {
    // Detection costs half a second a megabyte, and only the part around the first non-ASCII byte can tell it anything.
    const block = Math.max(0, Math.round(bytes.findIndex((byte) => byte > 0x7f) / SAMPLE_REACH) - 1);
    const matches = analyse(bytes.subarray(block * SAMPLE_REACH, (block + 2) * SAMPLE_REACH));
    const match = matches.find(({ name, confidence }) => name === "UTF-8" && confidence >= VALID_UTF8) ?? matches[0];
    return new TextDecoder(match?.name, { fatal: true }).decode(bytes);
}
