import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { env } from "node:process";
import { expect, test } from "@playwright/test";
import { stopTree } from "../../dev/cloud/stopTree";
import { FAKE_LOGIN } from "../../dev/standIns/fakeBackup";
import { sourcesNotShipped } from "../shipped/sourcesNotShipped";
import { inProject, SITE_FOLDER } from "../support/site";
import { writerAt } from "../support/writer";

async function freePort() {
    const server = createServer().listen(0);
    const { port } = server.address();
    await once(server.close(), "close");
    return port;
}

test("the shipped web build holds nothing from dev/ or test/", () => {
    expect(sourcesNotShipped(SITE_FOLDER)).toEqual([]);
});

test("npm run dev needs no settings, starts empty, and has its panel", async ({ page }) => {
    test.slow();
    const address = `http://localhost:${await freePort()}`;
    const dev = spawn("npm", ["run", "dev", "--", "--port", new URL(address).port], {
        cwd: inProject(""),
        env: { PATH: env.PATH, HOME: env.HOME, BROWSER: "none" },
    });
    let printed = "";
    for (const stream of [dev.stdout, dev.stderr]) stream.on("data", (text) => (printed += text));
    const complaints = [];
    page.on("console", (message) => ["error", "warning"].includes(message.type()) && complaints.push(message.text()));

    try {
        await expect.poll(() => printed, { timeout: 120_000 }).toContain(address);
        await page.goto(address, { timeout: 400_000 });
        const writer = writerAt(page);
        await writer.sees("Start your novel");
        await writer.tap("Developer panel", "Load sample novels", /^Harbor Lights/);
        await writer.seesFigures({ "total-words": "21,340", "days-left": "19" });
        await writer.tap("Developer panel", "+1 week", "Close");
        await writer.seesFigures({ streak: "0" });
        await writer.writeAndLeave(" Back again.");

        await writer.tap("Backup");
        await writer.connect(FAKE_LOGIN);
        await writer.tap("Developer panel", "error", "Close", "Back up now");
        await writer.sees("The last backup failed");
        expect(complaints).toEqual([]);
    } finally {
        stopTree(dev.pid);
    }
});
