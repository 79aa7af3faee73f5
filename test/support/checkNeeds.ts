import { findChromium } from "./chromium";
import { checkPostgres } from "./postgres";

for (const check of [findChromium, checkPostgres]) {
    try {
        await check();
    } catch (error) {
        console.error(error.message);
        process.exitCode = 1;
    }
}
