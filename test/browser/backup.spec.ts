import { readdirSync } from "node:fs";
import { join } from "node:path";
import { progressCode } from "@inkpace/shared/contestCode";
import { seededProse } from "../../dev/samples/prose";
import { FRIEND } from "../support/novels";
import { expect, test } from "./fixtures";

test("a fresh browser restores the novel byte for byte, with the same Dashboard", async ({
    writer,
    other,
    cloud,
    page,
}) => {
    await writer.tap("Create");
    await page.getByRole("checkbox", { name: "Sunday" }).click();
    await writer.fill({ "Working title": "Harbor Lights", "Target words": "8000" });
    await writer.tap("Save");
    await writer.importFiles({ "Chapter 3 [draft] #2 100%.txt": "Café 🌊 章\n\n" });
    for (const day of [1, 2, 3]) {
        await writer.returnAt(`2027-11-0${day}T10:00`);
        await writer.writeAndLeave(`${seededProse(day * 200)}.\n`);
    }
    await writer.tap("Close", "Sprint", "Start sprint");
    await expect(writer.editor).toBeFocused();
    await writer.type("Ten minutes. ");
    await page.clock.fastForward("10:30");
    await writer.tap("Close");
    await writer.fromBar("Back", "Leave a note");
    await writer.fill({ "What happens next?": "The ferry is late" });
    await writer.tap("Save note");
    await writer.pasteMessage(
        `inkpace://contest?code=${progressCode({ ...FRIEND, sentAt: "2027-11-02T03:00:00.000Z" })}`
    );
    await writer.tap("Backup");
    await cloud.connect(writer);
    await writer.tap("Back up now");
    await writer.sees("Backed up today");
    await writer.tap("Back");

    await other.returnAt("2027-11-03T12:00");
    await other.tap("Restore a novel");
    await cloud.connect(other);
    await other.tap("Restore Harbor Lights");
    await other.seesFigures({
        "total-words": "1,204",
        "words-today": "602",
        streak: "3",
        "next-note": "Next: The ferry is late",
    });
    await other.sees("Night owl");

    const folder = await writer.folder();
    const files = await writer.disk.readAll(folder);
    expect(await other.disk.readAll(folder)).toEqual(files);
    expect(files["project.txt"]).toMatch(/Rest days: Sunday[^]*Sprints .*\n\S+ \| 10 \| 2\n/);
    const dashboard = async ({ page }) => (await page.getByRole("main").innerText()).replace(/Backed up .*/, "");
    expect(await dashboard(other)).toBe(await dashboard(writer));
});

test("a wrong password and a site that is not WebDAV each get their own message", async ({
    writer,
    cloud,
    site,
    page,
}) => {
    await writer.tap("Restore a novel");
    await cloud.connect(writer, { password: "wrong" });
    await expect(page.getByRole("alert")).toContainText("password");
    await cloud.connect(writer, { address: site.url });
    await expect(page.getByRole("alert")).toContainText("WebDAV");
    await cloud.connect(writer);
    await writer.sees("There are no novels");
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(cloud.login.password);
});

test("a backup held by the ten-minute limit stays pending across a restart", async ({ writer, cloud, page }) => {
    await writer.create();
    await writer.tap("Backup");
    await cloud.connect(writer);
    await writer.tap("Back");
    await writer.writeAndLeave("One two.");
    await writer.sees(/^Backed up today/);
    await writer.writeAndLeave(" Three four five.");
    await writer.sees("3 words not backed up");

    await page.reload();
    await writer.sees("3 words not backed up");
    await page.clock.fastForward("11:00");
    await writer.sees(/^Backed up today at 9:1/);
});

test("a refused token asks to reconnect, and neither that nor a delete touches the cloud", async ({
    writer,
    cloud,
}) => {
    await writer.create();
    await writer.tap("Backup");
    await cloud.connect(writer);
    await writer.tap("Back up now");
    await writer.sees("Backed up today");
    await cloud.database.query("delete from connections");
    await writer.tap("Back up now");
    await writer.sees("Reconnect to keep backing up");

    await cloud.connect(writer);
    await writer.tap("Disconnect");
    await writer.sees("Not connected");
    await writer.tap("Back", "Settings", "Delete project", "Delete");
    await writer.sees("Start your novel");
    expect(readdirSync(join(cloud.storageDir, "Inkpace"))).toHaveLength(1);
});
