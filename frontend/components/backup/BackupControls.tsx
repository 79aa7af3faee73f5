import { PROBLEM_MESSAGES } from "@inkpace/shared/backupProblems";
import { router } from "expo-router";
import { useStore } from "zustand";
import { useApp, useFormat, useNow } from "@/hooks/useApp";
import type { Backups } from "@/services/backup/backups";
import { Button } from "../inputs/Button";
import { SwitchRow } from "../inputs/SwitchRow";
import { Column } from "../ui/Flow";
import { Message } from "../ui/Message";
import { Row, Rows } from "../ui/Row";
import { WorkingOn } from "../ui/Working";

export function BackupControls({ backups }: { backups: Backups }) {
    const { stores } = useApp();
    const { accountLabel, lastBackupAt, lastResult, lastError, autoBackup } = useStore(stores.backup);
    const isRunning = useStore(stores.backupActivity, ({ progress }) => progress !== null);
    const isOffline = useStore(stores.backupActivity, ({ waitingForNetwork }) => waitingForNetwork);
    const format = useFormat();
    const now = useNow();

    return (
        <Column gap="m">
            <Rows>
                <Row
                    icon="cloud"
                    title={accountLabel}
                    caption={
                        lastBackupAt
                            ? `Backed up ${format.moment(new Date(lastBackupAt), now)}`
                            : "Connected. No backup yet."
                    }
                />
                <SwitchRow
                    title="Auto-backup"
                    caption="When you leave the editor, at most every 10 minutes."
                    value={autoBackup}
                    onChange={(on) => stores.backup.setState({ autoBackup: on })}
                />
            </Rows>
            <Message>{isOffline && PROBLEM_MESSAGES.offline}</Message>
            <Message tone="danger">
                {lastResult === "failed" && !isRunning && lastError && `The last backup failed. ${lastError}`}
            </Message>
            <WorkingOn activity={stores.backupActivity} label="Backing up" />
            <Button label="Back up now" disabled={isRunning} onPress={backups.backUpNow} />
            <Button kind="quiet" label="Restore a novel" onPress={() => router.push("/restore")} />
        </Column>
    );
}
