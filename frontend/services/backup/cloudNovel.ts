import type { DailyTally, Day } from "@inkpace/shared/model";
import { titleFromFolderName } from "@inkpace/shared/names";
import { readManifest } from "@inkpace/shared/readManifest";
import type { CloudFolder } from "./BackupService";

export interface CloudNovel {
    folderName: string;
    title: string;
    lastDay?: DailyTally;
}

export function describeCloudFolder({ folderName, manifest }: CloudFolder, today: Day): CloudNovel {
    try {
        const { settings, tallies } = readManifest(manifest ?? "", folderName, today);
        return { folderName, title: settings.title, lastDay: tallies.at(-1) };
    } catch {
        // One from a newer release is listed all the same; restoring it says why it can't be.
        return { folderName, title: titleFromFolderName(folderName) };
    }
}
