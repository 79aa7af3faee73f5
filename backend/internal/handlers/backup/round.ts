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

const isManifest = ({ wanted }: Write) => wanted.name === MANIFEST_NAME;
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
    const unread = () => [...folder.files].filter(({ hash, size }) => !hash && knownSizes.has(size));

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

    /** Leftovers go after the writes, since their text may have moved to another chapter. The manifest lands last. */
    async function writeFiles({ writes, leftovers }: Plan): Promise<boolean> {
        const incomplete = writes.filter((write) => !writer.canWrite(write));
        const chaptersReady = incomplete.every(isManifest);
        const ready = writes.filter((write) => writer.canWrite(write) && (chaptersReady || !isManifest(write)));
        let landManifest = async () => {};
        const writeFile = async (write: Write) => {
            const land = await writer.prepare(write);
            if (isManifest(write)) landManifest = land;
            else await land();
        };
        const finished =
            (await pace(ready, writeFile, ({ wanted, over }) => wanted.size + (over?.size ?? 0))) &&
            (await pace(writer.unsavedParts(incomplete), (part) => folder.savePart(...part))) &&
            chaptersReady &&
            (await pace(
                leftovers.filter((file) => folder.files.has(file)),
                folder.moveToEarlier
            ));
        if (finished) await landManifest();
        return finished && incomplete.length === 0;
    }

    // Scratch that cannot be deleted is no reason to fail a backup.
    const sweep = (name: string) => folder.removeScratch(name).catch(tolerate("storageForbids", "storageFailed"));

    async function work(): Promise<boolean> {
        if (!(await pace(unread(), identify, ({ size }) => size))) return false;
        const plan = currentPlan();
        return (await renameFiles(plan)) && (await writeFiles(plan)) && (await pace(folder.scratch, sweep));
    }

    // If someone else changed the folder meanwhile, the next round looks again.
    const finished = await work().catch(tolerate("changed", "notFound"));
    await folder.confirm();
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
