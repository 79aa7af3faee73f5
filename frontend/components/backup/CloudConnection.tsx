import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { useTask } from "@/hooks/useTask";
import type { Backups } from "@/services/backup/backups";
import { Button } from "../inputs/Button";
import { Message } from "../ui/Message";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { WorkingOn } from "../ui/Working";
import { ConnectSheet } from "./ConnectSheet";

/** Connects and disconnects the cloud storage, and shows its children once it is connected. */
export function CloudConnection({ children }: { children(backups: Backups): ReactNode }) {
    const { backups, stores } = useApp();
    const { connected, accountLabel } = useStore(stores.backup);
    const [isConnecting, setConnecting] = useState(false);
    const task = useTask();
    useEffect(() => void backups?.checkConnection(), [backups]);

    if (!backups) {
        return (
            <Section title="Cloud storage">
                <Row
                    icon="cloud-off"
                    title="Backup is not set up"
                    caption="This copy of Inkpace has no backup server. You can still export your files."
                />
            </Section>
        );
    }

    const disconnect = (
        <Button kind="link" label="Disconnect" onPress={() => task.run("disconnect", backups.disconnect)} />
    );
    return (
        <Section title="Cloud storage" aside={connected && disconnect}>
            <WorkingOn activity={task.activity} label="Disconnecting" />
            {connected ? (
                children(backups)
            ) : (
                <>
                    <Row
                        icon="cloud-off"
                        title="Not connected"
                        caption="Keep a copy in storage you already have: Nextcloud, ownCloud, a NAS or any WebDAV host."
                    />
                    <Message tone="danger">
                        {accountLabel &&
                            `The sign-in for ${accountLabel} no longer works. Reconnect to keep backing up.`}
                    </Message>
                    <Button label="Connect" onPress={() => setConnecting(true)} />
                </>
            )}
            {isConnecting && <ConnectSheet backups={backups} onClose={() => setConnecting(false)} />}
        </Section>
    );
}
