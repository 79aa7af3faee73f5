import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** The files from dev/ or test/ that the source maps in an export name. */
export function sourcesNotShipped(folder) {
    const maps = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(".map"));
    const sources = maps.flatMap((name) => JSON.parse(readFileSync(join(folder, name), "utf8")).sources);
    if (!sources.includes("/frontend/index.ts")) throw new Error(`No source map in ${folder} names the shipped entry.`);
    return sources.filter((source) => /^\/(node_modules\/@inkpace\/)?(dev|test)\//.test(source));
}
