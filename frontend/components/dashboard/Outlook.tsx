import type { Novel } from "@inkpace/shared/model";
import type { Progress } from "@inkpace/shared/progress";
import { projectedFinish, shouldSuggestWayBack } from "@inkpace/shared/wayBack";
import { useState } from "react";
import { useFormat, useToday } from "@/hooks/useApp";
import { Button } from "../inputs/Button";
import { Type } from "../ui/Type";
import { WayBackSheet } from "./WayBackSheet";

export function Outlook({ novel, progress }: { novel: Novel; progress: Progress }) {
    const today = useToday();
    const format = useFormat();
    const [isChoosing, setChoosing] = useState(false);
    const finish = projectedFinish(novel, today);
    const suggestsWayBack = shouldSuggestWayBack(novel, today);
    const isOnNewPlan = progress.status === "Behind" && novel.project.replannedOn && !suggestsWayBack;
    const lines = [
        isOnNewPlan
            ? "On your new plan, meeting each day’s goal gets you there on time"
            : finish &&
              `At this week’s pace you finish ${finish === today ? "today" : `on ${format.day(finish, today)}`}`,
        progress.bestStreak > progress.streak && `Best streak ${format.days(progress.bestStreak)}`,
    ].filter(Boolean);

    return (
        <>
            {lines.length > 0 && <Type as="caption">{lines.join(" · ")}</Type>}
            {suggestsWayBack && (
                <Button kind="quiet" icon="compass" label="Find a plan that fits" onPress={() => setChoosing(true)} />
            )}
            {isChoosing && <WayBackSheet novel={novel} onClose={() => setChoosing(false)} />}
        </>
    );
}
