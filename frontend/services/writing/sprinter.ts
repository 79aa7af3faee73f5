import type { SprintRecord } from "@inkpace/shared/model";
import { fractionOf } from "@inkpace/shared/numbers";
import type { Clock } from "../adapters";
import type { State } from "../State";
import type { Desk, DeskState } from "./desk";

/** A sentence left open this long is no longer being written. */
const ABANDONED_SENTENCE_MS = 15_000;
const SENTENCE_CLOSED = /(^|[.!?…。！？]["'’”»」)]*|\n)\s*$/;

export interface Sprint extends SprintRecord {
    projectId: string;
    forwardOnly: boolean;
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
    function isMidSentence(): boolean {
        const edit = desk.lastEdit();
        const isRecent = edit && clock.now().getTime() - edit.at.getTime() < ABANDONED_SENTENCE_MS;
        return deskState.getState().typing || (!!isRecent && !SENTENCE_CLOSED.test(edit.draft.textBeforeCaret(8)));
    }

    const timeLeft = ({ endedAt }: Sprint) => Math.max(0, Date.parse(endedAt) - clock.now().getTime());

    function finishIfDue() {
        const { running } = state.getState();
        if (!running || timeLeft(running) > 0 || isMidSentence()) return;
        const finished = { ...running, words: Math.max(0, running.words) };
        state.setState({ running: null, finished });
        onFinish(finished);
    }

    function count(words: number) {
        const { running } = state.getState();
        const isOwn = running && running.projectId === desk.lastEdit()?.draft.chapter.projectId;
        if (isOwn && words !== 0 && timeLeft(running) > 0)
            state.setState({ running: { ...running, words: running.words + words } });
    }

    return {
        start(plan: Pick<Sprint, "projectId" | "minutes" | "forwardOnly">) {
            const endedAt = new Date(clock.now().getTime() + plan.minutes * 60_000).toISOString();
            state.setState({ running: { ...plan, endedAt, words: 0 } });
        },
        stop: () => state.setState({ running: null }),
        closeResult: () => state.setState({ finished: null }),

        /** How much of the time has passed, from 0 to 1. */
        elapsed(): number {
            const { running } = state.getState();
            return running ? 1 - fractionOf(timeLeft(running), running.minutes * 60_000) : 1;
        },

        /** Follows every sprint, one from before a restart too. Gives a function that stops it. */
        watch(): () => void {
            let timer: ReturnType<typeof setInterval> | undefined;
            function keepTime({ running }: Pick<SprintState, "running">) {
                if (running) timer ??= setInterval(finishIfDue, 1000);
                else timer = void clearInterval(timer);
            }
            keepTime(state.getState());
            const stops = [
                state.subscribe(keepTime),
                deskState.subscribe((now, before) => count(now.netWords - before.netWords)),
                () => clearInterval(timer),
            ];
            return () => stops.forEach((stop) => stop());
        },
    };
}
