import { daysSpanned, earlierDay } from "@inkpace/shared/days";
import type { Novel } from "@inkpace/shared/model";
import { durationOf } from "@inkpace/shared/progress";
import { wordsByDay } from "@inkpace/shared/tallies";
import { Path } from "react-native-svg";
import { halfTone } from "@/constants/colors";
import { SIZE } from "@/constants/layout";
import { useFormat, useToday } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { ChartFrame } from "./ChartFrame";
import { barsPath, type Scale } from "./geometry";

const RECENT_DAYS_SPOKEN = 7;

export function DailyChart({ novel: { project, tallies } }: { novel: Novel }) {
    const { accent, hairline } = usePalette();
    const format = useFormat();
    const today = useToday();
    const days = durationOf(project);
    const ideal = project.targetWords / days;
    const daily = wordsByDay(tallies, project.startDate, earlierDay(today, project.deadline));
    const bars = daily.map((words, index) => ({ day: index + 1, words })).filter(({ words }) => words > 0);
    const isToday = ({ day }: { day: number }) => day === daysSpanned(project.startDate, today);

    const idealLabel = `Ideal ${format.number(Math.ceil(ideal))} a day`;
    const recent = daily.slice(-RECENT_DAYS_SPOKEN).map(format.number).join("; ") || "none yet";
    const summary = `Words each day. ${idealLabel}, reached on ${daily.filter((words) => words >= ideal).length} of ${format.days(daily.length)}. Latest days: ${recent}.`;

    function draw(scale: Scale) {
        // Thin days touch, and read as one shape.
        const thickness = scale.slot < 3 ? scale.slot : Math.min(SIZE.ringStroke, scale.slot * 0.7);
        const stroke = { strokeWidth: thickness, strokeLinecap: "round" } as const;
        return (
            <>
                <Path d={`M${scale.x(0)} ${scale.y(0) + SIZE.hairline}H${scale.x(days)}`} stroke={hairline} />
                <Path
                    {...stroke}
                    stroke={halfTone(accent)}
                    d={barsPath(
                        scale,
                        bars.filter((bar) => !isToday(bar)),
                        thickness
                    )}
                />
                <Path {...stroke} stroke={accent} d={barsPath(scale, bars.filter(isToday), thickness)} />
            </>
        );
    }

    return (
        <ChartFrame
            goal={project}
            summary={summary}
            whileEmpty={bars.length === 0 && "Each day you write adds a bar here."}
            mostWords={Math.max(ideal * 1.25, ...daily)}
            ideal={{ label: idealLabel, from: ideal, to: ideal }}>
            {draw}
        </ChartFrame>
    );
}
