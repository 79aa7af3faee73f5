import type { Progress } from "@inkpace/shared/progress";
import { useFormat } from "@/hooks/useApp";
import { Figures } from "../ui/Figures";

export function PaceFigures({ progress: { daysLeft, requiredPace, averagePace, streak } }: { progress: Progress }) {
    const { number } = useFormat();
    const figures = [
        { testID: "days-left", value: number(daysLeft), label: daysLeft === 1 ? "Day left" : "Days left" },
        ...(requiredPace === null
            ? []
            : [{ testID: "required-pace", value: number(requiredPace), label: "Needed a day" }]),
        { testID: "average-pace", value: number(averagePace), label: "Average" },
        { testID: "streak", value: number(streak), label: "Streak" },
    ];
    return <Figures figures={figures} />;
}
