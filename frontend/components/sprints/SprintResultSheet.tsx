import type { SprintRecord } from "@inkpace/shared/model";
import { fractionOf } from "@inkpace/shared/numbers";
import { bestSprint, wordsPerMinute } from "@inkpace/shared/sprints";
import { useFormat } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { Sheet } from "../modals/Sheet";
import { Rings } from "../ui/Rings";
import { Type } from "../ui/Type";

export function SprintResultSheet({
    sprint,
    records,
    onClose,
}: {
    sprint: SprintRecord;
    records: readonly SprintRecord[];
    onClose(): void;
}) {
    const format = useFormat();
    const best = bestSprint([...records, sprint]) ?? sprint;
    const isBest = best.endedAt === sprint.endedAt && sprint.words > 0;
    const ring = { fraction: fractionOf(wordsPerMinute(sprint), wordsPerMinute(best)), color: usePalette().today };
    const describe = (one: SprintRecord) =>
        `${format.words(one.words)} in ${format.count(one.minutes, "minute")}, ${format.number(wordsPerMinute(one))} a minute`;

    return (
        <Sheet
            testID="sprint-result"
            title={isBest ? "Your best sprint yet" : "Sprint finished"}
            emblem={<Rings rings={[ring]} figure={format.number(sprint.words)} label={format.words(sprint.words)} />}
            onClose={onClose}>
            <Type centered>
                {sprint.words > 0 ? describe(sprint) : "No new words this time. Thinking is part of it too."}
            </Type>
            {!isBest && best.words > 0 && (
                <Type centered as="caption">
                    Personal best: {describe(best)}
                </Type>
            )}
        </Sheet>
    );
}
