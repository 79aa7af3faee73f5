import type { Novel } from "@inkpace/shared/model";
import pLimit from "p-limit";
import { partOf, type OnProgress } from "@/storage/inParallel";
import type { Network } from "../adapters";
import type { Calendar } from "../calendar";
import { failureMessage } from "../failureMessage";
import type { Library } from "../library/openLibrary";
import type { State } from "../State";
import { projectFiles } from "../transfer/projectFiles";
import type { Desk } from "../writing/desk";
import { BackupError, type BackupService, type CloudLogin } from "./BackupService";
import { asBackedUp, isBackedUp, NEVER_BACKED_UP, type BackupActivity, type BackupState } from "./backupState";
import { describeCloudFolder } from "./cloudNovel";

const AUTOMATIC_INTERVAL_MS = 10 * 60_000;

interface Needs {
    service: BackupService;
    network: Network;
    calendar: Calendar;
    library: Library;
    desk: Desk;
}

export type Backups = ReturnType<typeof createBackups>;

const kindOf = (error: unknown) => (error instanceof BackupError ? error.kind : "failed");

/** Decides when to back up, and what each outcome means for the writer. */
export function createBackups(
    { service, network, calendar, library, desk }: Needs,
    state: State<BackupState>,
    activity: State<BackupActivity>
) {
    const oneAtATime = pLimit(1);

    function remember(novel: Novel) {
        const kept = Object.entries(state.getState().novels).filter(([id]) => library.novel(id));
        state.setState({
            novels: Object.fromEntries([...kept, [novel.project.id, asBackedUp(novel, calendar.now())]]),
        });
    }

    /** Offline, no call is made. A refusal ends the connection. */
    async function call<Result>(request: () => Promise<Result>): Promise<Result> {
        if (!(await network.isOnline()))
            throw new BackupError("offline", "No connection. Try again when you’re online.");
        try {
            return await request();
        } catch (error) {
            if (kindOf(error) === "refused") state.setState({ connected: false });
            throw error;
        }
    }

    /** One novel's trouble does not keep the others out of the cloud. */
    async function upload(novels: readonly Novel[]): Promise<void> {
        const failures: unknown[] = [];
        for (const [index, { project }] of novels.entries()) {
            const onProgress = partOf(
                (progress) => activity.setState({ progress }),
                index / novels.length,
                (index + 1) / novels.length
            );
            try {
                const manuscript = await library.readManuscript(project.id, { skipMissing: true });
                await service.upload(project.folderName, projectFiles(manuscript), onProgress);
                remember(manuscript.novel);
            } catch (error) {
                if (kindOf(error) !== "failed") throw error;
                if (library.novel(project.id)) failures.push(error);
            }
        }
        if (failures.length > 0) throw failures[0];
    }

    async function run(trigger: "asked" | "automatic"): Promise<void> {
        await desk.save();
        const { lastAutomaticAt } = state.getState();
        const novels = library.novels().filter((novel) => trigger === "asked" || !isBackedUp(state.getState(), novel));
        if (novels.length === 0) return state.setState({ pending: null });

        try {
            await call(() => {
                activity.setState({ progress: 0, waitingForNetwork: false });
                if (trigger === "automatic") state.setState({ lastAutomaticAt: calendar.now().toISOString() });
                return upload(novels);
            });
            state.setState({ lastResult: "ok", lastError: null, lastBackupAt: calendar.now().toISOString() });
        } catch (error) {
            if (kindOf(error) === "offline" || !(await network.isOnline())) {
                state.setState({ lastAutomaticAt });
                return activity.setState({ progress: null, waitingForNetwork: true });
            }
            state.setState({ lastResult: "failed", lastError: failureMessage(error, "finish the backup") });
        }
        const now = state.getState();
        const stillOwed = now.autoBackup && library.novels().some((novel) => !isBackedUp(now, novel));
        if (now.pending === trigger) state.setState({ pending: stillOwed ? "automatic" : null });
        activity.setState({ progress: null });
    }

    /** Runs the backup that is owed, if its time has come. */
    const runPending = () =>
        oneAtATime(async () => {
            const { connected, pending, autoBackup, lastAutomaticAt } = state.getState();
            const sinceLast = Math.abs(calendar.now().getTime() - new Date(lastAutomaticAt ?? 0).getTime());
            const isDue = pending === "asked" || (autoBackup && sinceLast >= AUTOMATIC_INTERVAL_MS);
            if (connected && pending && isDue) await run(pending);
        });

    function owe(pending: BackupState["pending"]) {
        if (state.getState().connected) state.setState({ pending });
        return runPending();
    }

    const forgetAccount = () => state.setState({ ...NEVER_BACKED_UP, autoBackup: state.getState().autoBackup });

    return {
        runPending,
        backUpNow: () => owe("asked"),
        onLeavingEditor: () => owe(state.getState().pending ?? (state.getState().autoBackup ? "automatic" : null)),

        async connect(login: CloudLogin): Promise<void> {
            const { accountLabel } = await call(() => service.connect(login));
            if (accountLabel !== state.getState().accountLabel) forgetAccount();
            state.setState({ connected: true, accountLabel, lastError: null });
            void runPending();
        },

        disconnect: () =>
            oneAtATime(async () => {
                await service.disconnect();
                forgetAccount();
                activity.setState({ waitingForNetwork: false });
            }),

        async checkConnection(): Promise<void> {
            const status = state.getState().connected && (await call(() => service.status()).catch(() => null));
            if (status && !status.connected) state.setState({ connected: false });
        },

        listCloudNovels: async () =>
            (await call(() => service.list())).map((folder) => describeCloudFolder(folder, calendar.today())),

        async restore(folderName: string, onProgress?: OnProgress): Promise<Novel> {
            const files = await call(() => service.download(folderName, partOf(onProgress, 0, 0.7)));
            const novel = await library.restoreNovel(folderName, files, partOf(onProgress, 0.7, 1));
            if (novel.project.folderName === folderName) remember(novel);
            return novel;
        },
    };
}
