import type { Goal } from "@inkpace/shared/model";
import { durationOf, type Progress, type Status } from "@inkpace/shared/progress";
import type { Tone } from "@/constants/colors";
import { useFormat, useToday } from "@/hooks/useApp";
import { Type } from "../ui/Type";

// Being behind is not an error, so it is never red.
const TONES: Record<Status, Tone> = {
    Complete: "good",
    Ahead: "good",
    "On track": "today",
    Behind: "text",
    "Deadline passed": "text",
};

export function StatusLine({ goal, progress }: { goal: Goal; progress: Progress }) {
    const { status, startsIn, daysElapsed, daysLeft } = progress;
    const format = useFormat();
    const today = useToday();
    const isWaiting = startsIn > 0 && status !== "Complete";
    const when =
        startsIn === 0 && daysLeft > 0
            ? `Day ${format.number(daysElapsed)} of ${format.number(durationOf(goal))}`
            : `${format.day(goal.startDate, today)} to ${format.day(goal.deadline, today)}`;
    return (
        <Type as="caption">
            <Type as="caption" testID="status" tone={isWaiting ? "today" : TONES[status]}>
                {isWaiting ? `Starts in ${format.days(startsIn)}` : status}
            </Type>
            {` · ${when}`}
        </Type>
    );
}
