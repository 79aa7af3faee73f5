import { useState } from "react";
import { MOTION } from "@/constants/motion";
import { useHasLasted } from "@/hooks/useHasLasted";
import { useTask } from "@/hooks/useTask";
import type { OnProgress } from "@/storage/inParallel";
import { Button } from "../inputs/Button";
import { Message } from "../ui/Message";
import { Type } from "../ui/Type";
import { WorkingOn } from "../ui/Working";
import { Sheet } from "./Sheet";

interface Props {
    title: string;
    consequence: string;
    verb: string;
    onConfirm(onProgress: OnProgress): unknown;
    onClose(): void;
}

export function ConfirmSheet({ title, consequence, verb, onConfirm, onClose }: Props) {
    const [failure, setFailure] = useState<string>();
    const task = useTask(setFailure);
    // The button can come up under the second half of a double tap.
    const pointerEvents = useHasLasted(MOTION.doubleTap) ? "auto" : "none";
    const confirm = () =>
        task.run(verb.toLowerCase(), async (onProgress) => {
            await onConfirm(onProgress);
            onClose();
        });
    return (
        <Sheet title={title} closeLabel="Cancel" onClose={onClose}>
            <Type>{consequence}</Type>
            <Message tone="danger">{failure}</Message>
            <WorkingOn activity={task.activity} label="Working" />
            <Button kind="danger" label={verb} onPress={confirm} style={{ pointerEvents }} />
        </Sheet>
    );
}
