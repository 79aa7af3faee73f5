import type { Chapter, Novel } from "@inkpace/shared/model";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { CommandName } from "@/editor/commands";
import { EditorHost } from "@/editor/EditorHost";
import { dashboardOf } from "@/hooks/routes";
import { useApp, useIsSprinting, useSettings } from "@/hooks/useApp";
import { useChapterCommands } from "@/hooks/useChapterCommands";
import { useDraft } from "@/hooks/useDraft";
import { useEditorLink, useSurfaceEvents } from "@/hooks/useEditorLink";
import { useHardwareKeys } from "@/hooks/useHardwareKeys";
import { usePalette } from "@/hooks/usePalette";
import { KeyHandler } from "@/modules/hardware-keys/KeyHandler";
import { toast } from "@/stores/toast";
import { Celebrations } from "../milestones/Celebrations";
import { SprintHairline } from "../sprints/SprintHairline";
import { ObstacleScreen } from "../trouble/ObstacleScreen";
import { flow } from "../ui/Flow";
import { EditorBanners } from "./EditorBanners";
import { EditorBar } from "./EditorBar";
import { EditorMenu } from "./EditorMenu";
import { FindBar } from "./FindBar";
import { KeepsCaret } from "./KeepsCaret";
import { KeyRow } from "./KeyRow";

export function EditorScreen({ novel, chapter }: { novel: Novel; chapter: Chapter }) {
    const { projectId } = chapter;
    const { stores } = useApp();
    const { accessoryRow } = useSettings();
    const { paper } = usePalette();
    const { top, left, right, bottom } = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isSprinting = useIsSprinting(projectId);
    const [wordsAtOpening] = useState(stores.desk.getState().netWords);
    const [showsBar, setShowsBar] = useState(true);
    const [showsMenu, setShowsMenu] = useState(false);
    const [findingIn, setFindingIn] = useState<string | null>(null);
    const isFinding = findingIn === chapter.id;

    const link = useEditorLink(projectId, isFinding);
    const { draft, failure } = useDraft(chapter, link);
    const { splitAt, ...chapterCommands } = useChapterCommands(novel, chapter, link);
    const split = () => draft && splitAt(draft.caret);

    // Every other command is the surface's.
    const commands: Partial<Record<CommandName, () => void>> = {
        ...chapterCommands,
        find: () => setFindingIn(chapter.id),
        toggleBar: () => (isFinding ? setFindingIn(null) : setShowsBar((shown) => !shown)),
    };
    function runOwn(name: CommandName) {
        if (name in chapterCommands) setShowsBar(true);
        commands[name]?.();
    }
    const run = (name: CommandName) => (name in commands ? runOwn(name) : link.send({ type: "command", name }));
    const keys = useHardwareKeys(link, runOwn);

    useSurfaceEvents(link, (event) => {
        if (event.type === "edit" && showsBar) setShowsBar(false);
        if (event.type === "tap" || (event.type === "focus" && !event.focused)) setShowsBar(true);
        if (event.type === "blocked") toast.say("Earlier text is locked until the sprint ends.");
    });

    if (failure) return <ObstacleScreen title={chapter.title} back={dashboardOf(projectId)} {...failure} />;
    return (
        <KeyHandler {...keys.handlerProps}>
            <View
                role="main"
                collapsable={false}
                style={[
                    flow.fill,
                    {
                        backgroundColor: paper,
                        paddingTop: top,
                        paddingLeft: left,
                        paddingRight: right,
                        paddingBottom: bottom,
                    },
                ]}>
                <KeyboardAvoidingView behavior="padding" style={flow.fill}>
                    {isFinding && <FindBar link={link} onClose={() => setFindingIn(null)} />}
                    <View style={flow.fill}>
                        <View style={styles.overText}>
                            {isSprinting && <SprintHairline />}
                            {showsBar && !isFinding && (
                                <EditorBar
                                    novel={novel}
                                    chapter={chapter}
                                    wordsAtOpening={wordsAtOpening}
                                    onThemeChange={() => link.send({ type: "focus" })}
                                    onMenu={() => setShowsMenu(true)}
                                />
                            )}
                        </View>
                        <EditorHost port={link.port} />
                    </View>
                    <KeepsCaret>
                        {isFocused && <EditorBanners key={chapter.id} chapter={chapter} onSplit={split} />}
                        {accessoryRow && keys.isOnscreen && <KeyRow onCommand={run} />}
                    </KeepsCaret>
                </KeyboardAvoidingView>
                {showsMenu && (
                    <EditorMenu
                        novel={novel}
                        chapter={chapter}
                        onCommand={run}
                        onSplit={split}
                        onClose={() => setShowsMenu(false)}
                    />
                )}
                {isFocused && !isFinding && (
                    <Celebrations novel={novel} onTyped={(text) => link.send({ type: "insert", text })} />
                )}
            </View>
        </KeyHandler>
    );
}

const styles = StyleSheet.create({ overText: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 } });
