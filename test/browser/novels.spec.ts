import { seededProse } from "../../dev/samples/prose";
import { expect, test } from "./fixtures";

const THREE = { "A.txt": "Anchor.", "B.txt": "Buoy bell.", "C.txt": "Cove at dusk." };

/** Presses the first chapter's handle until its row lifts, which it can't while the list is still being measured. */
async function liftFirstChapter({ page, shown }) {
    await expect(async () => {
        await page.mouse.up();
        await shown("drag-handle").first().hover();
        await page.mouse.down();
        await expect(page.locator('[style*="scale(1.02)"]')).toBeVisible({ timeout: 3000 });
    }).toPass();
}

/** Moves a held mouse from the middle of an element, a little each frame, and lets go. */
async function dragFrom(locator, by) {
    const page = locator.page();
    const { x, y, width, height } = await locator.boundingBox();
    for (let step = 1; step <= 20; step++) {
        await page.mouse.move(x + width / 2 + (by.x * step) / 20, y + height / 2 + (by.y * step) / 20);
        await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await page.mouse.up();
}

async function swipeLeft(card) {
    await card.hover();
    await card.page().mouse.down();
    await dragFrom(card, { x: -140, y: 0 });
}

test("the form shows the pace as the writer picks, and says what is wrong beside each field", async ({ writer }) => {
    await writer.tap("Create");
    await writer.sees("30 days · 1,667 words a day");
    await writer.tap("80,000 in 90 days");
    await expect(writer.field("Deadline")).toHaveValue("2028-01-29");
    await writer.sees("90 days · 889 words a day");

    await writer.fill({ "Working title": "  ", "Target words": "999", Deadline: "2028-11-01" });
    await writer.tap("Save");
    for (const message of ["Enter a title.", "between 1,000 and 1,000,000", "365 days"]) await writer.sees(message);

    await writer.fill({ "Working title": "Who? Me: Yes", "Target words": "60 000", Deadline: "2028-10-31" });
    await writer.sees("Will be saved as “Who- Me- Yes”");
    await writer.tap("Save");
    await writer.seesFigures({ "days-left": "366", "required-pace": "164" });
});

test("the figures follow the writing and the days", async ({ writer }) => {
    await writer.create();
    await writer.writeAndLeave(seededProse(1000));
    await writer.tap("Close");
    await writer.seesFigures({ "required-pace": "1,634", "today-goal": "1,667", "average-pace": "1,000" });

    await writer.returnAt("2027-11-02T08:00");
    await writer.seesFigures({ "words-today": "0", "today-goal": "1,690", streak: "1", status: "On track" });
    await writer.returnAt("2027-11-03T08:00");
    await writer.seesFigures({ streak: "0", status: "Behind", "days-left": "28" });
    await writer.returnAt("2027-12-01T08:00");
    await writer.seesFigures({ status: "Deadline passed", "days-left": "0" });
    await expect(writer.shown("required-pace")).toBeHidden();

    await writer.tap("Settings");
    await writer.fill({ "Working title": "Late" });
    await writer.tap("Save");
    await writer.hasFile("project.txt", expect.stringContaining("Title: Late"));
});

test("an open Dashboard rolls over at midnight", async ({ writer, page }) => {
    await writer.create();
    await writer.returnAt("2027-11-01T23:58");
    await page.clock.fastForward("03:00");
    await writer.seesFigures({ "days-left": "29" });
});

test("chapters are added, renamed and moved, by drag or by menu, and their files follow", async ({ writer, page }) => {
    await writer.create();
    await writer.importFiles(THREE);
    await writer.button("Import text").scrollIntoViewIfNeeded();
    await liftFirstChapter(writer);
    await dragFrom(writer.shown("drag-handle").first(), { x: 0, y: 110 });
    await writer.hasFiles("01 - B.txt", "02 - C.txt", "03 - A.txt");

    await writer.tap("More options for C", "Move up", "Add chapter", "More options for A", "Rename");
    await expect(writer.field("New title")).toBeFocused();
    await writer.fill({ "New title": "Chapter 3 [draft] #2 100%" });
    await writer.tap("Rename");
    await expect(writer.button(/^More options for Chapter 3/)).toBeFocused();
    await writer.hasFiles("01 - C.txt", "02 - B.txt", "03 - Chapter 3 [draft] #2 100%.txt", "04 - Chapter 4.txt");
    await writer.hasFile("03 - Chapter 3 [draft] #2 100%.txt", "Anchor.");
    await page.reload();
    await expect(writer.shown("chapter-row")).toContainText(["C3", "B2", "[draft]", "Chapter 4"]);
});

test("a long list shows all its chapters on request, and scrolls under a drag", async ({ writer, page }) => {
    await writer.create();
    await writer.importFiles(
        Object.fromEntries(Array.from({ length: 60 }, (_, index) => [`Part ${index + 1}.txt`, "Fog."]))
    );
    await expect(writer.shown("chapter-row")).toHaveCount(40);
    await writer.tap("Show all 60 chapters");
    await expect(writer.shown("chapter-row")).toHaveCount(60);

    await liftFirstChapter(writer);
    await page.mouse.move(30, 835, { steps: 20 });
    await expect(writer.button("More options for Part 30")).toBeInViewport();
    await page.mouse.up();
    await writer.hasFile("20 - Part 21.txt", "Fog.");

    await writer.tap("More options for Part 2", "Move to…");
    await writer.fill({ "New place": "61" });
    await writer.tap("Move");
    await writer.sees("Enter a number from 1 to 60.");
    await writer.fill({ "New place": "60" });
    await writer.tap("Move");
    await writer.hasFile("60 - Part 2.txt", "Fog.");
});

test("a swipe deletes a novel only after asking", async ({ writer, page }) => {
    await writer.create();
    await writer.writeAndLeave("Fog.");
    await writer.writeAndLeave(" More.");
    await writer.tap("Back");
    await swipeLeft(writer.shown("project-card"));
    await writer.tap("Delete", "Cancel");
    await writer.hasFiles("01 - Chapter 1.txt");
    await expect(writer.button("Delete")).toBeHidden();

    await swipeLeft(writer.shown("project-card"));
    await writer.tap("Delete", "Delete");
    await writer.sees("Start your novel");
    expect([await writer.disk.list("Documents"), await writer.disk.list("Private/novels")]).toEqual([[], []]);
});

test("Write opens the chapter last edited, with the caret where it was left", async ({ writer, page }) => {
    await writer.create();
    await writer.importFiles(THREE);
    await writer.write(/^B, /);
    await writer.type("The ");
    await writer.press("End", "ArrowLeft");
    await writer.fromBar("Back");
    await writer.hasFile("02 - B.txt", "The Buoy bell.");
    await writer.tap("Add chapter");
    await writer.sees("Chapter 4");
    await page.reload();
    await writer.write();
    await writer.type("s");
    await writer.hasFile("02 - B.txt", "The Buoy bells.");
});

for (const { locale, typed, total, target, date } of [
    { locale: "de-DE", typed: "150.000", total: "1.200", target: "of 150.000 words", date: "30. Nov." },
    { locale: "en-IN", typed: "1,50,000", total: "1,200", target: "of 1,50,000 words", date: "30 Nov" },
]) {
    test.describe(() => {
        test.use({ locale });
        test(`numbers and dates follow ${locale}`, async ({ writer }) => {
            await writer.create({ "Target words": typed });
            await writer.importFiles({ "Fog.txt": seededProse(1200) });
            await writer.seesFigures({ "total-words": total });
            await writer.sees(target);
            await writer.sees(date);
        });
    });
}

test("a double tap on Delete does not confirm it", async ({ writer, page }) => {
    await writer.create();
    await writer.importFiles(THREE);
    await writer.tap("More options for A");
    await writer.button("Delete").hover();
    await page.clock.pauseAt(new Date("2027-11-01T10:00:00-04:00"));
    await writer.button("Delete").dispatchEvent("click");
    await writer.sees("Delete “A”?");
    await expect(writer.button("Delete")).toHaveCSS("pointer-events", "none");
    await page.clock.resume();
    await writer.tap("Delete");
    await writer.hasFiles("01 - B.txt", "02 - C.txt");
});

test("typed text survives the browser's Back and a tap beside a sheet", async ({ writer, page }) => {
    await writer.create();
    await writer.tap("Leave a note");
    await writer.fill({ "What happens next?": "The ferry is late" });
    await page.mouse.click(200, 40);
    await writer.tap("Save note", "Settings");

    for (const answer of ["Cancel", "Discard"]) {
        await writer.fill({ "Working title": "Lantern Bay" });
        const devTools = await page.context().newCDPSession(page);
        const { entries, currentIndex } = await devTools.send("Page.getNavigationHistory");
        await devTools.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
        await writer.sees("Leave without saving?");
        await expect(page).toHaveURL(/settings$/);
        await writer.tap(answer);
    }
    await writer.seesFigures({ "next-note": "Next: The ferry is late" });
    await page.goBack();
    await expect(writer.shown("project-card")).toContainText("Harbor Lights");
});
