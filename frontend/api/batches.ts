import { BATCH_BYTES } from "@inkpace/shared/backupFiles";

export const totalSize = (items: readonly { size: number }[]) => items.reduce((sum, { size }) => sum + size, 0);

/** Groups items, in order, so that each group fits one request. */
export function inBatches<Item extends { size: number }>(items: readonly Item[], maxItems: number): Item[][] {
    const batches: Item[][] = [];
    for (const item of items) {
        const batch = batches[batches.length - 1];
        if (batch && batch.length < maxItems && totalSize(batch) + item.size <= BATCH_BYTES) batch.push(item);
        else batches.push([item]);
    }
    return batches;
}
