import { createFormat } from "@inkpace/shared/format";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { Appearance } from "react-native";
import { createHttpBackupService } from "@/api/httpBackupService";
import type { Adapters } from "@/services/adapters";
import { clock } from "./clock";
import { databases } from "./databases";
import { createExportTarget } from "./exportTarget";
import { files, sha256 } from "./files";
import { playHaptic } from "./haptics";
import { lifecycle } from "./lifecycle";
import { network } from "./network";
import { notifications } from "./notifications";
import { pickFiles } from "./pickFiles";
import { sharing } from "./sharing";

export function realAdapters(): Adapters {
    const baseUrl = process.env.EXPO_PUBLIC_API_URL;
    return {
        files,
        databases,
        sha256,
        clock,
        lifecycle,
        network,
        sharing,
        notifications,
        playHaptic,
        pickFiles,
        keyValue: AsyncStorage,
        format: createFormat(getLocales()[0].languageTag, getCalendars()[0].uses24hourClock ?? undefined),
        exportTarget: createExportTarget(),
        backup: baseUrl ? createHttpBackupService({ baseUrl, keyValue: AsyncStorage, sha256 }) : null,
        newId: randomUUID,
        systemTheme: () => (Appearance.getColorScheme() === "dark" ? "dark" : "light"),
    };
}
