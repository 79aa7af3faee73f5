import type { Novel } from "@inkpace/shared/model";
import { router } from "expo-router";
import { useState } from "react";
import { pageOf } from "@/hooks/routes";
import { useApp, useIsSprinting } from "@/hooks/useApp";
import { useTask } from "@/hooks/useTask";
import { Button } from "../inputs/Button";
import { SprintSheet } from "../sprints/SprintSheet";
import { Column, Line } from "../ui/Flow";
import { Type } from "../ui/Type";
import { NoteSheet } from "./NoteSheet";

export function WriteActions({ novel }: { novel: Novel }) {
    const { project, chapters } = novel;
    const { library, sprinter } = useApp();
    const isSprinting = useIsSprinting(project.id);
    const task = useTask();
    const [sheet, setSheet] = useState<"sprint" | "note" | null>(null);

    const write = () =>
        task.run("start a chapter", async () => {
            const chapter =
                chapters.find(({ id }) => id === project.lastChapterId) ??
                chapters.at(-1) ??
                (await library.addChapter(project.id));
            router.navigate(pageOf(project.id, "write", { chapter: chapter.id }));
        });

    return (
        <Column gap="s">
            {project.nextNote !== "" && (
                <Type as="manuscript" testID="next-note">
                    <Type tone="muted">Next: </Type>
                    {project.nextNote}
                </Type>
            )}
            <Button icon="feather" label="Write" onPress={write} />
            <Line spread wrap>
                {isSprinting ? (
                    <Button kind="link" icon="stop-circle" label="Stop sprint" onPress={sprinter.stop} />
                ) : (
                    <Button kind="link" icon="clock" label="Sprint" onPress={() => setSheet("sprint")} />
                )}
                <Button
                    kind="link"
                    icon="bookmark"
                    label={project.nextNote ? "Change the note" : "Leave a note"}
                    onPress={() => setSheet("note")}
                />
            </Line>
            {sheet === "sprint" && <SprintSheet novel={novel} onStart={write} onClose={() => setSheet(null)} />}
            {sheet === "note" && <NoteSheet project={project} onClose={() => setSheet(null)} />}
        </Column>
    );
}
