import type { App } from "./openApp";

/** Long enough for the first screen to be drawn before the folders are checked. */
const LAUNCH_GRACE_MS = 400;

/** Has the app answer the clock, the network and coming and going. Gives a function that stops it. */
export function keepCurrent({
    adapters,
    stores,
    calendar,
    library,
    desk,
    sprinter,
    backups,
    planReminders,
}: App): () => void {
    const { clock, lifecycle, network } = adapters;

    function readClock() {
        const dayChanged = calendar.today() !== stores.time.getState().today;
        stores.time.setState({ now: calendar.now(), today: calendar.today() });
        if (dayChanged) void planReminders();
    }

    async function catchUp() {
        readClock();
        await library.checkFolders();
        await Promise.all([planReminders(), backups?.runPending()]);
    }

    let allowClose = () => {};
    const launch = setTimeout(catchUp, LAUNCH_GRACE_MS);
    const stops = [
        () => clearTimeout(launch),
        sprinter.watch(),
        lifecycle.onForeground(catchUp),
        lifecycle.onBackground(() => desk.putAway()),
        library.onChange(planReminders),
        clock.onMinute(readClock),
        clock.onMinute(() => backups?.runPending()),
        network.onReconnect(() => backups?.runPending()),
        stores.desk.subscribe(({ hasUnsaved }, before) => {
            if (hasUnsaved && !before.hasUnsaved) allowClose = lifecycle.holdClose();
            if (!hasUnsaved) allowClose();
        }),
        stores.settings.subscribe(({ dayEndsAt }, before) => {
            if (dayEndsAt === before.dayEndsAt) return;
            readClock();
            void planReminders();
        }),
    ];
    return () => stops.forEach((stop) => stop());
}
