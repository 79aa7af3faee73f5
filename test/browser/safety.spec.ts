import { seededProse } from "../../dev/samples/prose";
import { expect, test } from "./fixtures";

const FILE = "01 - Chapter 1.txt";

test.beforeEach(({ writer }) => writer.create());

test("a page killed during unbroken typing loses at most the last 10 seconds", async ({
    writer,
    page,
    context,
    arrive,
}) => {
    const text = "abcdefghijklmnopqrstuvwxyz01234";
    await writer.write();
    const path = `${await writer.folder()}/${FILE}`;
    const savedLength = async () => (await writer.disk.read(path))?.length ?? -1;
    // One key a second on a clock that moves only when told, so that a busy machine can't change the outcome.
    await page.clock.pauseAt(new Date("2027-11-01T10:00:00-04:00"));
    for (const [second, key] of [...text].entries()) {
        await writer.type(key);
        await page.clock.runFor(1000);
        await expect.poll(savedLength).toBeGreaterThan(second - 10);
    }
    const session = await context.newCDPSession(page);
    session.send("Page.crash").catch(() => undefined);
    await page.waitForEvent("crash");
    await page.close();

    await context.clock.resume();
    const next = await arrive(await context.newPage());
    await next.tap(/^Harbor Lights/);
    await next.write();
    const kept = await next.editor.innerText();
    expect(text.startsWith(kept)).toBe(true);
    expect(text.length - kept.length).toBeGreaterThan(0);
    expect(text.length - kept.length).toBeLessThanOrEqual(10);
});

test("after select all, delete and a restart, the chapter comes back from its versions", async ({ writer, page }) => {
    const text = seededProse(400);
    await writer.write();
    await writer.paste(text);
    await writer.hasFile(FILE, text);
    await writer.press("Mod+a", "Delete");
    await writer.type("Oops");
    await writer.hasFile(FILE, "Oops");

    await page.reload();
    await writer.fromBar("Menu", "Earlier versions");
    await writer.shown("version-row").filter({ hasText: "400 words" }).click();
    await writer.tap("Copy all");
    await expect.poll(writer.clipboard).toBe(text);
    await writer.tap("Restore this version");
    await writer.hasFile(FILE, text);
    await expect(writer.editor).toContainText(text.slice(-30));
    await writer.fromBar("Menu", "Earlier versions");
    await expect(writer.shown("version-row")).toContainText(["1 word", "400 words"]);
});

test("on a full disk the text is held, across chapters, until it can be saved", async ({
    writer,
    page,
    context,
    site,
}) => {
    await writer.importFiles({ "A.txt": "Old.", "B.txt": "Other." });
    await writer.write(/^A, /);
    const devTools = await context.newCDPSession(page);
    const setRoom = (quotaSize?) => devTools.send("Storage.overrideQuotaForOrigin", { origin: site.url, quotaSize });
    await setRoom(1);
    await writer.type("New. ");
    await writer.sees("Not saved");
    await writer.sees("out of space");
    await writer.tap("Copy text");
    await expect.poll(writer.clipboard).toBe("New. Old.");

    await writer.fromBar("Menu", "Next chapter");
    await expect(writer.editor).toHaveText("Other.");
    await writer.fromBar("Menu", "Previous chapter");
    await expect(writer.editor).toHaveText("New. Old.");
    await writer.hasFile("01 - A.txt", "Old.");

    const [dialog] = await Promise.all([page.waitForEvent("dialog"), page.close({ runBeforeUnload: true })]);
    expect(dialog.type()).toBe("beforeunload");
    await dialog.dismiss();

    await setRoom();
    await writer.hasFile("01 - A.txt", "New. Old.");
    await expect(writer.text("Not saved")).toBeHidden();
});

test("hiding the tab saves at once", async ({ writer, page }) => {
    await writer.write();
    await page.clock.pauseAt(new Date("2027-11-01T10:00:00-04:00"));
    await writer.type("Quick");
    await page.evaluate(() => {
        Object.defineProperty(document, "visibilityState", { value: "hidden" });
        document.dispatchEvent(new Event("visibilitychange"));
    });
    await writer.hasFile(FILE, "Quick");
});

test("a second tab waits until the first is closed", async ({ page, context, arrive }) => {
    const second = await arrive(await context.newPage());
    await second.sees("Inkpace is open in another tab");
    await page.close();
    await expect(second.shown("project-card")).toContainText("Harbor Lights");
});

for (const harm of ["missing", "corrupt"]) {
    test(`a ${harm} database is rebuilt from the folders`, async ({ writer, page, site }) => {
        await writer.writeAndLeave(seededProse(500));
        await writer.seesFigures({ "total-words": "500" });
        await page.goto(`${site.url}/metadata.json`);
        await expect(async () => {
            if (harm === "missing") return writer.disk.remove("expo-sqlite");
            await page.evaluate(async () => {
                const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
                for (const file of await Array.fromAsync(folder.values())) {
                    // The first 4,096 bytes are the browser adapter's own header.
                    if ((await file.getFile()).size <= 4096) continue;
                    const stream = await file.createWritable({ keepExistingData: true });
                    await stream.write({ type: "write", position: 4096, data: "x".repeat(9000) });
                    await stream.close();
                }
            });
        }).toPass();

        await page.goto(site.url);
        await writer.sees("“Harbor Lights” was rebuilt from its files.");
        await writer.tap(/^Harbor Lights/);
        await writer.seesFigures({ "total-words": "500", "words-today": "500", streak: "1" });
    });
}
