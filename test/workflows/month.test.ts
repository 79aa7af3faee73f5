import { progressOf } from "@inkpace/shared/progress";
import { afterEach, expect, test, vi } from "vitest";
import { memoryPhone } from "../support/memoryPhone";

// November 2027 for a writer in New York, where the clocks go back on the 7th, who then flies to Honolulu.
// The figures come from the written rules, not from this code.
// when | saves | total | today | goal | pace | average | status | streak | reminders | the next, in UTC | milestones
const MONTH = `
01T10:00 |       1000 |  1000 |  1000 | 1667 | 1634 | 1000 | On track | 1 | 30 | 11-01T23:30 | firstThousand
02T10:00 |       2334 |  3334 |  2334 | 1690 | 1610 | 1667 | Ahead    | 2 | 28 | 11-03T23:30 |
03T21:00 |       1700 |  5034 |  1700 | 1667 | 1606 | 1678 | Ahead    | 3 | 27 | 11-04T23:30 |
04T10:00 |    900 900 |  6834 |  1800 | 1666 | 1599 | 1709 | Ahead    | 4 | 26 | 11-05T23:30 |
05T10:00 |       1500 |  8334 |  1500 | 1661 | 1603 | 1667 | Ahead    | 5 | 26 | 11-05T23:30 |
06T10:00 |       2100 | 10434 |  2100 | 1667 | 1583 | 1739 | Ahead    | 6 | 24 | 11-08T00:30 |
07T01:30 |        600 | 11034 |   600 | 1649 | 1624 | 1576 | On track | 7 | 24 | 11-08T00:30 | streak7
07T23:50 |       1200 | 12234 |  1800 | 1649 | 1574 | 1748 | Ahead    | 7 | 23 | 11-09T00:30 |
08T10:00 |       1900 | 14134 |  1900 | 1642 | 1560 | 1767 | Ahead    | 8 | 22 | 11-10T00:30 | percent25
09T10:00 |            | 14134 |     0 | 1631 | 1631 | 1570 | On track | 8 | 22 | 11-10T00:30 |
10T10:00 |            | 14134 |     0 | 1708 | 1708 | 1413 | Behind   | 0 | 21 | 11-11T00:30 |
11T10:00 |            | 14134 |     0 | 1794 | 1794 | 1285 | Behind   | 0 | 20 | 11-12T00:30 |
12T10:00 |       4000 | 18134 |  4000 | 1888 | 1678 | 1511 | On track | 1 | 18 | 11-14T00:30 |
13T10:00 | 1700 -3000 | 16834 | -1300 | 1771 | 1843 | 1295 | Behind   | 2 | 18 | 11-14T00:30 |
14T10:00 |       6066 | 22900 |  6066 | 1951 | 1595 | 1636 | On track | 3 | 16 | 11-16T00:30 |
15T10:00 |        500 | 23400 |   500 | 1694 | 1663 | 1560 | On track | 4 | 16 | 11-16T00:30 |
16T00:10 |        800 | 24200 |   800 | 1774 | 1720 | 1513 | On track | 5 | 15 | 11-17T00:30 |
fly west
15T23:50 |        200 | 24400 |   700 | 1644 | 1600 | 1627 | On track | 5 | 15 | 11-17T05:30 |
16T10:00 |       1000 | 25400 |  1800 | 1760 | 1640 | 1588 | On track | 5 | 14 | 11-18T05:30 | percent50
17T10:00 |       2500 | 27900 |  2500 | 1758 | 1579 | 1641 | On track | 6 | 13 | 11-19T05:30 |
18T10:00 |      -2600 | 25300 | -2600 | 1700 | 1900 | 1406 | Behind   | 6 | 13 | 11-19T05:30 |
19T10:00 |       3000 | 28300 |  3000 | 2059 | 1809 | 1489 | Behind   | 1 | 11 | 11-21T05:30 |
20T10:00 |       3000 | 31300 |  3000 | 1973 | 1700 | 1565 | On track | 2 | 10 | 11-22T05:30 |
21T10:00 |       5000 | 36300 |  5000 | 1870 | 1370 | 1729 | Ahead    | 3 |  9 | 11-23T05:30 |
22T10:00 |       2500 | 38800 |  2500 | 1523 | 1245 | 1764 | Ahead    | 4 |  8 | 11-24T05:30 | percent75
23T10:00 |            | 38800 |     0 | 1400 | 1400 | 1687 | Ahead    | 4 |  8 | 11-24T05:30 |
24T10:00 |       2000 | 40800 |  2000 | 1600 | 1315 | 1700 | Ahead    | 1 |  6 | 11-26T05:30 |
25T10:00 |       2000 | 42800 |  2000 | 1534 | 1200 | 1712 | Ahead    | 2 |  5 | 11-27T05:30 |
26T10:00 |       2000 | 44800 |  2000 | 1440 | 1040 | 1723 | Ahead    | 3 |  4 | 11-28T05:30 |
27T10:00 |       2000 | 46800 |  2000 | 1300 |  800 | 1733 | Ahead    | 4 |  3 | 11-29T05:30 |
28T10:00 |       1000 | 47800 |  1000 | 1067 |  734 | 1707 | Ahead    | 5 |  3 | 11-29T05:30 |
29T10:00 |       1100 | 48900 |  1100 | 1100 |  550 | 1686 | Ahead    | 6 |  1 | 12-01T05:30 |
30T10:00 |       1000 | 49900 |  1000 | 1100 |  100 | 1663 | On track | 7 |  1 | 12-01T05:30 |
30T15:00 |       1000 | 50900 |  2000 | 1100 |    0 | 1697 | Complete | 7 |  0 |             | target
`;

afterEach(() => vi.unstubAllEnvs());

test("a month of good days, missed days, big cuts, a clock change and a flight west", async () => {
    vi.stubEnv("TZ", "America/New_York");
    const phone = memoryPhone();
    await (await phone.launch()).create({ remindersOn: true, reminderTime: "19:30" }, { Draft: "" });
    let words = 0;

    for (const line of MONTH.trim().split("\n")) {
        if (line === "fly west") {
            vi.stubEnv("TZ", "Pacific/Honolulu");
            continue;
        }
        const [when, saves, ...expected] = line.split("|").map((cell) => cell.trim());
        phone.now = new Date(`2027-11-${when}`);
        const app = await phone.launch();
        const reachedBefore = app.novel().milestones.length;
        for (const change of saves.match(/\S+/g) ?? [])
            await app.rewrite(app.chapter(1), "word ".repeat((words += Number(change))));
        await app.planReminders();

        const { total, netToday, todayGoal, requiredPace, averagePace, status, streak } = progressOf(
            app.novel(),
            app.calendar.today()
        );
        const reminders = [phone.reminders.length, phone.reminders[0]?.at.toISOString().slice(5, 16) ?? ""];
        const reached = app
            .novel()
            .milestones.slice(reachedBefore)
            .map(({ kind }) => kind);
        const figures = [total, netToday, todayGoal, requiredPace, averagePace, status, streak, ...reminders, reached];
        expect(figures.map(String), when).toEqual(expected);
    }
});
