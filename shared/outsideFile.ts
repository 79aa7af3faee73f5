import { decodeText } from "./outsideText";
import { normalizeText } from "./plainText";
import { Refusal } from "./Refusal";

export const MAX_FILE_MEGABYTES = 20;

const SAVE_AS = "Open it in your word processor, choose Save As, pick Plain Text (.txt), and import that.";
const DOCUMENT_FORMATS = [
    {
        start: "%PDF-",
        advice: "is a PDF. Copy its text into a text editor, save it as plain text (.txt), and import that.",
    },
    { start: "{\\rtf", advice: `is a rich text (RTF) file. ${SAVE_AS}` },
    { start: "\xd0\xcf\x11\xe0", advice: `is a Word document. ${SAVE_AS}` },
    { start: "PK\x03\x04", advice: `looks like a Word document. ${SAVE_AS}` },
];
const BINARY_CHARACTER = /[\x00-\x08]/;

export function refuseIfTooLarge(name: string, byteCount: number): void {
    if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
        throw new Refusal(`“${name}” is over ${MAX_FILE_MEGABYTES} MB. Split it into smaller files and import those.`);
    }
}

/** The text of a file from outside the app, or a `Refusal` that says why it has none. */
export function readOutsideFile(name: string, bytes: Uint8Array): string {
    refuseIfTooLarge(name, bytes.length);
    const opening = String.fromCharCode(...bytes.subarray(0, 8));
    const format = DOCUMENT_FORMATS.find(({ start }) => opening.startsWith(start));
    if (format) throw new Refusal(`“${name}” ${format.advice}`);

    const notText = `“${name}” is not a plain text file. Save it as plain text (UTF-8) and try again.`;
    let text: string;
    try {
        text = decodeText(bytes);
    } catch (cause) {
        throw new Refusal(notText, { cause });
    }
    if (BINARY_CHARACTER.test(text)) throw new Refusal(notText);
    return normalizeText(text);
}
