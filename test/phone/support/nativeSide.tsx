// Stands in for what only a device has, beneath the app's own adapters. Files use expo-file-system's own stand-in.
import { jest } from "@jest/globals";
import { NativeModules } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// expo-router's testing library forces this incomplete mock on everyone.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-webview", () => require("./webView"));
jest.mock("expo-notifications", () => require("./notificationCenter"));

jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(async () => {}),
    notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(async () => true), sendSMSAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
    getLocales: () => [{ languageTag: "en-US" }],
    getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock("expo-network", () => ({
    getNetworkStateAsync: async () => ({ isConnected: true }),
    addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("react-native/Libraries/Share/NativeShareModule", () => ({
    __esModule: true,
    default: { share: jest.fn() },
}));
jest.mock("react-native/Libraries/ActionSheetIOS/NativeActionSheetManager", () => ({
    __esModule: true,
    default: { showShareActionSheetWithOptions: jest.fn() },
}));

for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
    NativeModules[name] = { open: jest.fn() };
}

jest.mock("expo-crypto", () => {
    const { createHash, randomUUID } = require("node:crypto");
    return {
        randomUUID,
        CryptoDigestAlgorithm: { SHA256: "sha256" },
        digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
    };
});

jest.mock("expo-sqlite", () => {
    const stored = new Map();
    const databases = require("../../support/memoryDatabases").memoryDatabases(stored);
    return {
        stored,
        closeAll: databases.closeAll,
        async openDatabaseAsync(name, _options, folder) {
            const { run, query, close } = await databases.open(`${folder}/${name}`);
            const prepareAsync = async (sql) => ({
                executeAsync: (parameters) =>
                    query(sql, parameters).then((rows) => ({ getAllAsync: async () => rows })),
                finalizeAsync: async () => {},
            });
            return { execAsync: run, prepareAsync, closeAsync: close };
        },
    };
});

// Hermes has no Buffer. Seeing Node's, the decoder would trust Expo's TextDecoder with more than UTF-8.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require("@inkpace/shared/outsideText");
globalThis.Buffer = nodeBuffer;
