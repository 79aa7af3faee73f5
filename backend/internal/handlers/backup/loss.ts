import { losesMuchText } from "@inkpace/shared/textLoss";

/** More than a million words. Comparing a longer stretch word by word could exhaust the server's memory. */
const MAX_COMPARED_BYTES = 8e6;
const STRIDE = 64 * 1024;

/** At least the distance from the first difference to the last. */
function changedSpan(before: Buffer, after: Buffer): number {
    const agree = (start: number, end?: number) =>
        before.length >= STRIDE && before.subarray(start, end).equals(after.subarray(start, end));
    while (agree(0, STRIDE)) [before, after] = [before.subarray(STRIDE), after.subarray(STRIDE)];
    while (agree(-STRIDE)) [before, after] = [before.subarray(0, -STRIDE), after.subarray(0, -STRIDE)];
    return Math.max(before.length, after.length);
}

/** A change too wide to compare counts as a loss, which only costs a spare copy. */
export const losesMuch = (before: Buffer, after: Buffer): boolean =>
    changedSpan(before, after) > MAX_COMPARED_BYTES || losesMuchText(before.toString(), after.toString());
