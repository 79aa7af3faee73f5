import { findContestCode, readContestCode } from "@inkpace/shared/contestCode";
import { router } from "expo-router";
import { useAddFriend } from "@/hooks/useAddFriend";
import { TextSheet } from "../modals/TextSheet";

/** Does what tapping the message's link does. Progress goes to `projectId`, if that is given. */
export function PasteMessageSheet({ projectId, onClose }: { projectId?: string; onClose(): void }) {
    const addFriend = useAddFriend();

    function open(message: string) {
        const code = findContestCode(message);
        const link = readContestCode(code);
        if (link.kind === "progress" && projectId) return addFriend(projectId, link.friend);
        return router.push({ pathname: "/contest", params: { code } });
    }

    const field = {
        label: "Their message",
        hint: "Paste all of it: an invitation or their progress.",
        autoCorrect: false,
    };
    return <TextSheet title="From a friend" action="Open" field={field} onSubmit={open} onClose={onClose} />;
}
