import { windows1252fromString } from "@exodus/bytes/single-byte.js";

export const SAMPLE_CHAPTER = "“The café was shut,” she said—twice.\n\n\tIt wasn’t naïve to wait… the ferry cost €4.";

/** The ways people's editors save a text. */
export const WAYS_TO_SAVE = Object.entries({
    "UTF-8": (text) => Buffer.from(text),
    "UTF-8 with a BOM": (text) => Buffer.from(`\uFEFF${text}`),
    "UTF-16 LE": (text) => Buffer.from(`\uFEFF${text}`, "utf16le"),
    "UTF-16 BE": (text) => Buffer.from(`\uFEFF${text}`, "utf16le").swap16(),
    "UTF-16 without a BOM": (text) => Buffer.from(text, "utf16le"),
    "Windows-1252": (text) => Buffer.from(windows1252fromString(text)),
    CRLF: (text) => Buffer.from(text.replaceAll("\n", "\r\n")),
    CR: (text) => Buffer.from(text.replaceAll("\n", "\r")),
});
