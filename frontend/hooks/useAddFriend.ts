import { entrantId, latestTotal } from "@inkpace/shared/contest";
import type { Friend } from "@inkpace/shared/model";
import { Refusal } from "@inkpace/shared/Refusal";
import { toast } from "@/stores/toast";
import { useApp, useFormat } from "./useApp";

export function useAddFriend() {
    const { library } = useApp();
    const format = useFormat();
    return async (projectId: string, friend: Friend) => {
        if (library.novels().some((novel) => entrantId(novel) === friend.id)) {
            throw new Refusal("That is your own progress. Send it to a friend, and open theirs here.");
        }
        await library.saveFriend(projectId, friend);
        toast.say(`${friend.name} is in your standings with ${format.words(latestTotal(friend))}.`);
    };
}
