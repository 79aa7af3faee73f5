import { addDays } from "@inkpace/shared/days";
import { createFormat } from "@inkpace/shared/format";
import { defaultSettings } from "@inkpace/shared/projectForm";
import { tallyChange } from "@inkpace/shared/tallies";

export const english = createFormat("en-US");

/** Day 1 is Monday 2027-11-01. */
export const day = (number) => addDays("2027-11-01", number - 1);

/** A novel of 50,000 words in 30 days, after saves given as `[day number, change in words, origin]`. */
export function novelAfter(saves = [], settings = {}) {
    let total = 0;
    let tallies = [];
    for (const [number, difference, origin = "written"] of saves) {
        tallies = tallyChange(tallies, { day: day(number), difference, origin, totalBefore: total });
        total += difference;
    }
    const id = "0b9d7c1e-52aa-4c55-9d37-6f1e2a3b4c5d";
    return {
        project: {
            ...defaultSettings(day(1)),
            id,
            title: "Harbor Lights",
            createdAt: "2027-11-01T09:00:00.000Z",
            nextNote: "",
            replannedOn: null,
            ...settings,
        },
        chapters: [{ id: id.replace("0b9d", "1111"), position: 1, title: "Chapter 1", wordCount: total }],
        tallies,
        milestones: [],
        sprints: [],
        friends: [],
    };
}

export const everyDay = (first, last, words) =>
    Array.from({ length: last - first + 1 }, (_, index) => [first + index, words]);

export const FRIEND = {
    id: "owl",
    name: "Night owl",
    sentAt: "2027-11-12T03:00:00.000Z",
    targetWords: 50_000,
    startDate: "2027-11-01",
    deadline: "2027-11-30",
    totals: [900, 2400, 2400, 4100, 5000, 7800, 9100, 9100, 11_000, 13_200, 14_650],
};
