import { MAX_FILE_BYTES, MAX_FILES, MAX_FOLDER_BYTES } from "./backupFiles";

/** Everything that can stop a backup or a restore, in the words the writer sees. */
export const PROBLEM_MESSAGES = {
    offline: "No connection. Backup will run when you're online.",
    timeout: "That took too long. Your writing is safe, so try again in a moment.",
    refused: "Your cloud storage needs you to sign in again. Reconnect to keep backing up.",
    wrongPassword: "Your storage didn’t accept that user name and password. Check them and try again.",
    unreachable: "We couldn’t reach your storage. Check its address, and that it’s switched on.",
    badCertificate: "Your storage’s certificate is expired or not trusted. Give it a valid one, then try again.",
    notWebDav: "That address answers, but not as WebDAV storage. Look for “WebDAV” in your storage’s settings.",
    badAddress: "Inkpace can only back up to a public https:// address. Check the one you entered.",
    storageFull: "Your cloud storage is full. Free some space, then back up again.",
    storageForbids: "Your storage didn’t allow that. Check that this login may add files at that address.",
    storageFailed: "Your cloud storage had a problem. Your writing is safe, so try again in a moment.",
    storageBusy: "Your cloud storage asked us to slow down. Try again a little later.",
    busy: "Backup is busy just now. Try again in a few minutes.",
    tooManyRequests: "That was a lot of tries in a short time. Wait a few minutes, then try again.",
    tooLarge:
        `This novel is too large for backup, which holds ${MAX_FILES} files, ${MAX_FILE_BYTES / 1e6} MB a chapter ` +
        `and ${MAX_FOLDER_BYTES / 1e6} MB in all. Try splitting it.`,
    badName: "A chapter’s name can’t be used in cloud storage. Rename it, then back up again.",
    badRequest: "The backup service didn’t understand the app. Check for an update to Inkpace.",
    noSuchRoute: "The backup service doesn’t offer that. Check for an update to Inkpace.",
    notFound: "That backup is no longer in your cloud storage. Look in its Inkpace folder.",
    changed: "The cloud folder kept changing while we worked. Try again in a moment.",
    serviceUnreachable: "We couldn’t reach the backup service. Your writing is safe, so try again in a moment.",
    serviceFailed: "The backup service had a problem. Your writing is safe, so try again in a moment.",
    appFailed: "Something went wrong on this device. Your writing is safe, so try again in a moment.",
} as const;

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;
export const PROBLEM_CODES = Object.keys(PROBLEM_MESSAGES) as ProblemCode[];
