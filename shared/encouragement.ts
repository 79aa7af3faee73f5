import { addDays, dayNumber } from "./days";
import { ENCOURAGEMENT_LINES } from "./encouragementLines";
import type { Format } from "./format";
import type { Day, Novel } from "./model";
import { percentOf } from "./numbers";
import { checksum } from "./plainText";
import { idealTotal, progressOf, statusOf, type Progress } from "./progress";
import { daysMissed, daysWritten } from "./streaks";
import { netWords } from "./tallies";

const DAYS_AWAY = 3;

export function occasionOf(
    { project, tallies }: Novel,
    progress: Progress,
    day: Day
): keyof typeof ENCOURAGEMENT_LINES {
    if (progress.status === "Complete" || progress.status === "Deadline passed") return progress.status;
    if (progress.startsIn > 0) return "notStarted";
    if (progress.resting) return "restDay";

    const morningTotal = progress.total - progress.netToday;
    if (progress.daysElapsed === 1 || morningTotal <= 0) return "firstDay";
    const lastWritten = daysWritten(tallies)
        .filter((written) => written < day)
        .pop();
    if (lastWritten && daysMissed(project, lastWritten, day, DAYS_AWAY) === DAYS_AWAY) return "returning";
    const morningStatus = statusOf(project, morningTotal, day);
    return morningStatus === "Complete" ? progress.status : morningStatus;
}

/** The day's line. It rests on the morning's figures, so it holds still, and each day takes the next in its pool. */
export function encouragementFor(novel: Novel, day: Day, format: Format): string {
    const { project, tallies } = novel;
    const progress = progressOf(novel, day);
    const total = Math.max(0, progress.total - progress.netToday);
    const figures: Record<string, string> = {
        total: format.words(total),
        target: format.words(project.targetWords),
        remaining: format.words(Math.max(0, project.targetWords - total)),
        goal: format.words(progress.todayGoal),
        half: format.words(Math.ceil(progress.todayGoal / 2)),
        lead: format.words(Math.floor(total - idealTotal(project, addDays(day, -1)))),
        best: format.words(Math.max(0, ...tallies.filter((tally) => tally.date < day).map(netWords))),
        percent: `${percentOf(total, project.targetWords)}%`,
        left: format.days(progress.daysLeft),
        until: format.days(progress.startsIn),
    };
    const lines = ENCOURAGEMENT_LINES[occasionOf(novel, progress, day)];
    const line = lines[(dayNumber(day) + checksum(project.id)) % lines.length] ?? lines[0];
    return line.replace(/\{(\w+)\}/g, (slot, name: string) => figures[name] ?? slot);
}
