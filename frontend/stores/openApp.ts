import { createStore } from "zustand/vanilla";
import type { Adapters, HapticKind, PickedFile } from "@/services/adapters";
import { createBackups } from "@/services/backup/backups";
import { NEVER_BACKED_UP, type BackupActivity } from "@/services/backup/backupState";
import { createCalendar } from "@/services/calendar";
import { failureMessage } from "@/services/failureMessage";
import { openLibrary } from "@/services/library/openLibrary";
import { createReminderPlanner } from "@/services/reminders";
import { createExporter } from "@/services/transfer/exporter";
import { createDesk, IDLE_DESK } from "@/services/writing/desk";
import { createSprinter, type Sprint, type SprintState } from "@/services/writing/sprinter";
import { openKeptStore } from "./keptStore";
import { createNoticeStore } from "./notices";
import type { SettingsStore } from "./settings";

interface SearchState {
    query: string;
    /** The match that the editor is to show next. */
    jump: { chapterId: string; anchor: number; caret: number } | null;
}

export type App = Awaited<ReturnType<typeof openApp>>;

/** Builds the services on the adapters, and the stores through which screens see them. */
export async function openApp(adapters: Adapters, settings: SettingsStore) {
    const { clock, keyValue, network } = adapters;
    const calendar = createCalendar(clock, () => settings.getState().dayEndsAt);
    const notices = createNoticeStore();
    const library = await openLibrary({ ...adapters, calendar }, notices.getState().add);

    const stores = {
        settings,
        notices,
        novels: createStore(() => ({ all: library.novels() })),
        time: createStore(() => ({ now: calendar.now(), today: calendar.today() })),
        desk: createStore(() => IDLE_DESK),
        sprint: await openKeptStore<SprintState>(keyValue, "inkpace.sprint", { running: null, finished: null }),
        search: createStore<SearchState>(() => ({ query: "", jump: null })),
        picked: createStore<{ id: string; files: PickedFile[] }>(() => ({ id: "", files: [] })),
        backup: await openKeptStore(keyValue, "inkpace.backup", NEVER_BACKED_UP),
        backupActivity: createStore<BackupActivity>(() => ({ progress: null, waitingForNetwork: false })),
    };
    library.onChange(() => stores.novels.setState({ all: library.novels() }));

    function playHaptic(kind: HapticKind) {
        if (settings.getState().haptics) adapters.playHaptic(kind);
    }

    function onFinish({ projectId, endedAt, minutes, words }: Sprint) {
        playHaptic("success");
        if (words === 0 || !library.novel(projectId)) return;
        library
            .recordSprint(projectId, { endedAt, minutes, words })
            .catch((error) =>
                notices.getState().add({ projectId, message: failureMessage(error, "record that sprint") })
            );
    }

    const desk = createDesk(library, clock, stores.desk);
    const service = adapters.backup;
    return {
        adapters,
        stores,
        calendar,
        library,
        desk,
        playHaptic,
        sprinter: createSprinter({ clock, desk, deskState: stores.desk, onFinish }, stores.sprint),
        exporter: createExporter(adapters, library, desk),
        planReminders: createReminderPlanner(adapters, library, calendar),
        backups:
            service &&
            createBackups({ service, network, calendar, library, desk }, stores.backup, stores.backupActivity),
    };
}
