import type { Chapter } from "@inkpace/shared/model";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { EditorLink } from "@/editor/editorLink";
import { failureMessage } from "@/services/failureMessage";
import type { Draft } from "@/services/writing/draft";
import { useApp } from "./useApp";

/** Keeps this chapter in the editor while the screen is in front, and saves on leaving either. */
export function useDraft({ projectId, id }: Chapter, link: EditorLink) {
    const { desk, library, backups, stores } = useApp();
    const [opened, setOpened] = useState<{ draft?: Draft; failure?: { message: string; retry(): void } }>({});

    useFocusEffect(
        useCallback(() => {
            let draft: Draft | undefined;
            let isWanted = true;

            async function open() {
                draft = undefined;
                try {
                    // Coming back from another screen, the page keeps its text and its undo history.
                    const shown = link.shown();
                    const isShown = shown?.chapter.id === id && !shown.isSuperseded;
                    const next = isShown ? shown : await desk.open({ projectId, id });
                    if (!isWanted) return;
                    const { jump } = stores.search.getState();
                    stores.search.setState({ jump: null });
                    draft = next;
                    if (jump?.chapterId === id) link.show(draft, jump);
                    else if (!isShown) link.show(draft);
                    setOpened({ draft });
                } catch (error) {
                    if (isWanted)
                        setOpened({ failure: { message: failureMessage(error, "open this chapter"), retry: open } });
                }
            }

            void open();
            const stopWatching = library.onChange(() => draft?.isSuperseded && open());
            return () => {
                isWanted = false;
                stopWatching();
                if (draft) void desk.putAway(draft);
            };
        }, [projectId, id, desk, library, link, stores])
    );

    useFocusEffect(useCallback(() => () => void backups?.onLeavingEditor(), [backups]));

    return opened;
}
