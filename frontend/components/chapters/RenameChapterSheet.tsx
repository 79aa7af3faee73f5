import type { Chapter } from "@inkpace/shared/model";
import { useApp } from "@/hooks/useApp";
import { RenameSheet } from "../modals/RenameSheet";

export function RenameChapterSheet({ chapter, onClose }: { chapter: Chapter; onClose(): void }) {
    const { library, desk } = useApp();
    const rename = (title: string) => desk.save().then(() => library.renameChapter(chapter, title));
    return <RenameSheet what="chapter" initial={chapter.title} onSubmit={rename} onClose={onClose} />;
}
