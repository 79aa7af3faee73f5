import { highestFirst, recapOf } from "@inkpace/shared/milestones";
import { milestoneWording, successMessage } from "@inkpace/shared/milestoneWording";
import type { MilestoneKind, Novel } from "@inkpace/shared/model";
import { totalWords } from "@inkpace/shared/words";
import { useApp, useFormat, useToday } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { useTask } from "@/hooks/useTask";
import { ShareActions } from "../modals/ShareActions";
import { Sheet } from "../modals/Sheet";
import { Figures } from "../ui/Figures";
import { Column } from "../ui/Flow";
import { Rings } from "../ui/Rings";
import { Type } from "../ui/Type";
import { Confetti } from "./Confetti";

const EMBLEMS: Record<MilestoneKind, { value: number; unit: "" | "%" }> = {
    firstThousand: { value: 1000, unit: "" },
    streak7: { value: 7, unit: "" },
    percent25: { value: 25, unit: "%" },
    percent50: { value: 50, unit: "%" },
    percent75: { value: 75, unit: "%" },
    target: { value: 100, unit: "%" },
};

/** Celebrates the highest of these milestones, and names the rest. */
export function MilestoneSheet({ novel, kinds, onClose }: { novel: Novel; kinds: MilestoneKind[]; onClose(): void }) {
    const { library, calendar } = useApp();
    const { accent } = usePalette();
    const format = useFormat();
    const today = useToday();
    const task = useTask();
    const [highest, ...others] = highestFirst(kinds);
    const milestone = novel.milestones.find(({ kind }) => kind === highest);
    if (!milestone) return null;

    const { kind } = milestone;
    const { id, targetWords } = novel.project;
    const { headline, cheer } = milestoneWording(kind, format);
    const { value, unit } = EMBLEMS[kind];
    const figure = format.number(value) + unit;
    const total = totalWords(novel.chapters);
    const reachedOn = calendar.dayOf(new Date(milestone.reachedAt));
    const recap = recapOf(novel, reachedOn);
    const emblem = (
        <Column>
            <Rings rings={[{ fraction: unit ? value / 100 : 1, color: accent }]} figure={figure} label={figure} />
            <Confetti />
        </Column>
    );

    return (
        <Sheet testID="milestone-sheet" title={headline} emblem={emblem} onClose={onClose}>
            <Column gap="xs">
                <Type centered>{cheer}</Type>
                <Type centered as="caption">{`${format.number(total)} of ${format.words(targetWords)}`}</Type>
                {others.length > 0 && (
                    <Type centered as="caption">
                        Also reached:{" "}
                        {others.map((other) => milestoneWording(other, format).name.toLowerCase()).join(", ")}
                    </Type>
                )}
            </Column>
            {kind === "target" && (
                <Figures
                    figures={[
                        { value: format.number(recap.days), label: recap.days === 1 ? "Day" : "Days" },
                        { value: format.number(recap.bestDay), label: "Best day" },
                        { value: format.number(recap.bestStreak), label: "Best streak" },
                    ]}
                />
            )}
            <Column />
            <ShareActions
                message={successMessage({ kind, total, targetWords, reachedToday: reachedOn === today }, format)}
                onCompleted={() =>
                    task.run("note that you shared this", () => library.markMilestones(id, [kind], "shared"))
                }
            />
        </Sheet>
    );
}
