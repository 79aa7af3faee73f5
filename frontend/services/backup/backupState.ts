import type { Instant, Novel } from "@inkpace/shared/model";
import { checksum } from "@inkpace/shared/plainText";
import { totalWords } from "@inkpace/shared/words";

/** A novel as the cloud last had it. */
export interface BackedUpNovel {
    fingerprint: string;
    total: number;
    at: Instant;
}

export interface BackupState {
    connected: boolean;
    accountLabel: string;
    lastBackupAt: Instant | null;
    lastResult: "none" | "ok" | "failed";
    lastError: string | null;
    autoBackup: boolean;
    /** A backup that is owed. One the writer asked for does not wait for the ten-minute limit. */
    pending: "asked" | "automatic" | null;
    lastAutomaticAt: Instant | null;
    novels: Record<string, BackedUpNovel>;
}

export const NEVER_BACKED_UP: BackupState = {
    connected: false,
    accountLabel: "",
    lastBackupAt: null,
    lastResult: "none",
    lastError: null,
    autoBackup: true,
    pending: null,
    lastAutomaticAt: null,
    novels: {},
};

export interface BackupActivity {
    /** From 0 to 1 while a backup runs. */
    progress: number | null;
    waitingForNetwork: boolean;
}

const fingerprintOf = ({ project, chapters }: Novel) =>
    `${project.manifestHash} ${checksum(chapters.map(({ textHash }) => textHash).join())}`;

export const asBackedUp = (novel: Novel, at: Date): BackedUpNovel => ({
    fingerprint: fingerprintOf(novel),
    total: totalWords(novel.chapters),
    at: at.toISOString(),
});

export const isBackedUp = ({ novels }: BackupState, novel: Novel): boolean =>
    novels[novel.project.id]?.fingerprint === fingerprintOf(novel);
