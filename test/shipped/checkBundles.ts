// Fails if an exported bundle in the given folder holds anything from dev/ or test/.
import { sourcesNotShipped } from "./sourcesNotShipped";

const strays = sourcesNotShipped(process.argv[2]);
if (strays.length > 0) throw new Error(`These must not be shipped:\n${strays.join("\n")}`);
console.log("The bundles hold nothing from dev/ or test/.");
