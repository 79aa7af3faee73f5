import type { Chapter } from "@inkpace/shared/model";
import { router } from "expo-router";
import { useState } from "react";
import { pageOf } from "@/hooks/routes";
import { useApp, useFormat } from "@/hooks/useApp";
import type { Place } from "@/services/library/chapters";
import { ConfirmSheet } from "../modals/ConfirmSheet";
import { MenuSheet, type MenuItem } from "../modals/MenuSheet";
import { MoveChapterSheet } from "./MoveChapterSheet";
import { RenameChapterSheet } from "./RenameChapterSheet";

interface Props {
    chapter: Chapter;
    count: number;
    onMove(place: Place): void;
    onClose(): void;
}

/** A chapter's menu, and the sheets it leads to. */
export function ChapterSheets({ chapter, count, onMove, onClose }: Props) {
    const { id, projectId, title, position } = chapter;
    const { library, desk } = useApp();
    const words = useFormat().words(chapter.wordCount);
    const [sheet, setSheet] = useState<"menu" | "rename" | "move" | "delete">("menu");

    if (sheet === "rename") return <RenameChapterSheet chapter={chapter} onClose={onClose} />;
    if (sheet === "move")
        return <MoveChapterSheet position={position} count={count} onMove={onMove} onClose={onClose} />;
    if (sheet === "delete") {
        return (
            <ConfirmSheet
                title={`Delete “${title}”?`}
                consequence={`Its ${words} and its earlier versions will be removed from this device for good.`}
                verb="Delete"
                onConfirm={(onProgress) => library.deleteChapter(chapter, onProgress).then(desk.save)}
                onClose={onClose}
            />
        );
    }

    const items: MenuItem[] = [
        { icon: "edit-3", title: "Rename", leadsOn: true, onPress: () => setSheet("rename") },
        { icon: "arrow-up", title: "Move up", disabled: position === 1, onPress: () => onMove("up") },
        { icon: "arrow-down", title: "Move down", disabled: position === count, onPress: () => onMove("down") },
        {
            icon: "corner-down-right",
            title: "Move to…",
            disabled: count === 1,
            leadsOn: true,
            onPress: () => setSheet("move"),
        },
        {
            icon: "layers",
            title: "Earlier versions",
            onPress: () => router.push(pageOf(projectId, "versions", { chapter: id })),
        },
        { icon: "trash-2", tone: "danger", title: "Delete", leadsOn: true, onPress: () => setSheet("delete") },
    ];
    return <MenuSheet title={title} items={items} onClose={onClose} />;
}
