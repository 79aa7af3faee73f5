import { latestTotal } from "@inkpace/shared/contest";
import { daysBetween, earlierDay } from "@inkpace/shared/days";
import type { Novel } from "@inkpace/shared/model";
import { durationOf, idealTotal } from "@inkpace/shared/progress";
import { totalsByDay } from "@inkpace/shared/tallies";
import { totalWords } from "@inkpace/shared/words";
import { Circle, G, Path } from "react-native-svg";
import { SIZE } from "@/constants/layout";
import { useFormat, useToday } from "@/hooks/useApp";
import { useEntrantColor } from "@/hooks/useEntrantColor";
import { ChartFrame } from "./ChartFrame";
import { totalsPath, type Scale } from "./geometry";

export function TotalChart({ novel }: { novel: Novel }) {
    const { project, tallies, friends, chapters } = novel;
    const colorOf = useEntrantColor(novel);
    const format = useFormat();
    const today = useToday();
    const lines = [
        ...friends.map((friend) => ({ ...friend, color: colorOf(friend) })),
        {
            ...project,
            color: colorOf(null),
            totals: totalsByDay(tallies, project.startDate, earlierDay(today, project.deadline)),
        },
    ];
    const summary = [
        `Total words. ${format.number(totalWords(chapters))} so far, against an ideal of ${format.number(Math.ceil(idealTotal(project, today)))}.`,
        ...friends.map((friend) => `${friend.name}: ${format.number(latestTotal(friend))}.`),
    ].join(" ");

    const draw = (scale: Scale) =>
        lines.map(({ id, color, totals, startDate }) => {
            const { path, end } = totalsPath(
                scale,
                totals,
                daysBetween(project.startDate, startDate) + 1,
                durationOf(project)
            );
            return (
                <G key={id}>
                    <Path
                        d={path}
                        stroke={color}
                        strokeWidth={id === project.id ? 3 : 2}
                        strokeLinejoin="round"
                        strokeLinecap="round"
                        fill="none"
                    />
                    {end && <Circle cx={end.x} cy={end.y} r={SIZE.dot / 2} fill={color} />}
                </G>
            );
        });

    return (
        <ChartFrame
            goal={project}
            summary={summary}
            mostWords={Math.max(project.targetWords, ...lines.map(({ totals }) => Math.max(...totals)))}
            ideal={{ label: `Ideal, up to ${format.number(project.targetWords)}`, from: 0, to: project.targetWords }}>
            {draw}
        </ChartFrame>
    );
}
