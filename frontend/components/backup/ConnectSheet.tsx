import { zodResolver } from "@hookform/resolvers/zod";
import { cloudLoginSchema } from "@inkpace/shared/backupLogin";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useField } from "@/hooks/useField";
import { useTask } from "@/hooks/useTask";
import type { Backups } from "@/services/backup/backups";
import { Button } from "../inputs/Button";
import { TextField } from "../inputs/TextField";
import { Sheet } from "../modals/Sheet";
import { Message } from "../ui/Message";
import { WorkingOn } from "../ui/Working";

export function ConnectSheet({ backups, onClose }: { backups: Backups; onClose(): void }) {
    const [failure, setFailure] = useState<string>();
    const task = useTask(setFailure);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(cloudLoginSchema),
        defaultValues: { address: "", username: "", password: "" },
    });
    const address = useField(control, "address");
    const username = useField(control, "username");
    const password = useField(control, "password");

    const connect = handleSubmit((login) => {
        setFailure(undefined);
        return task.run("connect", () => backups.connect(login).then(onClose));
    });
    const asTyped = { autoCapitalize: "none", autoCorrect: false, onSubmitEditing: () => connect() } as const;

    return (
        <Sheet title="Connect your storage" closeLabel="Cancel" hasTypedText={formState.isDirty} onClose={onClose}>
            <TextField {...address} {...asTyped} label="Address" inputMode="url" placeholder="cloud.example.org" />
            <TextField {...username} {...asTyped} label="User name" autoComplete="username" />
            <TextField
                {...password}
                {...asTyped}
                label="App password"
                secureTextEntry
                autoComplete="current-password"
                hint="Make one in your storage’s security settings. It is not kept on this device."
            />
            <Message tone="danger">{failure}</Message>
            <WorkingOn activity={task.activity} label="Checking your storage" />
            <Button label="Connect" onPress={connect} />
        </Sheet>
    );
}
