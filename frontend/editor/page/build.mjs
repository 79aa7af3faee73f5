// Builds the one self-contained page that a phone's WebView shows.
import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL("main.ts", import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16", "chrome98"],
});
const script = outputFiles[0].text;
const scriptHash = createHash("sha256").update(script).digest("base64");
const font = await readFile(
    new URL(import.meta.resolve("@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf")),
    "base64"
);

const html = `<!doctype html>
<html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'sha256-${scriptHash}'; style-src 'unsafe-inline'; font-src data:">
<style>
@font-face { font-family: Literata_400Regular; src: url(data:font/ttf;base64,${font}); }
html, body { height: 100%; margin: 0; overflow: hidden; -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; }
</style>
<body><script>${script}</script></body>
</html>`;

await mkdir(new URL("../generated", import.meta.url), { recursive: true });
await writeFile(new URL("../generated/page.json", import.meta.url), JSON.stringify({ html }));
