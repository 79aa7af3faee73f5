import { describe, expect, test } from "vitest";
import { keepsText } from "../backup/keepsText";
import { realContract } from "../backup/realContract";
import { byName, chapter, filesOf } from "../backup/support/novels";
import { newScene, suiteStack } from "../backup/support/scene";
import { survivesCuts } from "../backup/survivesCuts";
import type { StartStorage } from "../support/cloudStack";

/** Everything that depends on how a WebDAV server behaves. */
export function storageSuites(startStorage: StartStorage) {
    const stack = suiteStack({ startStorage });
    describe("the contract", () => realContract(stack));
    describe("the cloud folder", () => keepsText(stack));
    describe("interruptions", () => survivesCuts(stack));

    // Not in the contract, because the Node server fails to escape such a name.
    test("a title that looks like XML stays text", async () => {
        const { phone, folder } = await newScene(stack);
        const files = filesOf([chapter(1, "Salt &amp; Smoke &#65;")]);
        await phone.upload(folder, files);
        expect(byName(await phone.download(folder))).toEqual(byName(files));
    });
}
