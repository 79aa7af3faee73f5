import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./support/chromium";

export default defineConfig({
    testDir: "browser",
    globalSetup: "./browser/buildFirst.ts",
    fullyParallel: true,
    forbidOnly: true,
    // A stall on a shared machine can outlast the editor's own 2-second pause.
    retries: process.env.CI ? 1 : 0,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: "list",
    use: {
        ...PHONE,
        launchOptions: launchOptions(),
        actionTimeout: 30_000,
        permissions: ["clipboard-read", "clipboard-write"],
    },
});
