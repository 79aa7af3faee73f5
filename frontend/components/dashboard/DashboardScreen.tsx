import { encouragementFor } from "@inkpace/shared/encouragement";
import type { Novel } from "@inkpace/shared/model";
import { progressOf } from "@inkpace/shared/progress";
import { router, useIsFocused } from "expo-router";
import { useDeferredValue } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { pageOf } from "@/hooks/routes";
import { useFormat, useToday } from "@/hooks/useApp";
import { ChapterList } from "../chapters/ChapterList";
import { WordsChart } from "../chart/WordsChart";
import { Contest } from "../contest/Contest";
import { NotSaved } from "../editor/NotSaved";
import { IconButton } from "../inputs/IconButton";
import { Celebrations } from "../milestones/Celebrations";
import { Milestones } from "../milestones/Milestones";
import { Column } from "../ui/Flow";
import { Notices } from "../ui/Notices";
import { Screen } from "../ui/Screen";
import { Type } from "../ui/Type";
import { FileRows } from "./FileRows";
import { Outlook } from "./Outlook";
import { PaceFigures } from "./PaceFigures";
import { ProgressRings } from "./ProgressRings";
import { StatusLine } from "./StatusLine";
import { WriteActions } from "./WriteActions";

export function DashboardScreen({ novel }: { novel: Novel }) {
    const { project } = novel;
    const today = useToday();
    const format = useFormat();
    const progress = progressOf(novel, today);
    const isFocused = useIsFocused();
    const scrollRef = useAnimatedRef<Animated.ScrollView>();
    // What grows with the novel starts below the fold, so it is drawn just after the rest.
    const isTopDrawn = useDeferredValue(true, false);

    return (
        <Screen
            title={project.title}
            subtitle={<StatusLine goal={project} progress={progress} />}
            back="/"
            actions={
                <IconButton
                    icon="sliders"
                    label="Settings"
                    onPress={() => router.push(pageOf(project.id, "settings"))}
                />
            }
            scrollRef={scrollRef}>
            {isFocused && <NotSaved />}
            {isFocused && <Notices projectId={project.id} />}
            <ProgressRings targetWords={project.targetWords} progress={progress} />
            <Column gap="l">
                <Type testID="encouragement">{encouragementFor(novel, today, format)}</Type>
                <WriteActions novel={novel} />
            </Column>
            <Column gap="l">
                <PaceFigures progress={progress} />
                <Outlook novel={novel} progress={progress} />
            </Column>
            <Milestones novel={novel} progress={progress} />
            {isTopDrawn && (
                <>
                    <WordsChart novel={novel} />
                    <ChapterList novel={novel} scrollRef={scrollRef} />
                    <FileRows novel={novel} />
                    <Contest novel={novel} />
                </>
            )}
            {isFocused && <Celebrations novel={novel} />}
        </Screen>
    );
}
