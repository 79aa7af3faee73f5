/** A local calendar date, such as `2027-11-01`. */
export type Day = string;
/** A moment in ISO 8601, in UTC. */
export type Instant = string;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** What the pace is worked out from. */
export interface Goal {
    targetWords: number;
    startDate: Day;
    deadline: Day;
    restDays: readonly Weekday[];
}

/** What the project form edits. */
export interface ProjectSettings extends Goal {
    title: string;
    remindersOn: boolean;
    /** `HH:mm` */
    reminderTime: string;
}

export interface Project extends ProjectSettings {
    id: string;
    createdAt: Instant;
    updatedAt: Instant;
    /** Never changes, so that a rename cannot duplicate a backup. */
    folderName: string;
    lastChapterId: string | null;
    /** The writer's line on what happens next; empty when there is none. */
    nextNote: string;
    /** When the writer last chose a way back. */
    replannedOn: Day | null;
    /** SHA-256 of the manifest as the app last wrote it. */
    manifestHash: string;
}

export interface Chapter {
    id: string;
    projectId: string;
    title: string;
    /** From 1, as in the file name. */
    position: number;
    /** Relative to Documents. */
    filePath: string;
    wordCount: number;
    updatedAt: Instant;
    /** SHA-256 of the text as UTF-8, in hex. */
    textHash: string;
    /** The file's size and time when it was last read or written; null while it is missing. */
    fileStamp: string | null;
    caret: number;
}

export type ChapterKey = Pick<Chapter, "projectId" | "id">;

/** A day's net words are the end minus the start. Imported words move both. */
export interface DailyTally {
    date: Day;
    wordsAtStartOfDay: number;
    wordsAtEndOfDay: number;
    /** The sum of the saves that added words. */
    wordsAdded: number;
}

export const MILESTONE_KINDS = ["firstThousand", "streak7", "percent25", "percent50", "percent75", "target"] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

export interface Milestone {
    kind: MilestoneKind;
    reachedAt: Instant;
    shared: boolean;
    /** False until the writer has closed its sheet. */
    seen: boolean;
}

export interface SprintRecord {
    endedAt: Instant;
    minutes: number;
    words: number;
}

/** A friend's progress, as their latest message gave it. */
export interface Friend {
    id: string;
    name: string;
    sentAt: Instant;
    targetWords: number;
    startDate: Day;
    deadline: Day;
    /** Their total at the end of each day from their start date. */
    totals: readonly number[];
}

/** Everything known about one project except its text. Never changed in place. */
export interface Novel {
    project: Project;
    /** In reading order. */
    chapters: readonly Chapter[];
    /** Oldest first. */
    tallies: readonly DailyTally[];
    milestones: readonly Milestone[];
    sprints: readonly SprintRecord[];
    friends: readonly Friend[];
}

export interface ChapterText {
    title: string;
    text: string;
}

export interface TextFile {
    name: string;
    text: string;
}
