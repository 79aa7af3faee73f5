import type { Chapter } from "@inkpace/shared/model";
import type { Version } from "@inkpace/shared/versions";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useMemo } from "react";
import { goBack } from "@/hooks/routes";
import { useApp, useFormat } from "@/hooks/useApp";
import { useTask } from "@/hooks/useTask";
import { toast } from "@/stores/toast";
import { Button } from "../inputs/Button";
import { CopyButton } from "../inputs/CopyButton";
import { Loading } from "../ui/Loading";
import { ListScreen } from "../ui/Screen";
import { Type } from "../ui/Type";

/** A paragraph, or a piece of one too long to lay out at once. */
const PASSAGE = /[^\n]{0,4000}(?:\n|$)|[^\n]{1,4000} |[^\n]{4000}/gu;

interface Props {
    chapter: Chapter;
    version: Version;
    title: string;
}

export function VersionReader({ chapter, version, title }: Props) {
    const { library, desk } = useApp();
    const task = useTask();
    const query = useQuery({
        queryKey: ["version", chapter.id, version.fileName],
        queryFn: () => library.readVersion(chapter, version),
    });
    const text = query.data;
    const passages = useMemo(() => text?.match(PASSAGE), [text]);

    const restore = () =>
        task.run("restore this version", async () => {
            await desk.saveOrRefuse();
            await library.restoreVersion(chapter, version);
            toast.say("Restored. Any text it replaced is kept as a version.");
            // Past the list too.
            router.dismiss(2);
        });

    const subtitle = (
        <>
            <Type as="caption">{`${chapter.title} · ${useFormat().words(version.wordCount)}`}</Type>
            {text ? <CopyButton kind="link" label="Copy all" text={() => text} /> : null}
        </>
    );

    return (
        <ListScreen
            title={title}
            subtitle={subtitle}
            back={goBack}
            footer={<Button label="Restore this version" disabled={!text} onPress={restore} />}
            list={{
                data: passages,
                renderItem: ({ item }) => (
                    <Type as="manuscript" selectable>
                        {item.replace(/\n$/, "") || " "}
                    </Type>
                ),
            }}>
            <Loading query={query} label="Opening" attempt="read this version" />
        </ListScreen>
    );
}
