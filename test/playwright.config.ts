import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./support/chromium";

export default defineConfig({
    testDir: "browser",
    globalSetup: "./browser/buildFirst.ts",
    fullyParallel: true,
    forbidOnly: true,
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
