import { execSync } from "node:child_process";
import { expect, test } from "vitest";
import { inProject } from "../support/site";

const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const ask = (command) =>
    JSON.parse(execSync(`npx ${command} --json`, { cwd: inProject("frontend"), env, encoding: "utf8" }));

const { ios, android } = ask("expo config --type introspect")._internal.modResults;

test("iOS shows Documents to a computer, opens inkpace:// links, and asks for no entitlement", () => {
    expect(ios.infoPlist).toMatchObject({ UIFileSharingEnabled: true, LSSupportsOpeningDocumentsInPlace: true });
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("inkpace");
    expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
    expect(ios.entitlements).toEqual({});
});

test("Android's own manifest asks only for the network and haptics", () => {
    const asked = android.manifest.manifest["uses-permission"]
        .map(({ $ }) => $)
        .filter((one) => one["tools:node"] !== "remove");
    expect(asked.map((one) => one["android:name"])).toEqual([
        "android.permission.INTERNET",
        "android.permission.VIBRATE",
    ]);
});

test("attaching a keyboard does not restart the Android activity", () => {
    const handled = android.manifest.manifest.application[0].activity[0].$["android:configChanges"].split("|");
    expect(handled).toEqual(expect.arrayContaining(["keyboard", "keyboardHidden", "navigation"]));
});

test.each(["apple", "android"])("autolinking finds the key handler for %s", (platform) => {
    expect(JSON.stringify(ask(`expo-modules-autolinking resolve --platform ${platform}`).modules)).toContain(
        "HardwareKeysModule"
    );
});
