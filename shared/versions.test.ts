import { expect, test } from "vitest";
import { versionsToDrop } from "./versions";

const NOW = Date.parse("2027-11-30T12:00Z");
const MEGABYTE = 2 ** 20;

/** The ages left, of versions given as `[hours old, bytes]`. */
function kept(...given) {
    const versions = given.map(([hours, bytes]) => ({ fileName: `${hours}`, keptAt: NOW - hours * 3_600_000, bytes }));
    const dropped = versionsToDrop(versions, NOW);
    return versions.filter((version) => !dropped.includes(version)).map(({ fileName }) => Number(fileName));
}

test("all of the last day stay, then the longest of each day, then of each week", () => {
    expect(
        kept([1, 10], [2, 10], [23, 10], [26, 10], [27, 20], [28, 10], [50, 10], [1000, 99], [1024, 10], [1200, 10])
    ).toEqual([1, 2, 23, 27, 50, 1000, 1200]);
});

test("past 20 MB the oldest go, but never the newest or the longest", () => {
    expect(kept([1, 6 * MEGABYTE], [2, 6 * MEGABYTE], [3, 6 * MEGABYTE], [4, 7 * MEGABYTE])).toEqual([1, 2, 4]);
    expect(kept([1, 15 * MEGABYTE], [2, 1], [3, 19 * MEGABYTE])).toEqual([1, 3]);
});
