import { addDays, dateAt } from "@inkpace/shared/days";
import { writeManifest } from "@inkpace/shared/manifest";
import { newlyReached } from "@inkpace/shared/milestones";
import type { Day, TextFile } from "@inkpace/shared/model";
import { chapterFileName, MANIFEST_NAME } from "@inkpace/shared/names";
import { defaultSettings } from "@inkpace/shared/projectForm";
import { streaksOf } from "@inkpace/shared/streaks";
import { tallyChange } from "@inkpace/shared/tallies";
import { emptyNovel } from "@/services/library/projects";
import { seededProse, seededRandom } from "./prose";

export interface Sample {
    title: string;
    targetWords: number;
    days: number;
    /** Today included. */
    daysSoFar: number;
    words: number;
    chapters: number;
}

export const SAMPLES: Sample[] = [
    { title: "Winter Post", targetWords: 30_000, days: 30, daysSoFar: 34, words: 30_412, chapters: 8 },
    { title: "The Salt Orchard", targetWords: 80_000, days: 180, daysSoFar: 39, words: 8_905, chapters: 4 },
    { title: "Harbor Lights", targetWords: 50_000, days: 30, daysSoFar: 12, words: 21_340, chapters: 3 },
];

const TITLES = ["One boat short", "The keeper’s ledger", "Low water"];

/** A project folder with weeks of history behind it. */
export function sampleFolder(sample: Sample, id: string, today: Day): { folderName: string; files: TextFile[] } {
    const { title, targetWords, words } = sample;
    const startDate = addDays(today, 1 - sample.daysSoFar);
    const settings = {
        ...defaultSettings(startDate),
        title,
        targetWords,
        deadline: addDays(startDate, sample.days - 1),
    };
    const novel = emptyNovel(id, settings, dateAt(startDate));

    const random = seededRandom(words);
    const efforts = Array.from({ length: Math.min(sample.daysSoFar, sample.days) }, (_, index) =>
        index % 9 === 5 ? 0 : 0.6 + random()
    );
    let effortLeft = efforts.reduce((sum, effort) => sum + effort, 0);
    let total = 0;
    for (const [index, effort] of efforts.entries()) {
        const day = addDays(startDate, index);
        const difference = effort && Math.round(((words - total) * effort) / effortLeft);
        novel.tallies = tallyChange(novel.tallies, { day, totalBefore: total, difference, origin: "written" });
        total += difference;
        effortLeft -= effort;
        const reached = newlyReached(novel.milestones, {
            total,
            targetWords,
            ...streaksOf(settings, novel.tallies, day),
        });
        novel.milestones = [
            ...novel.milestones,
            ...reached.map((kind) => ({ kind, reachedAt: dateAt(day).toISOString(), shared: false, seen: true })),
        ];
    }

    const chapters = Array.from({ length: sample.chapters }, (_, index) => ({
        name: chapterFileName(index + 1, TITLES[index] ?? `Chapter ${index + 1}`),
        text: seededProse(Math.floor((words + index) / sample.chapters), index),
    }));
    return {
        folderName: novel.project.folderName,
        files: [...chapters, { name: MANIFEST_NAME, text: writeManifest(novel) }],
    };
}
