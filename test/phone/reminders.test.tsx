import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { seededProse } from "../../dev/samples/prose";
import { center } from "./support/notificationCenter";
import { after, becomes, start, startWithNovel, tap, type } from "./support/phone";

const DENIED = "Notifications are off in system settings";

const toggle = () => screen.getByRole("switch", { name: "Daily reminder" });
const scheduled = () => [...center.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date);

async function startWithReminders() {
    const app = await startWithNovel("3000");
    await tap("Settings");
    expect(screen.queryByText(DENIED)).toBeNull();
    await after(() => fireEvent.press(toggle()));
    await tap("Save");
    return app;
}

test("one is scheduled for each day, today's goes once the goal is met, and all go with the novel", async () => {
    await startWithReminders();
    expect(scheduled()).toHaveLength(30);
    expect(scheduled()[0]).toMatchObject({
        content: { title: "Harbor Lights" },
        trigger: { type: "date", date: new Date("2027-11-01T19:30") },
    });

    await tap("Write");
    await type(seededProse(99), 2000);
    expect(scheduled()).toHaveLength(30);
    await type(" hundred", 2000);
    expect(scheduled()[0].trigger.date).toEqual(new Date("2027-11-02T19:30"));

    await start();
    await tap(/Harbor Lights/, "Settings", "Delete project");
    await after(() => {}, 500);
    await tap("Delete");
    expect(scheduled()).toEqual([]);
});

test("several novels share iOS's 64, soonest first", async () => {
    const { library, novel } = await startWithReminders();
    const { id, folderName, ...settings } = novel().project;
    await after(() => ["B", "C"].map((title) => library.createProject({ ...settings, title })));
    expect(scheduled()).toHaveLength(64);
    expect(scheduled().at(-1).trigger.date).toEqual(new Date("2027-11-22T19:30"));
});

test("denied permission shows the message, and the toggle stays off", async () => {
    center.answer = "denied";
    const { novel } = await startWithReminders();
    await tap("Settings");
    expect(screen.getByText(DENIED)).toBeOnTheScreen();
    expect(toggle()).not.toBeChecked();
    expect([novel().project.remindersOn, scheduled()]).toEqual([false, []]);
});

test("so does permission that is revoked later", async () => {
    const { novel } = await startWithReminders();
    await tap("Settings");
    expect(toggle()).toBeChecked();
    center.status = "denied";
    await becomes("active");
    expect(screen.getByText(DENIED)).toBeOnTheScreen();
    expect(toggle()).not.toBeChecked();
    expect([novel().project.remindersOn, scheduled()]).toEqual([false, []]);
});

test.each(["running", "closed"])("a tap opens that novel when the app is %s", async (state) => {
    await startWithReminders();
    const tapped = { notification: { request: scheduled()[0] } };
    if (state === "closed") center.lastTap = tapped;
    await start();
    if (state === "running") await after(() => center.onTap(tapped));
    expect(screen.getByRole("heading", { name: "Harbor Lights" })).toBeOnTheScreen();
    await tap("Back");
    expect(screen.getByText("Your novels")).toBeOnTheScreen();
});
