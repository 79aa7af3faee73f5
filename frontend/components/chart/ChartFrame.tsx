import { daysSpanned } from "@inkpace/shared/days";
import type { Goal } from "@inkpace/shared/model";
import { durationOf } from "@inkpace/shared/progress";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { SIZE, SPACE } from "@/constants/layout";
import { useFormat, useToday } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { Column, flow, Line } from "../ui/Flow";
import { Type } from "../ui/Type";
import { createScale, type Scale } from "./geometry";

/** "Today" is left out where it would run into the first or last date. */
const LABEL_ROOM = 110;

interface Props {
    goal: Goal;
    /** What the chart shows, for someone who can't see it. */
    summary: string;
    mostWords: number;
    ideal: { label: string; from: number; to: number };
    whileEmpty?: string | false;
    children(scale: Scale): ReactNode;
}

/** What both charts share: the size, the ideal line and the dates. */
export function ChartFrame({ goal, summary, mostWords, ideal, whileEmpty, children }: Props) {
    const { muted } = usePalette();
    const format = useFormat();
    const today = useToday();
    const [width, setWidth] = useState(0);
    const days = durationOf(goal);
    const scale = createScale(width, days, mostWords);
    const todayAt = (daysSpanned(goal.startDate, today) - 0.5) / days;
    const dashes = { stroke: muted, strokeDasharray: [3, 4] };
    const label = { as: "caption", maxFontSizeMultiplier: 1.2 } as const;

    return (
        <Column gap="xs" accessible role="img" aria-label={summary}>
            <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
                {whileEmpty && (
                    <Type {...label} centered style={styles.whileEmpty}>
                        {whileEmpty}
                    </Type>
                )}
                {width > 0 && (
                    <Svg width={width} height={SIZE.chart}>
                        {children(scale)}
                        <Path
                            {...dashes}
                            d={`M${scale.x(0)} ${scale.y(ideal.from)}L${scale.x(days)} ${scale.y(ideal.to)}`}
                        />
                    </Svg>
                )}
            </View>
            <Line spread>
                <Type {...label}>{format.day(goal.startDate, goal.deadline)}</Type>
                {Math.min(todayAt, 1 - todayAt) * width > LABEL_ROOM && (
                    <Type {...label} centered style={[styles.today, { left: `${todayAt * 100}%` }]}>
                        Today
                    </Type>
                )}
                <Type {...label}>{format.day(goal.deadline, goal.startDate)}</Type>
            </Line>
            <Line gap="s">
                <Svg width={SIZE.icon} height={SIZE.hairline}>
                    <Path {...dashes} d={`M0 1H${SIZE.icon}`} />
                </Svg>
                <Type as="caption" style={flow.shrink}>
                    {ideal.label}
                </Type>
            </Line>
        </Column>
    );
}

const styles = StyleSheet.create({
    plot: { height: SIZE.chart },
    whileEmpty: { position: "absolute", top: "50%", left: 0, right: 0 },
    today: { position: "absolute", width: 2 * SPACE.section, marginLeft: -SPACE.section },
});
