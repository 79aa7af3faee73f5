import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { env } from "node:process";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export function findChromium() {
    const { CHROMIUM_PATH, PATH = "" } = env;
    const places = CHROMIUM_PATH
        ? [CHROMIUM_PATH]
        : PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
    const found = places.find((place) => existsSync(place));
    if (!found) throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.");
    return found;
}

// Without a UTF-8 locale, Chromium can't save a download under a name with accents.
export const launchOptions = () => ({
    executablePath: findChromium(),
    args: ["--disable-quic"],
    env: { LANG: "C.UTF-8", ...env },
});

export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-US", timezoneId: "America/New_York" };
