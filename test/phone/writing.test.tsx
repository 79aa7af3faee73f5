import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { NativeModules, Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { after, becomes, button, fill, projectFolder, start, startWithNovel, tap, type } from "./support/phone";
import { WebView } from "./support/webView";

const FILE = "01 - Chapter 1.txt";

async function pickDate(label, date) {
    if (Platform.OS === "android") {
        NativeModules.RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", timestamp: date.getTime() });
        return tap(label);
    }
    await tap(label);
    await after(() =>
        fireEvent(screen.getByTestId("system-picker"), "change", { nativeEvent: { timestamp: date.getTime() } })
    );
    await tap("Done");
}

test("a novel is created, written in, and all there after a restart", async () => {
    await start();
    expect(screen.getByText("Start your novel")).toBeOnTheScreen();
    await tap("Create");
    await fill("Working title", "Harbor Lights");
    await pickDate("Deadline", new Date("2027-11-20T23:30"));
    await tap("Save");
    expect(screen.getByTestId("required-pace")).toHaveTextContent("2,500");

    await tap("Write");
    await type("The sea was quiet tonight.", 2000);
    expect(await projectFolder()).toEqual({
        [FILE]: "The sea was quiet tonight.",
        "project.txt": expect.stringContaining("Deadline: 2027-11-20"),
    });

    await start();
    await tap(/Harbor Lights/);
    expect(screen.getByTestId("total-words")).toHaveTextContent("5");
    await tap("Write");
    expect(WebView.current.load).toMatchObject({ text: "The sea was quiet tonight.", caret: 26 });
});

test("the key row follows the onscreen keyboard, and its keys reach the page with a haptic", async () => {
    const keyboardIs = (height) => useKeyboardState.mockImplementation((pick) => pick({ isVisible: true, height }));
    const { stores } = await startWithNovel();
    keyboardIs(300);
    await tap("Write", "Em dash");
    expect(WebView.current.received.at(-1)).toEqual({ type: "command", name: "emDash" });
    await after(() => stores.settings.setState({ haptics: false }));
    await tap("Undo");
    expect(impactAsync.mock.calls).toEqual([["light"]]);

    keyboardIs(55);
    await type("a");
    expect(button("Em dash")).toBeNull();
});

test("leaving the app saves at once, with no answer from the page", async () => {
    await startWithNovel();
    await tap("Write");
    await type("Quick");
    await becomes(Platform.OS === "ios" ? "inactive" : "background");
    expect((await projectFolder())[FILE]).toBe("Quick");
});

test("a killed WebView is saved, and comes back with the text", async () => {
    await startWithNovel();
    await tap("Write");
    await type("Before");
    const killed = WebView.current;
    await after(killed.props[Platform.OS === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone"]);
    expect(WebView.current === killed).toBe(false);
    expect((await projectFolder())[FILE]).toBe("Before");
    await type(" and after.", 2000);
    expect((await projectFolder())[FILE]).toBe("Before and after.");
});

test("a screen that crashes is saved, and comes back with the text", async () => {
    const { adapters } = await startWithNovel();
    await tap("Write");
    await type("Before");
    const crashed = WebView.current;
    const fault = jest.spyOn(adapters.format, "signed").mockImplementation(() => {
        throw new Error("A fault in the bar");
    });
    console.error.mockImplementation(() => fault.mockRestore());
    await after(() => crashed.send({ type: "tap" }));

    expect(console.error).toHaveBeenCalledTimes(1);
    console.error.mockClear();
    expect((await projectFolder())[FILE]).toBe("Before");
    expect([WebView.current === crashed, WebView.current.load.text]).toEqual([false, "Before"]);
});

test("a field in a sheet takes text, and a chapter's file follows its new title", async () => {
    await startWithNovel();
    await tap("Add chapter", "More options for Chapter 1", "Rename");
    await fill("New title", "Fog: a start");
    expect(screen.getByLabelText("New title")).toHaveDisplayValue("Fog: a start");
    await tap("Rename");
    expect(Object.keys(await projectFolder()).sort()).toEqual(["01 - Fog- a start.txt", "project.txt"]);
});

test("a build with no backend says that backup is not set up", async () => {
    await startWithNovel();
    await tap("Backup");
    expect(screen.getByText("Backup is not set up")).toBeOnTheScreen();
});
