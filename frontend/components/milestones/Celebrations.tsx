import type { MilestoneKind, Novel } from "@inkpace/shared/model";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { SprintResultSheet } from "../sprints/SprintResultSheet";
import { MilestoneSheet } from "./MilestoneSheet";

/** Shows a finished sprint, then any unseen milestones, and never while the writer is typing. */
export function Celebrations({ novel }: { novel: Novel }) {
    const { library, stores, sprinter, playHaptic } = useApp();
    const isTyping = useStore(stores.desk, ({ typing }) => typing);
    const sprint = useStore(stores.sprint, ({ finished }) =>
        finished?.projectId === novel.project.id ? finished : null
    );
    const [closed, setClosed] = useState<MilestoneKind[]>([]);
    const unseen = novel.milestones.filter(({ kind, seen }) => !seen && !closed.includes(kind)).map(({ kind }) => kind);
    const showsMilestones = unseen.length > 0 && !isTyping && !sprint;

    useEffect(() => {
        if (showsMilestones) playHaptic("success");
    }, [showsMilestones, playHaptic]);

    function close() {
        setClosed([...closed, ...unseen]);
        // If this can't be stored, the sheet simply shows once more at the next visit.
        library.markMilestones(novel.project.id, unseen, "seen").catch(() => undefined);
    }

    if (sprint) return <SprintResultSheet sprint={sprint} records={novel.sprints} onClose={sprinter.closeResult} />;
    return showsMilestones && <MilestoneSheet novel={novel} kinds={unseen} onClose={close} />;
}
