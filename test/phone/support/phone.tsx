import { join } from "node:path";
import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { closeAll, stored } from "expo-sqlite";
import { AppState } from "react-native";
import { AppRoot } from "@/boot/AppRoot";
import { launch } from "@/boot/launch";
import { files } from "@/platform/files";
import { realAdapters } from "@/platform/realAdapters";
import { engine } from "../../support/memoryDatabases";
import { readTree } from "../../support/memoryFiles";
import { resetCenter } from "./notificationCenter";
import { WebView } from "./webView";

const routes = getMockContext(join(__dirname, "../../../frontend/app"));
const stateListeners = new Set();

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date("2027-11-01T09:00") });
    jest.clearAllMocks();
    for (const kind of ["error", "warn"]) jest.spyOn(console, kind).mockImplementation(() => {});
    AppState.addEventListener.mockImplementation((_type, listener) => {
        stateListeners.add(listener);
        return { remove: () => stateListeners.delete(listener) };
    });
    await files.remove("Private");
    for (const entry of Paths.document.list()) entry.delete();
    resetCenter();
    closeAll();
    stored.clear();
    await Promise.all([AsyncStorage.clear(), engine]);
});

/** Without real views, no scroll view has a native handle. */
const NO_NATIVE_HANDLE = /animatedRef is not initialized in useScrollOffset|scrollable node handle/;

afterEach(() => {
    const complaints = [...console.error.mock.calls, ...console.warn.mock.calls];
    expect(complaints.filter(([message]) => !NO_NATIVE_HANDLE.test(message))).toEqual([]);
});

/** Does something, then lets the app's work and a little time pass. */
export async function after(action, milliseconds = 0) {
    await act(async () => void action());
    for (const step of [milliseconds, 50, 50, 50]) await act(() => jest.advanceTimersByTimeAsync(step));
}

/** Starts the app on its real adapters, as after a kill. */
export async function start() {
    if (!screen.isDetached) screen.unmount();
    closeAll();
    const launched = launch(realAdapters());
    render(
        <AppRoot launched={launched}>
            <ExpoRoot context={routes} location="/" />
        </AppRoot>
    );
    await after(() => {}, 500);
    return launched.getState().app;
}

export const button = (name) => screen.queryByRole("button", { name });

export async function tap(...names) {
    for (const name of names) await after(() => fireEvent.press(screen.getByRole("button", { name })));
}

export const fill = (label, text) => after(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const becomes = (state) => after(() => [...stateListeners].forEach((listener) => listener(state)));

export const type = (text, pause = 0) => after(() => WebView.current.type(text), pause);

export async function startWithNovel(targetWords = "50000") {
    const app = await start();
    await tap("Create");
    await fill("Working title", "Harbor Lights");
    await fill("Target words", targetWords);
    await tap("Save");
    return { ...app, novel: () => app.library.novels()[0] };
}

export const projectFolder = async () => readTree(files, `Documents/${(await files.list("Documents")).folders[0]}`);
