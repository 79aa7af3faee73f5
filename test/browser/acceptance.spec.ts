import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { seededProse } from "../../dev/samples/prose";
import { expect, test } from "./fixtures";

test("1. Empty start", async ({ writer }) => {
    await writer.sees("Start your novel");
    await expect(writer.button("Create")).toBeVisible();
    await expect(writer.shown("project-card")).toHaveCount(0);
    expect(await writer.disk.list("Documents")).toEqual([]);
});

test("2. Create a project", async ({ writer }) => {
    await writer.tap("Create");
    await writer.fill({ "Working title": "Harbor Lights", "Target words": "50000", Deadline: "2027-11-30" });
    await writer.tap("Save");
    await writer.seesFigures({ "total-words": "0", "days-left": "30", "required-pace": "1,667", status: "On track" });
});

test("3. Plain text file", async ({ writer, page }) => {
    await writer.create();
    await writer.write();
    await writer.type("The sea was quiet tonight.");
    await writer.hasFile("01 - Chapter 1.txt", "The sea was quiet tonight.");
    await page.reload();
    await expect(writer.editor).toHaveText("The sea was quiet tonight.");
    await writer.fromBar("Back");
    await writer.seesFigures({ "total-words": "5", "words-today": "5", streak: "1" });
});

test.describe(() => {
    test.use({ hasTouch: true });
    test("4. Accessory keys", async ({ writer }) => {
        await writer.create();
        await writer.write();
        await writer.type("waitno");
        await writer.press("ArrowLeft", "ArrowLeft");
        await writer.button("Em dash").tap();
        await writer.hasFile("01 - Chapter 1.txt", "wait—no");
    });
});

test("5. Hardware shortcuts", async ({ writer }) => {
    await writer.create();
    await writer.write();
    await expect(writer.button("Em dash")).toBeVisible();
    await writer.press("Meta+n");
    await writer.sees("Chapter 2");
    await expect(writer.button("Em dash")).toBeHidden();
    await writer.type("Second.");
    await writer.hasFile("02 - Chapter 2.txt", "Second.");
});

test("6. Milestone at 25%", async ({ writer, page }) => {
    const sheet = writer.shown("milestone-sheet");
    const [first, more] = [seededProse(240), ` ${seededProse(20)}`];
    await writer.create({ "Target words": "1000" });
    await writer.write();
    await writer.paste(first);
    await writer.hasFile("01 - Chapter 1.txt", first);
    await expect(sheet).toBeHidden();

    await writer.paste(more);
    await expect(sheet).toContainText("25%");
    await expect(sheet).toContainText("260 of 1,000 words");
    await writer.tap("Close");

    await expect(writer.editor).toBeFocused();
    await writer.press("Mod+z");
    await writer.hasFile("01 - Chapter 1.txt", first);
    await writer.paste(more);
    await writer.hasFile("01 - Chapter 1.txt", first + more);
    await writer.fromBar("Back");
    await page.reload();
    await writer.seesFigures({ "total-words": "260" });
    await expect(writer.shown("reached-milestone")).toHaveCount(1);
    await expect(sheet).toBeHidden();
});

test("7. Rename", async ({ writer }) => {
    await writer.create();
    const folder = await writer.folder();
    await writer.tap("Settings", "Rename");
    await writer.fill({ "New title": "Lantern Bay" });
    await writer.press("Enter");
    await writer.tap("Back", "Back");
    await expect(writer.shown("project-card")).toContainText("Lantern Bay");
    await writer.hasFile(
        "project.txt",
        expect.stringMatching(/^Title: Lantern Bay\nTarget: 50000 words\n.*\nDeadline: 2027-11-30/)
    );
    expect(await writer.folder()).toBe(folder);
    expect(folder).toMatch(/^Documents\/harbor-lights-/);
});

test("8. Past deadline", async ({ writer }) => {
    await writer.create();
    await writer.tap("Settings");
    await writer.fill({ Deadline: "2027-10-31" });
    await writer.tap("Save");
    await writer.sees("Deadline must be today or later.");
    await writer.hasFile("project.txt", expect.stringContaining("Deadline: 2027-11-30"));
});

test("9. Offline backup", async ({ writer, cloud, page, context }) => {
    await writer.create();
    await writer.tap("Backup");
    await cloud.connect(writer);
    await writer.sees("No backup yet");

    const calls = [];
    page.on("request", (request) => calls.push(request.url()));
    await context.setOffline(true);
    await writer.tap("Back up now");
    await writer.sees("No connection. Backup will run when you're online");
    expect((await writer.kept("backup")).lastResult).toBe("none");
    expect(calls).toEqual([]);

    await context.setOffline(false);
    await writer.sees("Backed up today");
});

test("10. Backup succeeds", async ({ writer, cloud }) => {
    await writer.create();
    await writer.writeAndLeave("The sea was quiet tonight.");
    await writer.tap("Backup");
    await cloud.connect(writer);
    await writer.returnAt("2027-11-01T15:30");
    await writer.tap("Back up now");
    await writer.sees(/Backed up today at 3:30\sPM/);

    const folder = join(cloud.storageDir, (await writer.folder()).replace("Documents", "Inkpace"));
    expect(readdirSync(folder)).toEqual(["01 - Chapter 1.txt", "project.txt"]);
    expect(readFileSync(join(folder, "01 - Chapter 1.txt"), "utf8")).toBe("The sea was quiet tonight.");
});

test("11. Export to computer", async ({ writer }) => {
    await writer.create();
    await writer.importFiles({ "Fog.txt": "Fog came in.", "Tide.txt": "The tide went out." });
    await writer.willPickFolder("Desktop");
    await writer.tap("Export", "Export to computer");
    await writer.sees("Exported 2 chapters");
    expect(await writer.disk.readAll((await writer.folder()).replace("Documents", "Desktop"))).toEqual({
        "01 - Fog.txt": "Fog came in.",
        "02 - Tide.txt": "The tide went out.",
        "project.txt": expect.stringContaining("Title: Harbor Lights"),
    });
});

test("12. Delete chapter", async ({ writer }) => {
    await writer.create();
    await writer.importFiles({ "Fog.txt": seededProse(300), "Tide.txt": seededProse(45) });
    await writer.seesFigures({ "total-words": "345" });
    await writer.tap("More options for Fog", "Delete", "Delete");
    await writer.seesFigures({ "total-words": "45" });
    await writer.hasFiles("01 - Tide.txt");
});
