import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";
import usual from "../../vitest.config.mts";

export default defineConfig({
    ...usual,
    root: fileURLToPath(new URL("../..", import.meta.url)),
    test: { ...usual.test, include: ["test/webdav/*.test.ts"], exclude: [] },
});
