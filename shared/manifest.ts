import { WEEKDAY_NAMES } from "./days";
import type { MilestoneKind, Novel } from "./model";
import { chapterNumber } from "./names";

export const MANIFEST_FORMAT = 1;

export const MILESTONE_LABELS: Record<MilestoneKind, string> = {
    firstThousand: "First thousand",
    streak7: "Seven-day streak",
    percent25: "25%",
    percent50: "50%",
    percent75: "75%",
    target: "Target",
};

export const MANIFEST_TABLES = {
    chapters: "Chapters (number | title | id)",
    tallies: "Daily history (date | words at start | words at end | words written)",
    milestones: "Milestones (name | reached | shared)",
    sprints: "Sprints (ended | minutes | words)",
    friends: "Friends (name | as of | target | start | deadline | daily totals | id)",
};

/** The text of `project.txt`: everything about a novel except its chapters' text, for people and for a restore. */
export function writeManifest({ project, chapters, tallies, milestones, sprints, friends }: Novel): string {
    const table = (heading: string, rows: (string | number)[][]) =>
        rows.length > 0 ? ["", heading, ...rows.map((cells) => cells.join(" | "))] : [];
    return [
        `Title: ${project.title}`,
        `Target: ${project.targetWords} words`,
        `Start: ${project.startDate}`,
        `Deadline: ${project.deadline}`,
        `Rest days: ${project.restDays.map((weekday) => WEEKDAY_NAMES[weekday]).join(", ") || "none"}`,
        `Reminder: ${project.remindersOn ? "on" : "off"}, ${project.reminderTime}`,
        ...(project.nextNote ? [`What happens next: ${project.nextNote}`] : []),
        ...(project.replannedOn ? [`Replanned: ${project.replannedOn}`] : []),
        `Created: ${project.createdAt}`,
        `Id: ${project.id}`,
        `Inkpace format: ${MANIFEST_FORMAT}`,
        ...table(
            MANIFEST_TABLES.chapters,
            chapters.map((one) => [chapterNumber(one.position), one.title, one.id])
        ),
        ...table(
            MANIFEST_TABLES.tallies,
            tallies.map((one) => [one.date, one.wordsAtStartOfDay, one.wordsAtEndOfDay, one.wordsAdded])
        ),
        ...table(
            MANIFEST_TABLES.milestones,
            milestones.map((one) => [MILESTONE_LABELS[one.kind], one.reachedAt, one.shared ? "yes" : "no"])
        ),
        ...table(
            MANIFEST_TABLES.sprints,
            sprints.map((one) => [one.endedAt, one.minutes, one.words])
        ),
        ...table(
            MANIFEST_TABLES.friends,
            friends.map((one) => [
                one.name,
                one.sentAt,
                one.targetWords,
                one.startDate,
                one.deadline,
                one.totals.join(" "),
                one.id,
            ])
        ),
        "",
    ].join("\n");
}
