import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { ShareOutcome } from "@/services/adapters";
import { useApp } from "./useApp";

/** Sends a message to the share sheet or to a text. Only an outcome reported as complete counts as shared. */
export function useShareMessage(onCompleted?: () => void) {
    const { sharing } = useApp().adapters;
    const [outcome, setOutcome] = useState<ShareOutcome | null>(null);
    const { data: canText = false } = useQuery({ queryKey: ["canText"], queryFn: () => sharing.canText() });

    // Nothing is disabled meanwhile: on iOS the answer sometimes never comes.
    const through = (send: (message: string) => Promise<ShareOutcome>) => async (message: string) => {
        const reported = await send(message);
        setOutcome(reported);
        if (reported === "completed") onCompleted?.();
    };

    return { outcome, canText, share: through(sharing.shareText), text: through(sharing.sendText) };
}
