import { expect, test } from "vitest";
import { day, english } from "../test/support/novels";
import { createFormat } from "./format";
import { defaultSettings, projectFormSchema } from "./projectForm";

function check(values, savedDeadline) {
    const typed = { ...defaultSettings(day(1)), title: "Harbor Lights", targetWords: "50000", ...values };
    const result = projectFormSchema(english, day(1), savedDeadline).safeParse(typed);
    return result.data ?? Object.fromEntries(result.error.issues.map(({ path, message }) => [path[0], message]));
}

test("the default is a month of 50,000", () => {
    expect(check({})).toMatchObject({ targetWords: 50_000, startDate: "2027-11-01", deadline: "2027-11-30" });
});

test.each(["50000", "50,000", "50.000", "50 000", "50\u202f000", " 50’000 ", "５００００"])(
    "%j is 50,000",
    (targetWords) => {
        expect(check({ targetWords }).targetWords).toBe(50_000);
    }
);

test.each(["en-IN", "de-DE", "de-CH", "fr-FR", "ar-EG", "bn-BD"])("a target as %s writes it reads back", (locale) => {
    expect(check({ targetWords: createFormat(locale).number(1_000_000) }).targetWords).toBe(1_000_000);
});

test.each(["", "999", "1000001", "50.5", "5000,00", "-5000", "1e4", "lots"])("%j is no target", (targetWords) => {
    expect(check({ targetWords })).toEqual({ targetWords: "Enter a whole number between 1,000 and 1,000,000." });
});

test("titles are trimmed and cleaned, and hold 1 to 120 characters", () => {
    expect(check({ title: '  a/b\\c:d*e?f"g<h>i|j ' }).title).toBe("a-b-c-d-e-f-g-h-i-j");
    expect(check({ title: "🌊".repeat(120) }).title).toBe("🌊".repeat(120));
    expect(check({ title: "a".repeat(121) })).toEqual({ title: "Keep the title to 120 characters." });
    expect(check({ title: " \t" })).toEqual({ title: "Enter a title." });
});

test("the deadline comes after the start, by at most 365 days", () => {
    expect(check({ deadline: day(1) })).toEqual({ deadline: "Deadline must be after the start date." });
    expect(check({ deadline: day(366) }).deadline).toBe(day(366));
    expect(check({ deadline: day(367) })).toEqual({ deadline: "Deadline must be within 365 days of the start date." });
});

test("a past deadline wins over other date messages, and only when it was changed", () => {
    expect(check({ deadline: day(0) })).toEqual({ deadline: "Deadline must be today or later." });
    expect(check({ startDate: day(-30), deadline: day(0) }, day(0)).deadline).toBe(day(0));
});

test("every mistake is named at once", () => {
    expect(Object.keys(check({ title: "", targetWords: "", deadline: "" }))).toEqual([
        "title",
        "targetWords",
        "deadline",
    ]);
});
