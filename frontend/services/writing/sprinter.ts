import type { SprintRecord } from "@inkpace/shared/model";
import type { Clock } from "../adapters";
import type { State } from "../State";
import type { Desk, DeskState } from "./desk";

/** A sentence left open this long is no longer being written. */
const ABANDONED_SENTENCE_MS = 15_000;
const SENTENCE_CLOSED = /(^|[.!?…。！？]["'’”»」)]*|\n)\s*$/;

export interface Sprint extends SprintRecord {
    projectId: string;
    forwardOnly: boolean;
    /** How much of the time has passed, from 0 to 1. */
    elapsed: number;
}

export interface SprintState {
    running: Sprint | null;
    /** Its result has not been seen yet. */
    finished: Sprint | null;
}

interface Needs {
    clock: Pick<Clock, "now">;
    desk: Desk;
    deskState: State<DeskState>;
    onFinish(sprint: Sprint): void;
}

/** Times sprints by the clock, never by counting ticks, so that time spent in the background counts too. */
export function createSprinter({ clock, desk, deskState, onFinish }: Needs, state: State<SprintState>) {
    let stopWatching = () => {};

    function isMidSentence(): boolean {
        const edit = desk.lastEdit();
        const isRecent = edit && clock.now().getTime() - edit.at.getTime() < ABANDONED_SENTENCE_MS;
        return deskState.getState().typing || (!!isRecent && !SENTENCE_CLOSED.test(edit.draft.textBeforeCaret(8)));
    }

    function stop() {
        stopWatching();
        state.setState({ running: null });
    }

    function start(plan: Pick<Sprint, "projectId" | "minutes" | "forwardOnly">) {
        stop();
        const length = plan.minutes * 60_000;
        const end = clock.now().getTime() + length;
        const wordsAtStart = deskState.getState().netWords;
        let words = 0;

        function tick() {
            const left = Math.max(0, end - clock.now().getTime());
            const sprint = { ...plan, words, endedAt: new Date(end).toISOString(), elapsed: 1 - left / length };
            if (left > 0 || isMidSentence()) return state.setState({ running: sprint });
            stop();
            state.setState({ finished: sprint });
            onFinish(sprint);
        }

        const timer = setInterval(tick, 1000);
        const unsubscribe = deskState.subscribe(({ netWords }) => {
            if (clock.now().getTime() < end) words = Math.max(0, netWords - wordsAtStart);
        });
        stopWatching = () => {
            clearInterval(timer);
            unsubscribe();
        };
        tick();
    }

    return { start, stop, closeResult: () => state.setState({ finished: null }) };
}
