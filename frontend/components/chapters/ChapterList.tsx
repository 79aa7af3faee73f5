import { Portal } from "@gorhom/portal";
import type { Chapter, Novel } from "@inkpace/shared/model";
import { useIsFocused } from "expo-router";
import { useCallback, useDeferredValue, useMemo, useReducer, useState } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { SIZE } from "@/constants/layout";
import { useApp, useFormat } from "@/hooks/useApp";
import { useGrowingCount } from "@/hooks/useGrowingCount";
import { useTask } from "@/hooks/useTask";
import type { Place } from "@/services/library/chapters";
import { toast } from "@/stores/toast";
import { Button } from "../inputs/Button";
import { Section } from "../ui/Section";
import { Type } from "../ui/Type";
import { WorkingOn } from "../ui/Working";
import { ChapterRow } from "./ChapterRow";
import { ChapterSheets } from "./ChapterSheets";

const SHOWN_AT_FIRST = 40;
const DRAWN_AT_ONCE = 4;

const idOf = ({ id }: Chapter) => id;

export function ChapterList({ novel, scrollRef }: { novel: Novel; scrollRef: AnimatedRef<Animated.ScrollView> }) {
    const { project, chapters } = novel;
    const { library } = useApp();
    const format = useFormat();
    const [showsAll, setShowsAll] = useState(false);
    const isInFront = useDeferredValue(useIsFocused());
    const [chosen, setChosen] = useState<Chapter | null>(null);
    // After a move that failed, the list is drawn afresh in the true order.
    const [attempt, redraw] = useReducer((count: number) => count + 1, 0);
    const task = useTask((message) => {
        toast.fail(message);
        redraw();
    });

    const move = (id: string, place: Place) =>
        task.runEach("move that chapter", (onProgress) =>
            library.moveChapter({ projectId: project.id, id }, place, onProgress)
        );

    const add = () =>
        task.runEach("add a chapter", async () => {
            const { title, position } = await library.addChapter(project.id);
            if (position > SHOWN_AT_FIRST) toast.say(`“${title}” was added at the end.`);
        });

    const renderItem = useCallback(
        ({ item }: { item: Chapter }) => <ChapterRow chapter={item} onMenu={setChosen} />,
        []
    );
    const wanted = showsAll ? chapters.length : Math.min(chapters.length, SHOWN_AT_FIRST);
    const count = useGrowingCount(wanted, DRAWN_AT_ONCE);
    const shown = useMemo(() => chapters.slice(0, count), [chapters, count]);

    return (
        <Section title="Chapters" aside={<Button kind="link" icon="plus" label="Add chapter" onPress={add} />}>
            <Portal>
                <WorkingOn floats activity={task.activity} label="Renumbering chapters" />
            </Portal>
            {chapters.length === 0 ? (
                <Type tone="muted">Your first chapter begins when you do.</Type>
            ) : (
                <Sortable.Grid
                    key={attempt}
                    data={shown}
                    keyExtractor={idOf}
                    renderItem={renderItem}
                    columns={1}
                    customHandle
                    scrollableRef={scrollRef}
                    // It asks for every frame while it is on, even behind the editor.
                    autoScrollEnabled={isInFront && chapters.length > DRAWN_AT_ONCE}
                    dragActivationDelay={0}
                    // A touch on the handle is always a drag, however quickly it moves off.
                    dragActivationFailOffset={SIZE.column}
                    activeItemScale={1.02}
                    enableActiveItemSnap={false}
                    overDrag="vertical"
                    itemEntering={null}
                    itemExiting={null}
                    onDragEnd={({ key, fromIndex, toIndex }) => void (toIndex !== fromIndex && move(key, toIndex + 1))}
                />
            )}
            {wanted < chapters.length && (
                <Button
                    kind="link"
                    label={`Show all ${format.count(chapters.length, "chapter")}`}
                    onPress={() => setShowsAll(true)}
                />
            )}
            {chosen && (
                <ChapterSheets
                    chapter={chosen}
                    count={chapters.length}
                    onMove={(place) => move(chosen.id, place)}
                    onClose={() => setChosen(null)}
                />
            )}
        </Section>
    );
}
