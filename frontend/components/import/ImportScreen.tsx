import type { Novel } from "@inkpace/shared/model";
import { totalWords } from "@inkpace/shared/words";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";
import { dashboardOf } from "@/hooks/routes";
import { useApp, useFormat } from "@/hooks/useApp";
import { usePickFiles } from "@/hooks/usePickFiles";
import { useTask } from "@/hooks/useTask";
import { failureMessage } from "@/services/failureMessage";
import { readImport } from "@/services/transfer/readImport";
import { Button } from "../inputs/Button";
import { SwitchRow } from "../inputs/SwitchRow";
import { Column } from "../ui/Flow";
import { Message } from "../ui/Message";
import { Divider, Row } from "../ui/Row";
import { ListScreen } from "../ui/Screen";
import { Type } from "../ui/Type";
import { Working, WorkingOn } from "../ui/Working";

export function ImportScreen({ novel: { project } }: { novel: Novel }) {
    const { library, stores } = useApp();
    const { id, files } = useStore(stores.picked);
    const format = useFormat();
    const pickFiles = usePickFiles();
    const task = useTask();
    const [keepsWhole, setKeepsWhole] = useState(false);
    const {
        data: preview,
        error,
        isLoading,
    } = useQuery({ queryKey: ["import", id], queryFn: () => readImport(files), enabled: files.length > 0 });
    const chapters = keepsWhole && preview?.asOneChapter ? [preview.asOneChapter()] : (preview?.chapters ?? []);

    const importAll = () =>
        task.run("import this text", async (onProgress) => {
            await library.importChapters(project.id, chapters, onProgress);
            router.dismissTo(dashboardOf(project.id));
        });

    const footer = (
        <>
            <WorkingOn activity={task.activity} label="Importing" />
            {preview ? (
                <Button label="Import" onPress={importAll} />
            ) : (
                !isLoading && <Button label="Choose files" onPress={pickFiles} />
            )}
        </>
    );

    return (
        <ListScreen
            title="Import text"
            back={dashboardOf(project.id)}
            footer={footer}
            list={{
                data: chapters,
                ItemSeparatorComponent: Divider,
                renderItem: ({ item }) => (
                    <Row testID="import-row" title={item.title} trailing={format.words(item.wordCount)} />
                ),
            }}>
            {files.length === 0 && (
                <Type>
                    Choose one long .txt or .md file to split at its headings, or several to become a chapter each.
                </Type>
            )}
            {isLoading && <Working atOnce label="Reading" />}
            <Message tone="danger">{error && failureMessage(error, "read that")}</Message>
            {preview && (
                <Column gap="s">
                    <Type>{`${format.count(chapters.length, "chapter")}, ${format.words(totalWords(chapters))}. They go at the end, and count toward your total but not today’s goal.`}</Type>
                    {preview.asOneChapter && (
                        <SwitchRow title="Keep as one chapter" value={keepsWhole} onChange={setKeepsWhole} />
                    )}
                    <Divider />
                </Column>
            )}
        </ListScreen>
    );
}
