import type { TextFile } from "@inkpace/shared/model";
import { sleep } from "@/services/sleep";

/** Browsers drop downloads that come faster than ten a second. */
const GAP_MS = 150;
const KEEP_MS = 60_000;

export async function download({ name, text }: TextFile): Promise<void> {
    const href = URL.createObjectURL(new Blob([text], { type: "text/plain;charset=utf-8" }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
    await sleep(GAP_MS);
}
