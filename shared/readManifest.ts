import { isFriend } from "./contestCode";
import { isDay, isTime, WEEKDAY_NAMES, WEEKDAYS } from "./days";
import { MANIFEST_FORMAT, MANIFEST_TABLES, MILESTONE_LABELS } from "./manifest";
import { MILESTONE_KINDS, type DailyTally, type Day, type Friend, type Milestone, type SprintRecord } from "./model";
import { cleanTitle, fitTitle, titleFromFolderName, UUID } from "./names";
import { parseCount } from "./numbers";
import { firstCharacters, normalizeText } from "./plainText";
import { defaultSettings, isSpan, isTarget, MAX_NOTE_LENGTH } from "./projectForm";
import { Refusal } from "./Refusal";

const whole = (cell = "") => (cell.startsWith("-") ? -1 : 1) * (parseCount(cell.replace(/^-/, "")) ?? NaN);
const idIn = (cell = "") => UUID.exec(cell)?.[0];
const instantIn = (cell = "") => (Number.isNaN(Date.parse(cell)) ? undefined : new Date(cell).toISOString());

const cellsOf = (line: string) => line.split("|").map((cell) => cell.trim());

function chapterRow([number, title, id]: string[]) {
    return whole(number) > 0 && title ? { position: whole(number), title: fitTitle(title), id: idIn(id) } : undefined;
}

function tallyRow([date = "", start, end, added]: string[]): DailyTally | undefined {
    const counts = { wordsAtStartOfDay: whole(start), wordsAtEndOfDay: whole(end), wordsAdded: whole(added) };
    return isDay(date) && Object.values(counts).every(Number.isSafeInteger) ? { date, ...counts } : undefined;
}

function milestoneRow([label, reached, shared]: string[]): Milestone | undefined {
    const kind = MILESTONE_KINDS.find((one) => MILESTONE_LABELS[one] === label);
    const reachedAt = instantIn(reached);
    return kind && reachedAt ? { kind, reachedAt, shared: shared === "yes", seen: true } : undefined;
}

function sprintRow([ended, minutes, words]: string[]): SprintRecord | undefined {
    const endedAt = instantIn(ended);
    return endedAt && whole(minutes) > 0 && whole(words) >= 0
        ? { endedAt, minutes: whole(minutes), words: whole(words) }
        : undefined;
}

function friendRow([name = "", sent, target, startDate = "", deadline = "", totals = "", id = ""]: string[]):
    Friend | undefined {
    const sentAt = instantIn(sent) ?? "";
    const friend = {
        id,
        name: cleanTitle(name),
        sentAt,
        targetWords: whole(target),
        startDate,
        deadline,
        totals: totals.split(/\s+/).map((total) => whole(total)),
    };
    return sentAt && isFriend(friend) ? friend : undefined;
}

export type Manifest = ReturnType<typeof readManifest>;

/** Reads whatever is whole in a `project.txt`. A damaged line costs only what that line held. */
export function readManifest(text: string, folderName: string, today: Day) {
    const lines = normalizeText(text)
        .split("\n")
        .map((line) => line.trim());
    const field = (name: string) =>
        lines
            .find((line) => line.startsWith(`${name}:`))
            ?.slice(name.length + 1)
            .trim() ?? "";

    /** A row is known by its shape, so a damaged heading loses none. */
    function table<Row>(heading: string, readRow: (cells: string[]) => Row | undefined, key: keyof Row): Row[] {
        const rows = new Map<unknown, Row>();
        const width = cellsOf(heading).length;
        for (const cells of lines.map(cellsOf)) {
            const row = cells.length === width && readRow(cells);
            if (row) rows.set(row[key], row);
        }
        return [...rows.values()];
    }

    const title = field("Title") ? fitTitle(field("Title")) : titleFromFolderName(folderName);
    if (whole(field("Inkpace format")) > MANIFEST_FORMAT) {
        throw new Refusal(`“${title}” was saved by a newer Inkpace. Update the app to open it.`);
    }

    const targetWords = whole(field("Target").replace(/\s*words$/, ""));
    const dates = { startDate: field("Start"), deadline: field("Deadline") };
    const reminderTime = field("Reminder").slice(-5);
    return {
        id: idIn(field("Id")) ?? idIn(folderName),
        createdAt: instantIn(field("Created")),
        settings: {
            ...defaultSettings(today),
            ...(isTarget(targetWords) && { targetWords }),
            ...(isSpan(dates.startDate, dates.deadline) && dates),
            ...(isTime(reminderTime) && { reminderTime, remindersOn: field("Reminder").startsWith("on") }),
            title,
            restDays: WEEKDAYS.filter((weekday) => field("Rest days").includes(WEEKDAY_NAMES[weekday])),
            nextNote: firstCharacters(field("What happens next"), MAX_NOTE_LENGTH),
            replannedOn: isDay(field("Replanned")) ? field("Replanned") : null,
        },
        chapters: table(MANIFEST_TABLES.chapters, chapterRow, "position"),
        tallies: table(MANIFEST_TABLES.tallies, tallyRow, "date").sort((a, b) => (a.date < b.date ? -1 : 1)),
        milestones: table(MANIFEST_TABLES.milestones, milestoneRow, "kind"),
        sprints: table(MANIFEST_TABLES.sprints, sprintRow, "endedAt"),
        friends: table(MANIFEST_TABLES.friends, friendRow, "id"),
    };
}
