import { fractionOf } from "@inkpace/shared/numbers";
import type { Progress } from "@inkpace/shared/progress";
import { useFormat } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { Dot } from "../ui/Dot";
import { Column, flow, Line } from "../ui/Flow";
import { Rings } from "../ui/Rings";
import { Type } from "../ui/Type";

export function ProgressRings({ targetWords, progress }: { targetWords: number; progress: Progress }) {
    const { total, netToday, todayGoal, todayFraction, writtenToday, cutToday, resting, goalMet } = progress;
    const { number, words } = useFormat();
    const { accent, today } = usePalette();
    const percent = `${number(Math.min(100, progress.percent))}%`;
    const rings = [
        { fraction: fractionOf(total, targetWords), color: accent },
        { fraction: todayFraction, color: today },
    ];

    return (
        <Line gap="gutter">
            <Rings
                rings={rings}
                figure={percent}
                label={`${percent} of the novel, and ${Math.floor(todayFraction * 100)}% of today’s goal`}
            />
            <Column fill gap="m">
                <Column accessible>
                    <Type as="figure" testID="total-words">
                        {number(total)}
                    </Type>
                    <Line gap="s">
                        <Dot color={accent} />
                        <Type as="caption" style={flow.shrink}>
                            of {words(targetWords)}
                        </Type>
                    </Line>
                </Column>
                <Column accessible>
                    <Type as="figure" testID="words-today">
                        {number(Math.max(0, netToday))}
                    </Type>
                    <Line gap="s">
                        <Dot color={today} />
                        <Type as="caption" style={flow.shrink}>
                            {todayGoal > 0 && (
                                <>
                                    of{" "}
                                    <Type as="caption" testID="today-goal">
                                        {number(todayGoal)}
                                    </Type>{" "}
                                </>
                            )}
                            {resting
                                ? "today, a rest day"
                                : progress.startsIn > 0
                                  ? "today, if you start early"
                                  : "today"}
                        </Type>
                    </Line>
                    {goalMet && todayGoal > 0 && (
                        <Type as="caption" tone="good">
                            Today’s goal is met
                        </Type>
                    )}
                    {cutToday > 0 && (
                        <Type as="caption">{`${number(writtenToday)} written · ${number(cutToday)} cut`}</Type>
                    )}
                </Column>
            </Column>
        </Line>
    );
}
