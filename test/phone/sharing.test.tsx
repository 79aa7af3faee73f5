import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Platform } from "react-native";
import iosSheet from "react-native/Libraries/ActionSheetIOS/NativeActionSheetManager";
import androidChooser from "react-native/Libraries/Share/NativeShareModule";
import { seededProse } from "../../dev/samples/prose";
import { button, startWithNovel, tap, type } from "./support/phone";

const MESSAGE = "I just passed 25% of my novel: 260 of 1,000 words.";

const sheet = iosSheet.showShareActionSheetWithOptions;
const refuse = () => Promise.reject(new Error("No app can take this"));

// What each platform's native side really answers.
const OUTCOMES = Platform.select({
    ios: [
        ["Share", "completed", sheet, (_options, _fail, done) => done(true, "com.apple.UIKit.activity.Mail")],
        ["Share", "dismissed", sheet, (_options, _fail, done) => done(false)],
        ["Share", "never answered", sheet, () => {}],
        ["Share", "unavailable", sheet, (_options, fail) => fail(new Error("No window"))],
        ["Text a friend", "completed", sendSMSAsync, async () => ({ result: "sent" })],
        ["Text a friend", "dismissed", sendSMSAsync, async () => ({ result: "cancelled" })],
        ["Text a friend", "unavailable", sendSMSAsync, refuse],
    ],
    android: [
        ["Share", "unknown", androidChooser.share, async () => ({ action: "sharedAction" })],
        ["Share", "unavailable", androidChooser.share, refuse],
        ["Text a friend", "unknown", sendSMSAsync, async () => ({ result: "unknown" })],
        ["Text a friend", "unavailable", sendSMSAsync, refuse],
    ],
});

async function reachAQuarter() {
    const app = await startWithNovel("1000");
    await tap("Write");
    await type(seededProse(260), 2000);
    return app;
}

test.each(OUTCOMES)(
    "%s, %s: the sheet stays, and only completion counts as shared",
    async (action, outcome, native, answer) => {
        const { novel } = await reachAQuarter();
        native.mockImplementation(answer);
        await tap(action);
        expect(JSON.stringify(native.mock.calls)).toContain(`"${MESSAGE}"`);
        expect(novel().milestones).toMatchObject([{ kind: "percent25", shared: outcome === "completed" }]);
        expect(screen.getByTestId("milestone-sheet")).toBeOnTheScreen();
        expect(button("Copy message") !== null).toBe(outcome === "unavailable");
        expect(notificationAsync.mock.calls).toEqual([["success"]]);
    }
);

test("a device that can't text is not offered it", async () => {
    isAvailableAsync.mockResolvedValue(false);
    await reachAQuarter();
    expect([button("Share") !== null, button("Text a friend")]).toEqual([true, null]);
});
