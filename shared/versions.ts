export interface Version {
    fileName: string;
    /** In milliseconds. */
    keptAt: number;
    wordCount: number;
    bytes: number;
}

export const MAX_VERSION_MEGABYTES = 20;

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

/** Versions from the same period compete for one place: none for a day, then by day for a month, then by week. */
function periodOf({ keptAt, fileName }: Version, now: number): string {
    if (now - keptAt < DAY) return fileName;
    return now - keptAt < 30 * DAY ? `day ${Math.floor(keptAt / DAY)}` : `week ${Math.floor(keptAt / (7 * DAY))}`;
}

/** Which of a chapter's versions, given newest first, can go. The newest and the longest never do. */
export function versionsToDrop(versions: readonly Version[], now: number): Version[] {
    const longestFirst = [...versions].sort((a, b) => b.bytes - a.bytes);
    const kept = new Set([...versions.slice(0, 1), ...longestFirst.slice(0, 1)]);
    const winners = new Map(longestFirst.reverse().map((version) => [periodOf(version, now), version]));

    let room = MAX_VERSION_MEGABYTES * 1024 * 1024 - [...kept].reduce((sum, { bytes }) => sum + bytes, 0);
    return versions.filter((version) => {
        if (kept.has(version)) return false;
        if (winners.get(periodOf(version, now)) !== version) return true;
        room -= version.bytes;
        return room < 0;
    });
}
