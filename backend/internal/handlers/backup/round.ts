import { MANIFEST_NAME, nameKey } from "@inkpace/shared/names";
import { waitingName } from "../../cloud/layout";
import { tolerate } from "../../problem";
import type { Draft } from "../../storage/ledgers";
import { sha256 } from "../../storage/secrets";
import type { Folder } from "./folder";
import type { Pace } from "./pace";
import { planBackup, stepCount, type CloudFile, type Plan, type Write } from "./plan";
import { partsOf, type Outcome, type Round } from "./types";
import { createWriter } from "./writer";

const isManifest = ({ name }: { name: string }) => name === MANIFEST_NAME;
const keysOf = (files: Iterable<{ name: string }>) => new Set([...files].map(({ name }) => nameKey(name)));

/**
 * Plans from what the folder holds now, so a round needs nothing from the one before, and any step may be the last.
 * Between any two steps, each chapter that was in the folder is still there whole, old or new.
 */
export async function workOnFolder(
    folder: Folder,
    round: Round,
    drafts: readonly Draft[],
    pace: Pace
): Promise<Outcome> {
    const writer = createWriter(folder, round.texts, drafts);
    const currentPlan = () => planBackup(folder.files, round.files, drafts);
    const knownSizes = new Set(drafts.map(({ size }) => size));
    const replacesManifest = round.files.filter(isManifest).some(writer.canWrite);
    const unread = () =>
        [...folder.files].filter(
            (file) => !file.hash && knownSizes.has(file.size) && !(replacesManifest && isManifest(file))
        );
    let landManifest: (() => Promise<void>) | undefined;

    async function identify(file: CloudFile) {
        file.hash = sha256(await folder.read(file));
    }

    /** Frees every name that is wanted, then fills them. No rename ever overwrites. */
    async function renameFiles({ renames, leftovers }: Plan): Promise<boolean> {
        const wantedKeys = keysOf(round.files);
        const takenKeys = keysOf(folder.files);
        const inTheWay = ({ name }: CloudFile) => wantedKeys.has(nameKey(name));
        const blocked = renames.filter(({ to }) => takenKeys.has(nameKey(to)));
        const free = renames.filter(({ to }) => !takenKeys.has(nameKey(to)));
        const aside = blocked
            .filter(({ file }) => inTheWay(file))
            .map(({ file }) => ({ file, to: waitingName(file.name) }));
        const rename = ({ file, to }: Plan["renames"][number]) => folder.rename(file, to);
        return (
            (await pace(leftovers.filter(inTheWay), folder.moveToEarlier)) &&
            (await pace([...free, ...aside], rename)) &&
            (await pace(blocked, rename))
        );
    }

    async function writeFile(write: Write) {
        const land = await writer.prepare(write);
        if (isManifest(write.wanted)) landManifest = land;
        else await land();
    }
    const writeAll = (writes: Write[]) =>
        pace(writes, writeFile, ({ wanted, over }) => wanted.size + (over?.size ?? 0));

    /** Leftovers go after the writes, since their text may have moved to another chapter. */
    async function writeFiles(plan: Plan): Promise<boolean> {
        const leftovers = plan.leftovers.filter((file) => folder.files.has(file));
        const incomplete = plan.writes.filter(({ wanted }) => !writer.canWrite(wanted));
        const ready = plan.writes.filter(({ wanted }) => writer.canWrite(wanted));
        // The manifest is prepared beside the chapters only when nothing else is left to do.
        const waits = ({ wanted }: Write) => isManifest(wanted) && incomplete.length + leftovers.length > 0;
        return (
            (await writeAll(ready.filter((write) => !waits(write)))) &&
            (await pace(writer.unsavedParts(incomplete), (part) => folder.savePart(...part))) &&
            incomplete.length === 0 &&
            (await pace(leftovers, folder.moveToEarlier)) &&
            (await writeAll(ready.filter(waits)))
        );
    }

    async function work(): Promise<boolean> {
        if (!(await pace(unread(), identify, ({ size }) => size))) return false;
        const plan = currentPlan();
        return (await renameFiles(plan)) && (await writeFiles(plan));
    }

    // Scratch that cannot be deleted is no reason to fail a backup.
    const sweep = (name: string) => folder.removeScratch(name).catch(tolerate("storageForbids", "storageFailed"));

    // If someone else changed the folder meanwhile, the next round looks again.
    const chaptersMatch = await work().catch(tolerate("changed", "notFound"));
    await folder.finish(chaptersMatch ? landManifest : undefined);
    const finished = chaptersMatch && (await pace(folder.scratch, sweep));
    if (finished) return { stepsLeft: 0, missing: [] };

    const plan = currentPlan();
    const unreadCount = unread().length;
    const needed = new Set(plan.writes.flatMap(({ wanted }) => partsOf(wanted)));
    return {
        stepsLeft: stepCount(plan) + unreadCount || Math.max(1, folder.scratch.size),
        // A file not yet read may hold any text.
        missing: unreadCount > 0 ? [] : [...needed].filter((hash) => !folder.hasPart(hash)),
    };
}
