import { createHash } from "node:crypto";
import { defaultSettings } from "@inkpace/shared/projectForm";
import { createSignal } from "@/services/signal";
import { openApp } from "@/stores/openApp";
import { openSettings } from "@/stores/settings";
import { memoryDatabases } from "./memoryDatabases";
import { emptyDisk, memoryFiles, readTree } from "./memoryFiles";
import { english } from "./novels";

export const sha256 = async (text) => createHash("sha256").update(text).digest("hex");

const nothingStored = () => ({ disk: emptyDisk(), databases: new Map(), keys: new Map(), lastId: 0 });

/** A phone in memory, on which the whole app runs without its screens. */
export function memoryPhone(stored = nothingStored()) {
    const [minute, foreground, background, reconnect] = Array.from({ length: 4 }, () => createSignal());
    let databases;

    const phone = {
        stored,
        /** For another program, or a test, to use. */
        files: memoryFiles(stored.disk),
        documents: () => readTree(phone.files, "Documents"),
        now: new Date("2027-11-01T09:00"),
        online: true,
        permission: "granted",
        reminders: [],
        step: (_kind) => {},
        signals: { minute, foreground, background, reconnect },

        kill: () => databases?.closeAll(),

        copy() {
            phone.kill();
            const disk = { ...stored.disk, entries: new Map(stored.disk.entries) };
            const copy = memoryPhone({
                ...stored,
                disk,
                databases: new Map(stored.databases),
                keys: new Map(stored.keys),
            });
            return Object.assign(copy, { now: phone.now });
        },

        /** Kills the app if it is running, and starts it. */
        async launch(changes = {}) {
            phone.kill();
            const step = (kind) => phone.step(kind);
            databases = memoryDatabases(stored.databases, step);
            const adapters = {
                files: memoryFiles(stored.disk, step),
                databases,
                sha256,
                newId: () => `00000000-0000-4000-8000-${String(++stored.lastId).padStart(12, "0")}`,
                clock: { now: () => phone.now, onMinute: minute.subscribe },
                format: english,
                keyValue: {
                    getItem: async (key) => stored.keys.get(key) ?? null,
                    setItem: async (key, value) => void stored.keys.set(key, value),
                    removeItem: async (key) => void stored.keys.delete(key),
                },
                lifecycle: {
                    onForeground: foreground.subscribe,
                    onBackground: background.subscribe,
                    holdClose: () => () => {},
                },
                network: { isOnline: async () => phone.online, onReconnect: reconnect.subscribe },
                notifications: {
                    permission: async () => phone.permission,
                    schedule: async (reminders) => void (phone.reminders = reminders),
                },
                backup: null,
                systemTheme: () => "light",
                playHaptic() {},
                ...changes,
            };
            return withWritersHands(await openApp(adapters, await openSettings(adapters)));
        },
    };
    return phone;
}

function withWritersHands(app) {
    const { library, desk, calendar, stores } = app;
    const novel = () => library.novels()[0];
    return {
        ...app,
        novel,
        chapter: (position) => novel().chapters[position - 1],
        notices: () => stores.notices.getState().unread.map(({ message }) => message),

        async create(settings = {}, chapters = {}) {
            const { project } = await library.createProject({
                ...defaultSettings(calendar.today()),
                title: "Harbor Lights",
                ...settings,
            });
            return library.importChapters(
                project.id,
                Object.entries(chapters).map(([title, text]) => ({ title, text }))
            );
        },

        async rewrite(chapter, text) {
            (await desk.open(chapter)).replace(text, text.length);
            await desk.saveOrRefuse();
        },

        async texts(projectId = novel().project.id) {
            const { chapters } = await library.readManuscript(projectId, { skipMissing: true });
            return chapters.map(({ title, text }) => [title, text]);
        },
    };
}

/** A `step` for a disk that has room for only so many more writes. */
export const fullAfter = (writes) => (kind) => {
    if (kind === "write" && writes-- <= 0) throw new Error("ENOSPC: no space left on device");
};
