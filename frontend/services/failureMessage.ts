import { Refusal } from "@inkpace/shared/Refusal";

const DISK_FULL = /quota|ENOSPC|no space|out of space|enough space|disk is full/i;

/** What to tell the writer when an attempt, such as "save this chapter", has failed. */
export function failureMessage(error: unknown, attempt: string): string {
    if (error instanceof Refusal) return error.message;
    const advice = DISK_FULL.test(String(error))
        ? "This device is out of space. Free some and try again."
        : "Nothing was lost. Try again.";
    return `Couldn’t ${attempt}. ${advice}`;
}
