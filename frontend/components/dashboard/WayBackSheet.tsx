import { newlyReached } from "@inkpace/shared/milestones";
import type { Novel } from "@inkpace/shared/model";
import { plannedPace } from "@inkpace/shared/restDays";
import { waysBack, type WayBack } from "@inkpace/shared/wayBack";
import { totalWords } from "@inkpace/shared/words";
import { useApp, useFormat, useToday } from "@/hooks/useApp";
import { useTask } from "@/hooks/useTask";
import { toast } from "@/stores/toast";
import { MenuSheet, type MenuItem } from "../modals/MenuSheet";

const CHOICES: Record<WayBack["kind"], Pick<MenuItem, "icon" | "title">> = {
    moreEachDay: { icon: "trending-up", title: "More each day" },
    laterDeadline: { icon: "calendar", title: "A later deadline" },
    smallerTarget: { icon: "flag", title: "A smaller target" },
};

export function WayBackSheet({ novel, onClose }: { novel: Novel; onClose(): void }) {
    const { project } = novel;
    const { library } = useApp();
    const today = useToday();
    const format = useFormat();
    const task = useTask();
    const total = totalWords(novel.chapters);

    function plan({ goal, wordsADay }: WayBack): string {
        if (total >= goal.targetWords) return `Call it complete at ${format.words(goal.targetWords)}.`;
        return `${format.words(goal.targetWords)} by ${format.day(goal.deadline, today)}, at ${format.number(wordsADay)} a day.`;
    }

    function smallPrint({ kind, goal, wordsADay }: WayBack): string {
        const extra = wordsADay - plannedPace(project);
        const crossed = newlyReached(novel.milestones, { ...goal, total, streak: 0 }).length;
        if (kind === "moreEachDay" && extra > 0) return ` That is ${format.number(extra)} more than you first planned.`;
        if (goal.startDate !== project.startDate) return " The count of days starts again today.";
        return crossed > 0 ? ` This uses up ${format.count(crossed, "milestone")}.` : "";
    }

    const choose = (way: WayBack) =>
        task.run("change the plan", async () => {
            await library.updateProject(project.id, { ...way.goal, replannedOn: today });
            if (total < way.goal.targetWords) toast.say(`Your plan: ${plan(way)}`);
        });

    const items = waysBack(novel, today).map((way) => ({
        ...CHOICES[way.kind],
        caption: plan(way) + smallPrint(way),
        onPress: () => choose(way),
    }));
    return <MenuSheet title="A way back" items={items} onClose={onClose} />;
}
