import { afterEach, expect, test, vi } from "vitest";
import { addDays, dayOf, daysBetween, daysSpanned, isDay, weekdayOf } from "./days";

afterEach(() => vi.unstubAllEnvs());

test.each(["UTC", "America/New_York", "America/Santiago", "Australia/Lord_Howe", "Pacific/Kiritimati"])(
    "a year has the same days in %s",
    (zone) => {
        vi.stubEnv("TZ", zone);
        for (let count = 0; count <= 366; count++) {
            const day = new Date(Date.UTC(2027, 5, 1 + count)).toISOString().slice(0, 10);
            expect(addDays("2027-06-01", count)).toBe(day);
            expect(daysBetween("2027-06-01", day)).toBe(count);
        }
    }
);

test("a moment belongs to the local date", () => {
    vi.stubEnv("TZ", "America/Los_Angeles");
    expect(dayOf(new Date("2027-11-02T03:00:00Z"))).toBe("2027-11-01");
});

test.each([
    ["2027-11-02T00:00", 0, "2027-11-02"],
    ["2027-11-02T02:59", 3, "2027-11-01"],
    ["2027-11-02T03:00", 3, "2027-11-02"],
    ["2028-01-01T04:30", 5, "2027-12-31"],
])("%s, in a day that ends at %i, counts as %s", (moment, endsAt, day) => {
    expect(dayOf(new Date(moment), endsAt)).toBe(day);
});

test("a span counts both ends and is never negative", () => {
    expect(daysSpanned("2027-11-01", "2027-11-30")).toBe(30);
    expect(daysSpanned("2027-11-30", "2027-11-30")).toBe(1);
    expect(daysSpanned("2027-12-05", "2027-11-30")).toBe(0);
});

test("only real dates are days", () => {
    expect(["2028-02-29", "2027-02-29", "2027-1-1", "", "12027-01-01"].filter(isDay)).toEqual(["2028-02-29"]);
    expect(weekdayOf("2027-11-07")).toBe(0);
});
