import { seededProse } from "../../dev/samples/prose";
import { expect, test } from "./fixtures";

test("a sprint counts time spent away, waits for the sentence, and keeps a personal best", async ({ writer, page }) => {
    const result = writer.shown("sprint-result");
    await writer.create();
    await writer.tap("Sprint");
    await page.getByRole("radio", { name: "5 min", exact: true }).click();
    await writer.tap("Start sprint");
    await expect(writer.editor).toBeFocused();
    await writer.paste(`${seededProse(98)}.`);
    await page.clock.fastForward("04:00");
    await expect(page.getByRole("progressbar", { name: "Sprint time" })).toHaveAttribute("aria-valuenow", /^[89]\d$/);
    await writer.type(" And then");
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 60_000);
    await writer.type(" she");
    await page.clock.runFor(4000);
    await expect(result).toBeHidden();
    await writer.type(" left.");
    await expect(result).toContainText("Your best sprint yet100 words in 5 minutes, 20 a minute");

    await writer.tap("Close");
    await writer.fromBar("Menu", "Sprint", "Start sprint");
    await expect(writer.editor).toBeFocused();
    await writer.paste(` ${seededProse(50)}.`);
    await writer.hasFile("project.txt", expect.stringContaining("| 152 |"));
    await page.clock.fastForward("20:00");
    await expect(result).toContainText("50 words in 5 minutes, 10 a minutePersonal best: 100 words");
});

test("a forward-only sprint locks all but the current sentence", async ({ writer }) => {
    await writer.create();
    await writer.tap("Sprint");
    await writer.toggle("Forward only");
    await writer.write("Start sprint");
    await writer.type("Done. Next");
    await writer.press(...Array(8).fill("Backspace"));
    await writer.sees("Earlier text is locked");
    await writer.press("Mod+a", "Delete", "Mod+z", "Mod+z", "Mod+z");
    await expect(writer.editor).toContainText("Done.");

    await writer.fromBar("Menu", "Stop sprint");
    await expect(writer.editor).toBeFocused();
    await writer.press("Mod+a", "Delete");
    await expect(writer.editor).toHaveText("");
});

test("the note and the prompts stay out of the manuscript", async ({ writer }) => {
    await writer.create();
    await writer.write();
    await writer.fromBar("Menu", "Stuck?");
    const first = await writer.shown("prompt").innerText();
    await writer.tap("Another idea");
    await expect(writer.shown("prompt")).not.toHaveText(first);
    await writer.tap("Close");
    await writer.fromBar("Menu", "Leave a note");
    await writer.fill({ "What happens next?": "She opens the ledger" });
    await writer.tap("Save note", "Back");
    await writer.seesFigures({ "next-note": "Next: She opens the ledger", "total-words": "0" });
    await writer.hasFile("01 - Chapter 1.txt", "");
});

// 900 words by the morning of day 15. Half the planned 1,667 a day is the least that a new plan assumes.
for (const [choice, figures, target] of [
    ["More each day", { "today-goal": "3,069", "days-left": "16" }, "50,000"],
    ["A later deadline", { "today-goal": "833", "days-left": "59" }, "50,000"],
    ["A smaller target", { "today-goal": "832", "days-left": "16" }, "14,200"],
]) {
    test(`a way back in one tap: ${choice}`, async ({ writer }) => {
        await writer.create();
        await writer.writeAndLeave(seededProse(900));
        await writer.sees("you finish on Dec 26");
        await expect(writer.button("Find a plan that fits")).toBeHidden();
        await writer.returnAt("2027-11-15T09:00");
        await writer.tap("Find a plan that fits");
        await expect(writer.button(choice)).toContainText(`at ${figures["today-goal"]} a day`);
        await writer.tap(choice);
        await writer.seesFigures(figures);
        await writer.sees(`of ${target} words`);
        await expect(writer.button("Find a plan that fits")).toBeHidden();
    });
}

test("a rest day has no goal and breaks no streak", async ({ writer, page }) => {
    await writer.create();
    await writer.tap("Settings");
    await page.getByRole("checkbox", { name: "Tuesday" }).click();
    await writer.sees("25 writing days · 2,000 words a day");
    await writer.tap("Save");
    await writer.seesFigures({ "today-goal": "2,000", "required-pace": "1,667" });
    await writer.writeAndLeave("Monday. ");

    await writer.returnAt("2027-11-02T09:00");
    await writer.sees("today, a rest day");
    await expect(writer.shown("today-goal")).toBeHidden();
    await writer.returnAt("2027-11-03T09:00");
    await writer.writeAndLeave("Wednesday.");
    await writer.seesFigures({ streak: "2", "today-goal": "2,084" });
});

test("a 1 am sitting belongs to the evening before, for a day that ends at 2", async ({ writer }) => {
    await writer.tap("App settings", "End my day later", "End my day later", "Back");
    await writer.create();
    await writer.returnAt("2027-11-01T23:00");
    await writer.writeAndLeave("Before midnight. ");
    await writer.returnAt("2027-11-02T01:00");
    await writer.writeAndLeave("And after it.");
    await writer.seesFigures({ "words-today": "5", "days-left": "30", streak: "1" });
    await writer.returnAt("2027-11-02T02:00");
    await writer.seesFigures({ "words-today": "0", "days-left": "29", streak: "1" });
});
