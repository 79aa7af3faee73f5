import { buildSync } from "esbuild";
import { inProject } from "./site";

/** A script for a page, from source whose imports start at test/. */
export const bundle = (contents) =>
    buildSync({
        stdin: { contents, resolveDir: inProject("test") },
        bundle: true,
        minify: true,
        write: false,
        conditions: ["production"],
    }).outputFiles[0].text;
