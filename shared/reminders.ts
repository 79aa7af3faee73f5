import { addDays, dateAt, dayOf, laterDay } from "./days";
import { encouragementFor } from "./encouragement";
import type { Format } from "./format";
import type { Day, Novel } from "./model";
import { progressOf } from "./progress";
import { isRestDay } from "./restDays";
import { tallyOn } from "./tallies";
import { totalWords } from "./words";

/** iOS keeps this many for the whole app. */
export const MAX_REMINDERS = 64;

export interface Reminder {
    projectId: string;
    at: Date;
    title: string;
    body: string;
}

function dueDays(novel: Novel, now: Date, dayEndsAt: number) {
    const { project, chapters, tallies } = novel;
    const due: { novel: Novel; day: Day; at: Date }[] = [];
    if (!project.remindersOn || totalWords(chapters) >= project.targetWords) return due;

    const afterMidnight = Number(project.reminderTime.slice(0, 2)) < dayEndsAt;
    const first = laterDay(dayOf(now, dayEndsAt), project.startDate);
    for (let day = first; day <= project.deadline && due.length < MAX_REMINDERS; day = addDays(day, 1)) {
        const at = dateAt(afterMidnight ? addDays(day, 1) : day, project.reminderTime);
        const goalMet = tallyOn(tallies, day) && progressOf(novel, day).goalMet;
        if (at > now && !goalMet && !isRestDay(project, day)) due.push({ novel, day, at });
    }
    return due;
}

/** The soonest reminders of all novels, each worded for its day as if nothing more gets written. */
export function planReminders(novels: readonly Novel[], now: Date, dayEndsAt: number, format: Format): Reminder[] {
    return novels
        .flatMap((novel) => dueDays(novel, now, dayEndsAt))
        .sort((a, b) => a.at.getTime() - b.at.getTime())
        .slice(0, MAX_REMINDERS)
        .map(({ novel, day, at }) => ({
            projectId: novel.project.id,
            at,
            title: novel.project.title,
            body: encouragementFor(novel, day, format),
        }));
}
