const { version } = require("./package.json");

// From either workspace, since the dev entry uses this config too.
const asset = (name) => `../frontend/assets/${name}.png`;

module.exports = {
    name: "Inkpace",
    slug: "inkpace",
    version,
    scheme: "inkpace",
    platforms: ["ios", "android", "web"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: asset("icon"),
    ios: {
        bundleIdentifier: "app.inkpace.writer",
        buildNumber: "1",
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: "app.inkpace.writer",
        versionCode: 1,
        adaptiveIcon: {
            foregroundImage: asset("adaptive-icon"),
            monochromeImage: asset("adaptive-icon"),
            backgroundColor: "#6C3CE6",
        },
    },
    web: { output: "single", favicon: asset("favicon") },
    experiments: { typedRoutes: true },
    plugins: [
        // First, so that it has the last word.
        "../frontend/plugins/withNativeSettings.cjs",
        ["expo-router", { sitemap: false }],
        "expo-localization",
        ["expo-file-system", { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
        ["expo-notifications", { icon: asset("notification-icon"), color: "#6C3CE6" }],
        [
            "expo-splash-screen",
            {
                image: asset("splash"),
                imageWidth: 160,
                backgroundColor: "#FFFFFF",
                dark: { image: asset("splash-dark"), backgroundColor: "#0D0C19" },
            },
        ],
    ],
};
