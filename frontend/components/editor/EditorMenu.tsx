import type { Chapter, Novel } from "@inkpace/shared/model";
import { router } from "expo-router";
import { useState } from "react";
import { COMMANDS, SHORTCUT_COMMANDS, type CommandName } from "@/editor/commands";
import { pageOf } from "@/hooks/routes";
import { useApp, useIsSprinting } from "@/hooks/useApp";
import { RenameChapterSheet } from "../chapters/RenameChapterSheet";
import { NoteSheet } from "../dashboard/NoteSheet";
import { MenuSheet, type MenuItem } from "../modals/MenuSheet";
import { SprintSheet } from "../sprints/SprintSheet";
import { PromptSheet } from "./PromptSheet";
import { ShortcutsSheet } from "./ShortcutsSheet";

type NextSheet = "sprint" | "prompt" | "note" | "rename" | "shortcuts";

interface Props {
    novel: Novel;
    chapter: Chapter;
    onCommand(name: CommandName): void;
    onSplit(): void;
    onClose(): void;
}

/** The editor's menu, and the sheets it leads to. */
export function EditorMenu({ novel, chapter, onCommand, onSplit, onClose }: Props) {
    const { id, projectId } = chapter;
    const { sprinter } = useApp();
    const isSprinting = useIsSprinting(projectId);
    const [sheet, setSheet] = useState<NextSheet | null>(null);

    if (sheet === "sprint") return <SprintSheet novel={novel} onClose={onClose} />;
    if (sheet === "prompt") return <PromptSheet onClose={onClose} />;
    if (sheet === "note") return <NoteSheet project={novel.project} onClose={onClose} />;
    if (sheet === "rename") return <RenameChapterSheet chapter={chapter} onClose={onClose} />;
    if (sheet === "shortcuts") return <ShortcutsSheet onClose={onClose} />;

    const opens = (next: NextSheet) => ({ leadsOn: true, onPress: () => setSheet(next) });
    const tiles: MenuItem[] = [
        ...SHORTCUT_COMMANDS.map((name) => ({
            icon: COMMANDS[name].icon,
            title: COMMANDS[name].label,
            onPress: () => onCommand(name),
        })),
        { icon: "book-open", title: "Search the novel", onPress: () => router.push(pageOf(projectId, "search")) },
    ];
    const items: MenuItem[] = [
        isSprinting
            ? { icon: "stop-circle", title: "Stop sprint", onPress: sprinter.stop }
            : { icon: "clock", title: "Sprint", ...opens("sprint") },
        { icon: "help-circle", title: "Stuck?", ...opens("prompt") },
        { icon: "bookmark", title: "Leave a note", caption: novel.project.nextNote, ...opens("note") },

        { icon: "edit-3", title: "Rename chapter", ...opens("rename") },
        { icon: "scissors", title: "Split chapter here", onPress: onSplit },
        {
            icon: "layers",
            title: "Earlier versions",
            onPress: () => router.push(pageOf(projectId, "versions", { chapter: id })),
        },
        { icon: "command", title: "Keyboard shortcuts", ...opens("shortcuts") },
        { icon: "settings", title: "App settings", onPress: () => router.push("/settings") },
    ];
    return <MenuSheet title={chapter.title} tiles={tiles} items={items} onClose={onClose} />;
}
