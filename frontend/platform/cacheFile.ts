import type { TextFile } from "@inkpace/shared/model";
import { File, Paths } from "expo-file-system";
import { uriUnder } from "./files";

/** A copy for the system to take elsewhere, kept where it clears up by itself. */
export function cacheFile({ name, text }: TextFile): File {
    const file = new File(uriUnder(Paths.cache, name));
    file.write(text);
    return file;
}
