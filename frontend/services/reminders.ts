import { planReminders } from "@inkpace/shared/reminders";
import pLimit from "p-limit";
import type { Adapters } from "./adapters";
import type { Calendar } from "./calendar";
import type { Library } from "./library/openLibrary";

/** Gives a function that makes the scheduled reminders match the novels as they are now. */
export function createReminderPlanner(
    { notifications, format }: Pick<Adapters, "notifications" | "format">,
    library: Library,
    calendar: Calendar
) {
    const oneAtATime = pLimit(1);

    async function plan() {
        const reminded = library.novels().filter(({ project }) => project.remindersOn);
        if (reminded.length === 0) return notifications.schedule([]);

        // A novel restored on a new phone can want reminders before anyone has been asked.
        const known = await notifications.permission();
        const permission = known === "undetermined" ? await notifications.askPermission() : known;
        if (permission === "denied") {
            for (const { project } of reminded) await library.updateProject(project.id, { remindersOn: false });
        }
        await notifications.schedule(
            permission === "granted"
                ? planReminders(library.novels(), calendar.now(), calendar.dayEndsAt(), format)
                : []
        );
    }

    // Plans that are still waiting would all come out the same, and one that fails is made again at the next change.
    let latest = Promise.resolve();
    return () => (oneAtATime.pendingCount > 0 ? latest : (latest = oneAtATime(plan).catch(() => undefined)));
}
