import type { Novel } from "@inkpace/shared/model";
import { totalWords } from "@inkpace/shared/words";
import { useState } from "react";
import { useApp, useFormat } from "@/hooks/useApp";
import { useTask } from "@/hooks/useTask";
import type { ExportTarget } from "@/services/adapters";
import { combinedFileName, type ExportResult } from "@/services/transfer/exporter";
import { Button } from "../inputs/Button";
import { Banner } from "../ui/Banner";
import { Message } from "../ui/Message";
import { Row, Rows } from "../ui/Row";
import { Section } from "../ui/Section";
import { Type } from "../ui/Type";
import { WorkingOn } from "../ui/Working";

const STEPS: Record<ExportTarget["kind"], string> = {
    documents:
        "Plug this device into your computer. In Finder, or Apple Devices on Windows, choose it, then Files, then Inkpace, and drag the folder out.",
    phoneFolder:
        "Pick a folder, such as Documents. Then plug this phone into your computer, choose File transfer on the phone, and open that folder.",
    computerFolder: "Pick a folder. The novel gets its own folder inside, with a text file for each chapter.",
    downloads: "Downloads a text file for each chapter. Allow several downloads if your browser asks.",
};

export function ExportSection({ novel: { project, chapters } }: { novel: Novel }) {
    const { exporter, adapters } = useApp();
    const { kind } = adapters.exportTarget;
    const format = useFormat();
    const task = useTask();
    const [result, setResult] = useState<ExportResult | null>(null);

    const exportFiles = (pickAgain: boolean) =>
        task.run("export this novel", async (onProgress) => {
            setResult(null);
            setResult(await exporter.exportToComputer(project, pickAgain, onProgress));
        });

    return (
        <Section title="Your files">
            <Rows>
                <Row
                    icon="monitor"
                    title="Export to computer"
                    caption={STEPS[kind]}
                    onPress={() => exportFiles(false)}
                />
                <Row
                    icon="file-text"
                    title="Share file"
                    caption={`${combinedFileName(project)} · ${format.words(totalWords(chapters))}`}
                    onPress={() =>
                        task.run("share this novel", (onProgress) => exporter.shareFile(project, onProgress))
                    }
                />
            </Rows>
            <WorkingOn activity={task.activity} label="Gathering your chapters" />
            {result && (
                <Banner onDismiss={() => setResult(null)}>
                    <Message>{`Exported ${format.count(result.chapterCount, "chapter")} and project.txt.`}</Message>
                    {kind !== "downloads" && <Type as="caption">The folder is called {project.folderName}.</Type>}
                    {result.leftAlone.map((name) => (
                        <Type key={name} as="caption">
                            You had changed “{name}” there, so it was kept. The new text is beside it, marked “from
                            Inkpace”.
                        </Type>
                    ))}
                    {kind === "phoneFolder" && (
                        <Button kind="link" label="Use another folder" onPress={() => exportFiles(true)} />
                    )}
                </Banner>
            )}
        </Section>
    );
}
