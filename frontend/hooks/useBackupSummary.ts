import type { Novel } from "@inkpace/shared/model";
import { totalWords } from "@inkpace/shared/words";
import { useStore } from "zustand";
import { isBackedUp } from "@/services/backup/backupState";
import { useApp, useFormat, useNow } from "./useApp";

/** Says what of this novel the cloud does not have yet. */
export function useBackupSummary(novel: Novel): string {
    const { stores, backups } = useApp();
    const state = useStore(stores.backup);
    const format = useFormat();
    const now = useNow();
    const last = state.novels[novel.project.id];
    const reconnect = !state.connected && state.accountLabel ? " · Reconnect to carry on" : "";

    if (!backups) return "Not set up";
    if (!last) return `Not backed up yet${reconnect}`;
    const when = format.moment(new Date(last.at), now);
    if (isBackedUp(state, novel)) return `Backed up ${when}${reconnect}`;
    const newWords = totalWords(novel.chapters) - last.total;
    return `${newWords > 0 ? format.words(newWords) : "Changes"} not backed up since ${when}${reconnect}`;
}
