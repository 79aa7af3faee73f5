import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { keepCurrent } from "@/stores/keepCurrent";
import { fullAfter, memoryPhone } from "../support/memoryPhone";

let phone, app, draft;
const type = (text) => draft.replace(draft.text() + text, 0);
const wait = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);
const file = () => phone.files.readText(`Documents/${app.chapter(1).filePath}`);

beforeEach(async () => {
    phone = memoryPhone();
    app = await phone.launch();
    await app.create({}, { Fog: "", Tide: "Out." });
    draft = await app.desk.open(app.chapter(1));
    vi.useFakeTimers();
    return keepCurrent(app);
});
afterEach(() => vi.useRealTimers());

test("text is saved 2 seconds after the last keystroke", async () => {
    type("One");
    await wait(1500);
    type(" two");
    await wait(1999);
    expect(await file()).toBe("");
    await wait(1);
    expect(await file()).toBe("One two");
});

test("unbroken typing is never 10 seconds ahead of the file", async () => {
    for (let second = 1; second <= 40; second++) {
        type("a");
        await wait(1000);
        expect(second - (await file()).length).toBeLessThan(10);
    }
});

test("going to the background saves without waiting for a timer", async () => {
    type("Quick");
    phone.signals.background.emit();
    await wait(0);
    expect(await file()).toBe("Quick");
});

test("typing that arrives during a save is still unsaved", async () => {
    type("One");
    phone.step = () => {
        phone.step = () => {};
        type(" two");
    };
    await app.desk.save();
    expect([await file(), app.stores.desk.getState().hasUnsaved]).toEqual(["One", true]);
    await wait(2000);
    expect([await file(), app.chapter(1).wordCount]).toEqual(["One two", 2]);
});

test("words count on the day of their last keystroke, not of their save", async () => {
    phone.now = new Date("2027-11-01T23:59:59");
    type("Just in time");
    phone.now = new Date("2027-11-02T00:00:01");
    await wait(2000);
    expect(app.novel().tallies).toMatchObject([{ date: "2027-11-01", wordsAdded: 3 }]);
});

test("a failed save holds the text, stops an export, and is tried again until it works", async () => {
    phone.step = fullAfter(0);
    type("Held");
    await wait(30_000);
    expect(app.stores.desk.getState().saveFailure).toBe(
        "Couldn’t save “Fog”. This device is out of space. Free some and try again."
    );
    await expect(app.exporter.shareFile(app.novel().project)).rejects.toThrow("out of space");
    await app.desk.open(app.chapter(2));
    expect((await app.desk.open(app.chapter(1))).text()).toBe("Held");

    phone.step = () => {};
    await wait(5000);
    expect([await file(), app.stores.desk.getState().saveFailure]).toEqual(["Held", null]);
    expect(app.novel().tallies).toMatchObject([{ wordsAdded: 1 }]);
});

test("a pending save follows its chapter through a move, and is dropped with it", async () => {
    type("Moved");
    await app.library.moveChapter(app.chapter(1), 2);
    await wait(2000);
    expect(await app.texts()).toEqual([
        ["Tide", "Out."],
        ["Fog", "Moved"],
    ]);

    type(" and gone");
    await app.library.deleteChapter(app.chapter(2));
    await wait(2000);
    expect(await app.texts()).toEqual([["Tide", "Out."]]);
    expect(app.stores.desk.getState()).toMatchObject({ hasUnsaved: false, saveFailure: null });
});
