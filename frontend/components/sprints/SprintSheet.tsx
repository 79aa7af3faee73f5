import type { Novel } from "@inkpace/shared/model";
import { SPRINT_MINUTES } from "@inkpace/shared/sprints";
import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { Button } from "../inputs/Button";
import { Segments } from "../inputs/Segments";
import { SwitchRow } from "../inputs/SwitchRow";
import { Sheet } from "../modals/Sheet";
import { Type } from "../ui/Type";

export function SprintSheet({ novel, onStart, onClose }: { novel: Novel; onStart?(): void; onClose(): void }) {
    const { sprinter } = useApp();
    const [minutes, setMinutes] = useState(novel.sprints.at(-1)?.minutes ?? 10);
    const [forwardOnly, setForwardOnly] = useState(false);

    function start() {
        sprinter.start({ projectId: novel.project.id, minutes, forwardOnly });
        onClose();
        onStart?.();
    }

    return (
        <Sheet title="A short sprint" closeLabel="Cancel" onClose={onClose}>
            <Type>Keep going until the line at the top fills. You can always finish your sentence.</Type>
            <Segments<number>
                label="Length"
                options={SPRINT_MINUTES}
                value={minutes}
                labelOf={(option) => `${option} min`}
                onChange={setMinutes}
            />
            <SwitchRow
                title="Forward only"
                caption="Locks everything before the sentence you are on."
                value={forwardOnly}
                onChange={setForwardOnly}
            />
            <Button label="Start sprint" onPress={start} />
        </Sheet>
    );
}
