import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { dashboardOf, goBack } from "@/hooks/routes";
import { useFormat, useToday } from "@/hooks/useApp";
import { useNovels } from "@/hooks/useNovels";
import { useTask } from "@/hooks/useTask";
import type { Backups } from "@/services/backup/backups";
import type { CloudNovel } from "@/services/backup/cloudNovel";
import { Icon } from "../ui/Icon";
import { Loading } from "../ui/Loading";
import { Message } from "../ui/Message";
import { Row, Rows } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { WorkingOn } from "../ui/Working";
import { CloudConnection } from "./CloudConnection";

function CloudNovels({ backups }: { backups: Backups }) {
    const format = useFormat();
    const today = useToday();
    const localFolders = useNovels().map(({ project }) => project.folderName);
    const query = useQuery({ queryKey: ["cloudNovels"], queryFn: backups.listCloudNovels });
    const [failure, setFailure] = useState<string>();
    const task = useTask(setFailure);

    const restore = ({ folderName }: CloudNovel) =>
        task.run("restore this novel", async (onProgress) => {
            setFailure(undefined);
            const { project } = await backups.restore(folderName, onProgress);
            router.dismissTo(dashboardOf(project.id));
        });

    function describe({ folderName, lastDay }: CloudNovel): string {
        const size = lastDay && `${format.words(lastDay.wordsAtEndOfDay)} on ${format.day(lastDay.date, today)}`;
        return [size, localFolders.includes(folderName) && "Already here, so it comes back as a copy"]
            .filter(Boolean)
            .join(" · ");
    }

    return (
        <>
            <Loading query={query} label="Looking in your storage" attempt="list your novels" />
            <Message>{query.data?.length === 0 && "There are no novels in this storage’s Inkpace folder yet."}</Message>
            <Message tone="danger">{failure}</Message>
            <WorkingOn activity={task.activity} label="Restoring" />
            <Rows>
                {query.data?.map((novel) => (
                    <Row
                        key={novel.folderName}
                        title={novel.title}
                        aria-label={`Restore ${novel.title}`}
                        caption={describe(novel)}
                        trailing={<Icon name="download-cloud" tone="accent" />}

                        onPress={() => restore(novel)}
                    />
                ))}
            </Rows>
        </>
    );
}

export function RestoreScreen() {
    return (
        <Screen title="Restore a novel" back={goBack}>
            <CloudConnection>{(backups) => <CloudNovels backups={backups} />}</CloudConnection>
        </Screen>
    );
}
