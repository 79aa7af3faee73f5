import type { MilestoneKind, Novel } from "@inkpace/shared/model";
import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { useStrayTyping } from "@/hooks/useStrayTyping";
import { openSheets } from "@/stores/sheets";
import { SprintResultSheet } from "../sprints/SprintResultSheet";
import { MilestoneSheet } from "./MilestoneSheet";

interface Props {
    novel: Novel;
    /** Hears a writer who carries on typing after the sheet has come up. */
    onTyped?(text: string): void;
}

/** Shows a finished sprint, then any unseen milestones, but never over typing or over another sheet. */
export function Celebrations({ novel, onTyped }: Props) {
    const { library, stores, sprinter, playHaptic } = useApp();
    const isTyping = useStore(stores.desk, ({ typing }) => typing);
    const sprint = useStore(stores.sprint, ({ finished }) =>
        finished?.projectId === novel.project.id ? finished : null
    );
    const [closed, setClosed] = useState<MilestoneKind[]>([]);
    const unseen = novel.milestones.filter(({ kind, seen }) => !seen && !closed.includes(kind)).map(({ kind }) => kind);
    const isUncovered = useStore(openSheets) === 0;
    const [wasUp, setWasUp] = useState(false);
    const isUp = (!!sprint || unseen.length > 0) && !isTyping && (wasUp || isUncovered);
    if (isUp !== wasUp) setWasUp(isUp);
    useStrayTyping(isUp ? onTyped : undefined);

    const felt = useRef("");
    const news = isUp && !sprint ? unseen.join() : "";
    useEffect(() => {
        if (!news || news === felt.current) return;
        felt.current = news;
        playHaptic("success");
    }, [news, playHaptic]);

    function close() {
        setClosed([...closed, ...unseen]);
        // If this can't be stored, the sheet simply shows once more at the next visit.
        library.markMilestones(novel.project.id, unseen, "seen").catch(() => undefined);
    }

    if (!isUp) return null;
    if (sprint) return <SprintResultSheet sprint={sprint} records={novel.sprints} onClose={sprinter.closeResult} />;
    return <MilestoneSheet novel={novel} kinds={unseen} onClose={close} />;
}
