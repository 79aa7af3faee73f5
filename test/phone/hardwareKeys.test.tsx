import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { after, button, startWithNovel, tap } from "./support/phone";
import { WebView } from "./support/webView";

// Every other suite runs without the native key handler, as Expo Go does.
jest.mock("expo", () => {
    const expo = jest.requireActual("expo");
    return {
        ...expo,
        requireOptionalNativeModule: (name) => (name === "HardwareKeys" ? {} : expo.requireOptionalNativeModule(name)),
        requireNativeView: (name, ...rest) => (name === "HardwareKeys" ? name : expo.requireNativeView(name, ...rest)),
    };
});

const nativeSays = (event, nativeEvent) =>
    after(() => fireEvent(screen.getByTestId("web-view"), event, { nativeEvent }));

test("the key row hides while a keyboard is attached", async () => {
    useKeyboardState.mockImplementation((pick) => pick({ isVisible: true, height: 300 }));
    await startWithNovel();
    await tap("Write");
    await nativeSays("keyboardChange", { attached: true });
    expect(button("Em dash")).toBeNull();
    await nativeSays("keyboardChange", { attached: false });
    expect(button("Em dash")).toBeOnTheScreen();
});

test("a shortcut heard by both the handler and the page runs once", async () => {
    const { novel } = await startWithNovel();
    await tap("Write");
    await nativeSays("shortcut", { name: "newChapter" });
    await after(() => WebView.current.send({ type: "shortcut", name: "newChapter" }));
    expect(novel().chapters).toHaveLength(2);
    await nativeSays("shortcut", { name: "previousChapter" });
    expect(screen.getByRole("heading")).toHaveTextContent("Chapter 1");
});
