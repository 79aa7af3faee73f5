import { latestTotal, likelyNovels } from "@inkpace/shared/contest";
import type { Friend } from "@inkpace/shared/model";
import { router } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { dashboardOf } from "@/hooks/routes";
import { useAddFriend } from "@/hooks/useAddFriend";
import { useApp, useFormat } from "@/hooks/useApp";
import { useTask } from "@/hooks/useTask";
import { NewProjectScreen } from "../form/NewProjectScreen";
import { ObstacleScreen } from "../trouble/ObstacleScreen";
import { Row, Rows } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Type } from "../ui/Type";

/** Puts a friend's progress beside the novel it plainly belongs with, and otherwise asks. */
export function FriendProgressScreen({ friend }: { friend: Friend }) {
    const { library } = useApp();
    const format = useFormat();
    const addFriend = useAddFriend();
    const [projects] = useState(() => likelyNovels(library.novels(), friend).map(({ project }) => project));
    const [isStarting, setStarting] = useState(false);
    const [failure, setFailure] = useState<string>();
    const task = useTask(setFailure);

    const addTo = (projectId: string) =>
        task.run("add this progress", async () => {
            await addFriend(projectId, friend);
            router.dismissTo(dashboardOf(projectId));
        });

    const onlyChoice = projects.length === 1 ? projects[0]?.id : undefined;
    const addAtOnce = useEffectEvent(addTo);
    useEffect(() => {
        if (onlyChoice) void addAtOnce(onlyChoice);
    }, [onlyChoice]);

    if (failure) return <ObstacleScreen title="Nothing changed" message={failure} back="/" />;
    if (isStarting) return <NewProjectScreen goal={friend} onSaved={(projectId) => addFriend(projectId, friend)} />;
    return (
        <Screen title={`${friend.name} is at ${format.words(latestTotal(friend))}`} back="/">
            <Type>Which of your novels is in this contest?</Type>
            <Rows>
                {projects.map(({ id, title }) => (
                    <Row key={id} icon="book" title={title} onPress={() => addTo(id)} />
                ))}
                <Row icon="plus" title="A new one, with the same goal" onPress={() => setStarting(true)} />
            </Rows>
        </Screen>
    );
}
