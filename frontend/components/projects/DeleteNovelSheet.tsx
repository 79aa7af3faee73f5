import type { Novel } from "@inkpace/shared/model";
import { totalWords } from "@inkpace/shared/words";
import { useApp, useFormat } from "@/hooks/useApp";
import { ConfirmSheet } from "../modals/ConfirmSheet";

export function DeleteNovelSheet({ novel, onDeleted, onClose }: { novel: Novel; onDeleted?(): void; onClose(): void }) {
    const { library } = useApp();
    const words = useFormat().words(totalWords(novel.chapters));
    return (
        <ConfirmSheet
            title={`Delete “${novel.project.title}”?`}
            consequence={`Its ${words} and their earlier versions will be removed from this device for good. Cloud backups are not touched.`}
            verb="Delete"
            onConfirm={() => library.deleteProject(novel.project.id).then(onDeleted)}
            onClose={onClose}
        />
    );
}
