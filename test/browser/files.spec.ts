import { FILE_CONTRACT } from "../storage/fileContract";
import { bundle } from "../support/bundle";
import { expect, test } from "./fixtures";

const TRIALS = `
    import { files } from "../frontend/platform/files.web";
    import { FILE_CONTRACT } from "./storage/fileContract";
    window.runTrial = (index) => FILE_CONTRACT[index][1](files);`;

for (const [index, [rule, , expected]] of FILE_CONTRACT.entries()) {
    test(`the browser's file store ${rule}`, async ({ page, site }) => {
        await page.route("**/filesWorker", (route) =>
            route.fulfill({ contentType: "text/javascript", body: bundle(`import "@/platform/filesWorker";`) })
        );
        await page.goto(`${site.url}/metadata.json`);
        await page.addScriptTag({ content: bundle(TRIALS) });
        expect(await page.evaluate((trial) => window.runTrial(trial), index)).toEqual(expected);
    });
}
