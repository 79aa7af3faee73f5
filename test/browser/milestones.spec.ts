import { seededProse } from "../../dev/samples/prose";
import { expect, test } from "./fixtures";

const MESSAGE = "I just passed 25% of my novel: 260 of 1,000 words.";

test.beforeEach(({ writer }) => writer.create({ "Target words": "1000" }));

for (const [outcome, error, shared] of [
    ["completed", null, "yes"],
    ["dismissed", "AbortError", "no"],
    ["refused", "NotAllowedError", "no"],
]) {
    test(`a share that is ${outcome} leaves the sheet open, and shared at ${shared}`, async ({ writer }) => {
        const lastShared = await writer.willShare(error);
        await writer.writeAndLeave(seededProse(260));
        await writer.tap("Share");
        expect(await lastShared()).toBe(MESSAGE);
        await expect(writer.button("Copy message")).toHaveCount(outcome === "refused" ? 1 : 0);
        await writer.tap("Close", "Add chapter");
        await writer.hasFile(
            "project.txt",
            expect.stringMatching(new RegExp(`Chapter 2[^]*\\n25% \\| \\S+ \\| ${shared}\\n`))
        );
    });
}

test("with no share sheet the message can be copied, also later from the Dashboard", async ({ writer }) => {
    await writer.writeAndLeave(seededProse(260));
    await writer.tap("Close", /^The first quarter, reached Nov 1$/, "Share");
    await writer.sees("Sharing isn’t available here");
    await writer.tap("Copy message");
    await writer.sees("Copied");
    expect(await writer.clipboard()).toBe(MESSAGE);
});

test("the sheet waits for a pause, swallows no key, and gives the caret back", async ({ writer, page }) => {
    const start = seededProse(260);
    await writer.write();
    await writer.paste(start);
    let typed = "";
    const folder = await writer.folder();
    for (let keysAfterSave = 0; keysAfterSave < 5; typed += "a") {
        await page.keyboard.type("a", { delay: 100 });
        if ((await writer.disk.read(`${folder}/project.txt`))?.includes("25%")) keysAfterSave++;
    }
    await writer.tap("Close");
    await expect(writer.editor).toBeFocused();
    await writer.type("!");
    await writer.hasFile("01 - Chapter 1.txt", `${start}${typed}!`);
});

test("several at once make one sheet, led by the target, which comes back until it is seen", async ({
    writer,
    page,
}) => {
    await writer.writeAndLeave(seededProse(1000));
    await writer.sees("You reached your target");
    await page.reload();
    await expect(writer.shown("milestone-sheet")).toContainText("1Day1,000Best day1Best streak");
    await writer.tap("Close");
    await writer.seesFigures({ status: "Complete" });
    await expect(writer.shown("reached-milestone")).toHaveCount(5);
    await expect(writer.shown("milestone-sheet")).toBeHidden();
});

test("the form warns that a lower target spends milestones, and that a browser has no reminders", async ({
    writer,
    page,
}) => {
    await writer.tap("Settings");
    await writer.fill({ "Target words": "10000" });
    await writer.tap("Save");
    await writer.writeAndLeave(seededProse(600));
    await writer.tap("Settings");
    await writer.fill({ "Target words": "1000" });
    await writer.sees("past 2 more milestones");
    await writer.toggle("Daily reminder");
    await writer.sees("A browser can’t schedule reminders");
    await expect(page.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
});

test("the sheet steps aside for a writer who types on, and waits for the find bar and other sheets", async ({
    writer,
    page,
}) => {
    const [start, sheet] = [seededProse(260), writer.shown("milestone-sheet")];
    await writer.write();
    await writer.paste(start);
    await writer.button("Close").hover();
    await writer.type(" and then she left");
    await writer.press("Mod+f");
    await writer.hasFile("01 - Chapter 1.txt", `${start} and then she left`);
    await expect(writer.field("Find")).toBeFocused();
    await writer.tap("Done", "Close");

    await expect(writer.editor).toBeFocused();
    await page.keyboard.insertText(` ${start}`);
    await writer.fromBar("Menu");
    await writer.hasFile("project.txt", expect.stringContaining("50%"));
    await writer.tap("Leave a note");
    await expect(writer.field("What happens next?")).toBeFocused();
    await expect(sheet).toBeHidden();
    await writer.tap("Cancel");
    await expect(sheet).toContainText("Halfway");
});
