import { inviteMessage } from "@inkpace/shared/contest";
import { inviteCode, type ContestGoal } from "@inkpace/shared/contestCode";
import { contestLink } from "@/hooks/routes";
import { useFormat } from "@/hooks/useApp";
import { ShareActions } from "../modals/ShareActions";
import { Sheet } from "../modals/Sheet";
import { Type } from "../ui/Type";

export function InviteSheet({ goal, onClose }: { goal: ContestGoal; onClose(): void }) {
    const format = useFormat();
    return (
        <Sheet title="Invite a friend" onClose={onClose}>
            <Type>
                They get a link that sets up a novel of their own, with your dates and your target of{" "}
                {format.words(goal.targetWords)}. Nothing else is in it.
            </Type>
            <ShareActions message={inviteMessage(goal, contestLink(inviteCode(goal)), format)} />
        </Sheet>
    );
}
