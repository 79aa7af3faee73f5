import { zodResolver } from "@hookform/resolvers/zod";
import type { Novel, ProjectSettings } from "@inkpace/shared/model";
import { projectFormSchema } from "@inkpace/shared/projectForm";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { dashboardOf } from "@/hooks/routes";
import { useApp, useFormat, useToday } from "@/hooks/useApp";
import { useField } from "@/hooks/useField";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";
import { Button } from "../inputs/Button";
import { TitleField } from "../inputs/TitleField";
import { ConfirmSheet } from "../modals/ConfirmSheet";
import { RenameSheet } from "../modals/RenameSheet";
import { DeleteNovelSheet } from "../projects/DeleteNovelSheet";
import { Message } from "../ui/Message";
import { Row, Rows } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { GoalFields } from "./GoalFields";
import { ReminderFields } from "./ReminderFields";

interface Props {
    initial: ProjectSettings;
    novel?: Novel;
    onSaved?(projectId: string): Promise<void>;
}

/** Starts a novel or, given one, changes its settings. */
export function ProjectForm({ initial, novel, onSaved }: Props) {
    const { library, desk } = useApp();
    const format = useFormat();
    const task = useTask();
    const [sheet, setSheet] = useState<"rename" | "delete" | null>(null);
    const form = useForm({
        resolver: zodResolver(projectFormSchema(format, useToday(), novel?.project.deadline)),
        defaultValues: { ...initial, targetWords: format.number(initial.targetWords), restDays: [...initial.restDays] },
    });
    const title = useField(form.control, "title");
    const { isDirty, isSubmitted, errors } = form.formState;
    const guard = useLeaveGuard(isDirty);
    // An invitation can arrive after its deadline.
    const { trigger } = form;
    useEffect(() => void trigger("deadline"), [trigger]);

    const save = (settings: ProjectSettings) =>
        task.run("save this novel", async () => {
            const { project } = await (novel
                ? library.updateProject(novel.project.id, settings)
                : library.createProject(settings));
            guard.release();
            router.dismissTo(dashboardOf(project.id));
            await onSaved?.(project.id);
        });

    async function rename({ project }: Novel, newTitle: string) {
        await desk.save();
        await library.updateProject(project.id, { title: newTitle });
        form.resetField("title", { defaultValue: newTitle });
    }

    const footer = (
        <>
            <Message as="caption" tone="danger" centered>
                {isSubmitted && Object.keys(errors).length > 0 && "Check the fields marked in red."}
            </Message>
            <Button label="Save" onPress={form.handleSubmit(save)} />
        </>
    );

    return (
        <Screen
            title={novel ? "Project settings" : "New novel"}
            back={novel ? dashboardOf(novel.project.id) : "/"}
            footer={footer}>
            <TitleField {...title} label="Working title" placeholder="You can change it later" />
            <GoalFields form={form} novel={novel} />
            <ReminderFields form={form} />
            {novel && (
                <Rows>
                    <Row icon="edit-3" title="Rename" onPress={() => setSheet("rename")} />
                    <Row icon="trash-2" tone="danger" title="Delete project" onPress={() => setSheet("delete")} />
                </Rows>
            )}
            {novel && sheet === "rename" && (
                <RenameSheet
                    what="novel"
                    initial={title.value}
                    onSubmit={(text) => rename(novel, text)}
                    onClose={() => setSheet(null)}
                />
            )}
            {novel && sheet === "delete" && (
                <DeleteNovelSheet
                    novel={novel}
                    onClose={() => setSheet(null)}
                    onDeleted={() => {
                        guard.release();
                        router.dismissTo("/");
                    }}
                />
            )}
            {guard.isAsking && (
                <ConfirmSheet
                    title="Leave without saving?"
                    consequence="What you entered here will be dropped."
                    verb="Discard"
                    onConfirm={guard.leave}
                    onClose={guard.stay}
                />
            )}
        </Screen>
    );
}
