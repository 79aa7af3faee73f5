import type { ChapterKey } from "@inkpace/shared/model";
import { Refusal } from "@inkpace/shared/Refusal";
import pLimit from "p-limit";
import type { Clock } from "../adapters";
import { failureMessage } from "../failureMessage";
import type { Library } from "../library/openLibrary";
import type { State } from "../State";
import { Draft } from "./draft";

const PAUSE_MS = 2_000;
/** Short of ten seconds, so that the save itself fits inside them. */
const LONGEST_UNSAVED_MS = 8_000;
const RETRY_MS = 5_000;

export interface DeskState {
    /** True from a keystroke until the pause after it. */
    typing: boolean;
    /** The net words typed since launch. Sittings and sprints count its changes. */
    netWords: number;
    hasUnsaved: boolean;
    unsavedWords: number;
    saveFailure: string | null;
}

export const IDLE_DESK: DeskState = {
    typing: false,
    netWords: 0,
    hasUnsaved: false,
    unsavedWords: 0,
    saveFailure: null,
};

export type Desk = ReturnType<typeof createDesk>;

/** Holds every draft with unsaved text, whether or not an editor still shows it, and decides when to save. */
export function createDesk(library: Library, clock: Pick<Clock, "now">, state: State<DeskState>) {
    const unsaved = new Set<Draft>();
    const oneAtATime = pLimit(1);
    let opened: Draft | undefined;
    let lastEdit: { draft: Draft; at: Date } | undefined;
    let pauseTimer: ReturnType<typeof setTimeout> | undefined;
    let dueTimer: ReturnType<typeof setTimeout> | undefined;

    const exists = ({ projectId, id }: ChapterKey) => library.novel(projectId)?.chapters.some((one) => one.id === id);
    const unsavedState = () => ({
        hasUnsaved: unsaved.size > 0,
        unsavedWords: [...unsaved].reduce((sum, draft) => sum + draft.unsavedWords, 0),
    });

    function onEdit(draft: Draft, wordDifference: number): Date {
        unsaved.add(draft);
        lastEdit = { draft, at: clock.now() };
        clearTimeout(pauseTimer);
        pauseTimer = setTimeout(() => {
            state.setState({ typing: false });
            void save();
        }, PAUSE_MS);
        dueTimer ??= setTimeout(save, LONGEST_UNSAVED_MS);
        state.setState({ typing: true, netWords: state.getState().netWords + wordDifference, ...unsavedState() });
        return lastEdit.at;
    }

    /** Saves every draft. A failure goes into the state and is tried again; it never rejects. */
    function save(): Promise<void> {
        return oneAtATime(async () => {
            clearTimeout(dueTimer);
            dueTimer = undefined;
            let saveFailure: string | null = null;
            for (const draft of [...unsaved]) {
                await draft.save().catch((error) => {
                    if (exists(draft.chapter)) saveFailure = failureMessage(error, `save “${draft.chapter.title}”`);
                });
                if (!draft.isUnsaved || !exists(draft.chapter)) unsaved.delete(draft);
            }
            if (saveFailure) dueTimer ??= setTimeout(save, RETRY_MS);
            state.setState({ saveFailure, ...unsavedState() });
        });
    }

    /** Saves the text, then the caret's place, which is not worth a message if it fails. */
    async function putAway(draft = opened): Promise<void> {
        await save();
        if (draft && !draft.isUnsaved && !draft.isSuperseded)
            await library.rememberCaret(draft.chapter, draft.caret).catch(() => undefined);
    }

    return {
        save,
        putAway,
        lastEdit: () => lastEdit,
        unsavedText: () => [...unsaved].map((draft) => draft.text()).join("\n\n\n"),

        async open(key: ChapterKey): Promise<Draft> {
            const held = () => [...unsaved].find(({ chapter }) => chapter.id === key.id);
            const draft = held() ?? new Draft(await library.openChapter(key), onEdit);
            // A last keystroke can arrive while the file is being read.
            return (opened = held() ?? draft);
        },

        /** For work that would be wrong without the latest text. */
        async saveOrRefuse(): Promise<void> {
            await save();
            const { saveFailure } = state.getState();
            if (saveFailure) throw new Refusal(saveFailure);
        },
    };
}
