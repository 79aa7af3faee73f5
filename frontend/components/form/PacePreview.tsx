import { laterDay } from "@inkpace/shared/days";
import type { Goal } from "@inkpace/shared/model";
import { dailyShare } from "@inkpace/shared/progress";
import { writingDaysLeft } from "@inkpace/shared/restDays";
import { useFormat, useToday } from "@/hooks/useApp";
import { Type } from "../ui/Type";

export function PacePreview({ goal, total }: { goal: Goal; total: number }) {
    const format = useFormat();
    const from = laterDay(useToday(), goal.startDate);
    if (from > goal.deadline) return null;

    const days = format.count(writingDaysLeft(goal, from), goal.restDays.length > 0 ? "writing day" : "day");
    const pace = total >= goal.targetWords ? "already reached" : `${format.words(dailyShare(goal, total, from))} a day`;
    return <Type tone="accent" aria-live="polite">{`${days}${from > goal.startDate ? " left" : ""} · ${pace}`}</Type>;
}
