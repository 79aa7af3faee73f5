import { MANIFEST_NAME, nameKey } from "@inkpace/shared/names";
import type { Draft } from "../../storage/ledgers";
import type { WantedFile } from "./types";

export interface CloudFile {
    name: string;
    size: number;
    /** Unknown until the file is read. */
    hash?: string;
    /** Unknown from a write or a move until the next listing. */
    stamp?: string;
}

export interface Write {
    wanted: WantedFile;
    /** The file that it replaces, if any. */
    over?: CloudFile;
}

export interface Plan {
    renames: { file: CloudFile; to: string }[];
    writes: Write[];
    /** Files that are no longer part of the project. */
    leftovers: CloudFile[];
}

export const stepCount = ({ renames, writes, leftovers }: Plan) => renames.length + writes.length + leftovers.length;

// Some file systems hand names back decomposed.
const spelling = ({ name }: { name: string }) => name.normalize("NFC");

function indexBy<Item>(items: Iterable<Item>, keysOf: (item: Item) => (string | undefined)[]) {
    const index = new Map<string | undefined, Item[]>();
    for (const item of items) {
        for (const key of keysOf(item).filter(Boolean)) {
            const group = index.get(key) ?? [];
            group.push(item);
            index.set(key, group);
        }
    }
    return index;
}

type Clue = (file: { name: string; hash?: string; chapterId?: string }) => string | undefined;

/** Ways to tell that a cloud file is a given file of the project, the surest first. */
const CLUES: Clue[] = [
    ({ name }) => (name === MANIFEST_NAME ? name : undefined),
    (file) => file.hash && `${file.hash}/${spelling(file)}`,
    ({ hash }) => hash,
    (file) => file.chapterId && `${file.chapterId}/${spelling(file)}`,
    ({ chapterId }) => chapterId,
    ({ name }) => nameKey(name),
];

/** What turns the cloud's files into the wanted ones. Text that is there already is moved, not sent. */
export function planBackup(cloud: Iterable<CloudFile>, project: readonly WantedFile[], drafts: readonly Draft[]): Plan {
    const draftsByHash = indexBy(drafts, ({ hash }) => [hash]);
    // Chapters can hold the same text, so a file may be any of several.
    const identities = (file: CloudFile) =>
        draftsByHash.get(file.hash)?.map(({ chapterId }) => ({ ...file, chapterId })) ?? [file];

    const unclaimed = new Set(cloud);
    const matches = new Map<WantedFile, CloudFile>();
    for (const clue of CLUES) {
        const candidates = indexBy(unclaimed, (file) => identities(file).map(clue));
        for (const wanted of project.filter((file) => !matches.has(file))) {
            const match = candidates.get(clue(wanted))?.find((file) => unclaimed.has(file));
            if (!match) continue;
            unclaimed.delete(match);
            matches.set(wanted, match);
        }
    }

    const plan: Plan = { renames: [], writes: [], leftovers: [...unclaimed] };
    for (const wanted of project) {
        const file = matches.get(wanted);
        if (file && spelling(file) !== spelling(wanted)) plan.renames.push({ file, to: wanted.name });
        if (file?.hash !== wanted.hash) plan.writes.push({ wanted, over: file });
    }
    // New files first: text that a split moved out of a chapter is then in the cloud before that chapter shrinks.
    const turn = ({ wanted, over }: Write) => (wanted.name === MANIFEST_NAME ? 2 : over ? 1 : 0);
    plan.writes.sort((a, b) => turn(a) - turn(b));
    return plan;
}
