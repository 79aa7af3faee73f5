const { withEntitlementsPlist } = require("expo/config-plugins");
const { version } = require("./package.json");

// Reminders are local, so the push entitlement that expo-notifications adds is taken out again.
const withoutPush = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults["aps-environment"];
        return mod;
    });

const UNUSED_PERMISSIONS = [
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "android.permission.ACCESS_WIFI_STATE",
    "com.google.android.c2dm.permission.RECEIVE",
];

// From either workspace, since the dev entry uses this config too.
const asset = (name) => `../frontend/assets/${name}.png`;

module.exports = () =>
    withoutPush({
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
            blockedPermissions: UNUSED_PERMISSIONS,
        },
        web: { output: "single", favicon: asset("favicon") },
        experiments: { typedRoutes: true },
        plugins: [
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
    });
