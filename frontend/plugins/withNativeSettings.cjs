const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withPlugins } = require("expo/config-plugins");

/** What the template and the libraries ask for, and the app never uses. */
const UNUSED_PERMISSIONS = [
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "android.permission.ACCESS_WIFI_STATE",
    "com.google.android.c2dm.permission.RECEIVE",
    // Counts on the app's icon, for one launcher after another.
    "android.permission.READ_APP_BADGE",
    "com.anddoes.launcher.permission.UPDATE_COUNT",
    "com.htc.launcher.permission.READ_SETTINGS",
    "com.htc.launcher.permission.UPDATE_SHORTCUT",
    "com.huawei.android.launcher.permission.CHANGE_BADGE",
    "com.huawei.android.launcher.permission.READ_SETTINGS",
    "com.huawei.android.launcher.permission.WRITE_SETTINGS",
    "com.majeur.launcher.permission.UPDATE_BADGE",
    "com.oppo.launcher.permission.READ_SETTINGS",
    "com.oppo.launcher.permission.WRITE_SETTINGS",
    "com.sec.android.provider.badge.permission.READ",
    "com.sec.android.provider.badge.permission.WRITE",
    "com.sonyericsson.home.permission.BROADCAST_BADGE",
    "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
    "me.everything.badger.permission.BADGE_COUNT_READ",
    "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Reminders are local, so the push entitlement that expo-notifications adds is taken out again. */
const withoutPush = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults["aps-environment"];
        return mod;
    });

/** Many keyboards also count as a change of navigation, for which Android would restart the editor. */
const withKeyboardChanges = (config) =>
    withAndroidManifest(config, (mod) => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
        const handled = new Set([...activity["android:configChanges"].split("|"), "navigation"]);
        activity["android:configChanges"] = [...handled].join("|");
        return mod;
    });

module.exports = (config) =>
    withPlugins(config, [
        withoutPush,
        withKeyboardChanges,
        [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    ]);
