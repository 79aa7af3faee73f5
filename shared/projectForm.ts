import * as z from "zod";
import { addDays, daysBetween, isDay, isTime } from "./days";
import type { Format } from "./format";
import type { Day, Goal, ProjectSettings } from "./model";
import { cleanTitle, MAX_TITLE_LENGTH } from "./names";
import { parseCount } from "./numbers";
import { characterCount, oneLine } from "./plainText";

export const MIN_TARGET = 1_000;
export const MAX_TARGET = 1_000_000;
export const MAX_DAYS_AFTER_START = 365;
export const MAX_NOTE_LENGTH = 200;

export const defaultSettings = (today: Day): ProjectSettings => ({
    title: "",
    targetWords: 50_000,
    startDate: today,
    deadline: addDays(today, 29),
    restDays: [],
    remindersOn: false,
    reminderTime: "19:30",
});

export const PRESETS = [
    { span: "a month", days: 30, targetWords: 50_000 },
    { span: "90 days", days: 90, targetWords: 80_000 },
    { span: "a year", days: 365, targetWords: 100_000 },
    { span: "a week", days: 7, targetWords: 5_000 },
] as const;

export const shortTextSchema = (what: string, maxLength: number) =>
    z
        .string()
        .transform(cleanTitle)
        .refine((text) => text !== "", `Enter a ${what}.`)
        .refine((text) => characterCount(text) <= maxLength, `Keep the ${what} to ${maxLength} characters.`);

export const titleSchema = shortTextSchema("title", MAX_TITLE_LENGTH);

export const isTarget = (words: number): boolean => words >= MIN_TARGET && words <= MAX_TARGET;

function spanProblem(startDate: Day, deadline: Day): string | null {
    if (deadline <= startDate) return "Deadline must be after the start date.";
    if (daysBetween(startDate, deadline) <= MAX_DAYS_AFTER_START) return null;
    return `Deadline must be within ${MAX_DAYS_AFTER_START} days of the start date.`;
}

export const isSpan = (startDate: Day, deadline: Day): boolean =>
    isDay(startDate) && isDay(deadline) && spanProblem(startDate, deadline) === null;

export function deadlineProblem(
    dates: Pick<Goal, "startDate" | "deadline">,
    today: Day,
    savedDeadline?: Day
): string | null {
    const { startDate, deadline } = dates;
    if (!isDay(deadline)) return "Pick a deadline.";
    if (deadline !== savedDeadline && deadline < today) return "Deadline must be today or later.";
    return isDay(startDate) ? spanProblem(startDate, deadline) : null;
}

export function projectFormSchema(format: Format, today: Day, savedDeadline?: Day) {
    const range = `between ${format.number(MIN_TARGET)} and ${format.number(MAX_TARGET)}`;
    return z
        .object({
            title: titleSchema,
            targetWords: z
                .string()
                .transform((typed) => parseCount(typed) ?? 0)
                .refine(isTarget, `Enter a whole number ${range}.`),
            startDate: z.string().refine(isDay, "Pick a start date."),
            deadline: z.string(),
            restDays: z.array(z.literal([0, 1, 2, 3, 4, 5, 6])).max(6, "Keep at least one day for writing."),
            remindersOn: z.boolean(),
            reminderTime: z.string().refine(isTime, "Pick a time."),
        })
        .superRefine((values, context) => {
            const message = deadlineProblem(values, today, savedDeadline);
            if (message) context.addIssue({ code: "custom", path: ["deadline"], message });
        });
}

export type ProjectFormValues = z.input<ReturnType<typeof projectFormSchema>>;
export type CheckedProjectForm = z.output<ReturnType<typeof projectFormSchema>>;

export const noteSchema = z
    .string()
    .transform(oneLine)
    .refine((note) => characterCount(note) <= MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters.`);
