import { useState } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/inputs/Button";
import { Chip } from "@/components/inputs/Chip";
import { Field } from "@/components/inputs/Field";
import { Line } from "@/components/ui/Flow";
import { useApp, useNow } from "@/hooks/useApp";
import { useTask } from "@/hooks/useTask";
import { sampleFolder, SAMPLES } from "../samples/sampleNovels";
import { BACKUP_MODES, FAKE_LOGIN, type FakeBackup } from "../standIns/fakeBackup";
import type { MovableClock } from "../standIns/movableClock";
import type { RecordedNotifications } from "../standIns/recordedNotifications";
import type { ScriptedSharing } from "../standIns/scriptedSharing";

export interface StandIns {
    clock: MovableClock;
    notifications: RecordedNotifications;
    sharing: ScriptedSharing;
    backup: FakeBackup | null;
}

const CLOCK_MINUTES = new Map([
    ["−1 day", -1440],
    ["+10 min", 10],
    ["+1 hour", 60],
    ["+1 day", 1440],
    ["+1 week", 10_080],
]);

function Choice<Option extends string>(props: {
    label: string;
    hint: string;
    options: readonly Option[];
    value?: Option;
    onChoose(option: Option): void;
}) {
    return (
        <Field label={props.label} hint={props.hint}>
            <Line wrap gap="s">
                {props.options.map((option) => (
                    <Chip
                        key={option}
                        label={option}
                        chosen={option === props.value}
                        onPress={() => props.onChoose(option)}
                    />
                ))}
            </Line>
        </Field>
    );
}

export function DevControls({
    clock,
    notifications,
    sharing,
    backup,
    onSamplesLoaded,
}: StandIns & { onSamplesLoaded(): void }) {
    const { library, calendar, adapters, backups, planReminders } = useApp();
    const { answer, scheduled } = useStore(notifications.store);
    const { outcome, lastMessage } = useStore(sharing.store);
    const [mode, setMode] = useState(backup?.mode());
    const task = useTask();

    const loadSamples = () =>
        task.run("load the samples", async () => {
            for (const sample of SAMPLES) {
                const { folderName, files } = sampleFolder(sample, adapters.newId(), calendar.today());
                await library.restoreNovel(folderName, files);
            }
            onSamplesLoaded();
        });

    return (
        <>
            <Button kind="quiet" label="Load sample novels" onPress={loadSamples} />
            <Choice
                label="Clock"
                hint={useNow().toLocaleString()}
                options={[...CLOCK_MINUTES.keys(), "now"]}
                onChoose={(move) => (move === "now" ? clock.reset() : clock.moveBy(CLOCK_MINUTES.get(move) ?? 0))}
            />
            {backup && (
                <Choice
                    label="Cloud storage"
                    hint={`Connect with ${Object.values(FAKE_LOGIN).join(", ")}`}
                    options={BACKUP_MODES}
                    value={mode}
                    onChoose={(chosen) => {
                        backup.setMode(chosen);
                        setMode(chosen);
                        void backups?.runPending();
                    }}
                />
            )}
            <Choice
                label="Share sheet and texts"
                hint={lastMessage}
                options={["real", "completed", "dismissed", "unknown", "unavailable"]}
                value={outcome}
                onChoose={(chosen) => sharing.store.setState({ outcome: chosen })}
            />
            <Choice
                label="Notification permission"
                hint={`${scheduled.length} scheduled${scheduled[0] ? `. Next, at ${scheduled[0].at.toLocaleString()}: ${scheduled[0].body}` : ""}`}
                options={["real", "granted", "denied"]}
                value={answer}
                onChoose={(chosen) => {
                    notifications.store.setState({ answer: chosen });
                    void planReminders();
                }}
            />
        </>
    );
}
