import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
    resolve: { alias: { "@": fileURLToPath(new URL("./frontend", import.meta.url)) } },
    test: {
        include: ["{shared,frontend,backend,dev,test}/**/*.test.ts"],
        exclude: ["**/node_modules/**", "test/phone/**", "test/webdav/**"],
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
