import type { Format } from "@inkpace/shared/format";
import type { Novel } from "@inkpace/shared/model";
import { fractionOf } from "@inkpace/shared/numbers";
import { progressOf, type Progress } from "@inkpace/shared/progress";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { dashboardOf } from "@/hooks/routes";
import { useFormat, useToday } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { Button } from "../inputs/Button";
import { Column, flow, Line } from "../ui/Flow";
import { ProgressBar } from "../ui/ProgressBar";
import { Tap } from "../ui/Tap";
import { Type } from "../ui/Type";

function outlook({ status, startsIn, resting, goalMet, todayGoal, netToday }: Progress, format: Format): string {
    if (status === "Complete" || status === "Deadline passed") return status;
    if (startsIn > 0) return `Starts in ${format.days(startsIn)}`;
    if (resting) return "Rest day";
    return goalMet
        ? "Today’s goal met"
        : `${format.number(todayGoal - netToday)} to go today${netToday < 0 ? ", after cuts" : ""}`;
}

export function ProjectCard({ novel, onDelete }: { novel: Novel; onDelete(): void }) {
    const { id, title, targetWords } = novel.project;
    const format = useFormat();
    const progress = progressOf(novel, useToday());
    const { surface, lift } = usePalette();
    const swipeable = useRef<SwipeableMethods>(null);
    const [isSwiped, setSwiped] = useState(false);

    function askToDelete() {
        swipeable.current?.close();
        onDelete();
    }

    const behind = () => (
        <Column style={styles.behind}>
            {isSwiped && <Button kind="danger" label="Delete" onPress={askToDelete} style={styles.delete} />}
        </Column>
    );

    return (
        <Swipeable
            ref={swipeable}
            renderRightActions={behind}
            overshootRight={false}
            onSwipeableOpenStartDrag={() => setSwiped(true)}
            onSwipeableClose={() => setSwiped(false)}
            containerStyle={styles.frame}>
            <Tap
                testID="project-card"
                // A swipe with a mouse ends in a click.
                onPress={() => isSwiped || router.push(dashboardOf(id))}
                accessibilityActions={[{ name: "delete", label: "Delete" }]}
                onAccessibilityAction={onDelete}
                style={[styles.card, { backgroundColor: surface, boxShadow: lift }]}>
                <Line spread wrap>
                    <Type as="section" numberOfLines={2} style={flow.shrink}>
                        {title}
                    </Type>
                    <Type as="caption">{format.days(progress.daysLeft)} left</Type>
                </Line>
                <ProgressBar fraction={fractionOf(progress.total, targetWords)} label="Progress" />
                <Line spread wrap>
                    <Type>{`${format.number(progress.total)} / ${format.number(targetWords)}`}</Type>
                    <Type as="caption">{outlook(progress, format)}</Type>
                </Line>
            </Tap>
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: "visible", marginBottom: SPACE.m },
    card: { gap: SPACE.m, padding: SPACE.l, borderRadius: RADIUS.card },
    behind: { width: SIZE.swipeAction, paddingLeft: SPACE.s },
    delete: { flex: 1, paddingHorizontal: 0, borderRadius: RADIUS.card },
});
