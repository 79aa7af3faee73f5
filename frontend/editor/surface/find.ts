import {
    closeSearchPanel,
    findNext,
    findPrevious,
    getSearchQuery,
    openSearchPanel,
    replaceAll,
    replaceNext,
    search,
    SearchQuery,
    setSearchQuery,
} from "@codemirror/search";
import type { EditorState } from "@codemirror/state";
import { EditorView, type Command } from "@codemirror/view";
import { searchPattern } from "@inkpace/shared/search";
import type { FindStep } from "../messages";

/** The app draws the find bar. CodeMirror marks matches only while it has a panel, so it gets an empty one. */
export const finding = search({
    // At the bottom, a hidden panel would be taken to cover the whole page.
    createPanel: () => ({ dom: document.createElement("div"), top: true }),
    scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: "center" }),
});

export const FIND_STEPS: Record<FindStep, Command> = {
    next: findNext,
    previous: findPrevious,
    replace: replaceNext,
    replaceAll,
};

export function setFind(view: EditorView, text: string, replacement: string): void {
    const before = getSearchQuery(view.state);
    const query = new SearchQuery({
        search: searchPattern(text),
        regexp: true,
        literal: true,
        replace: replacement.replace(/\$/g, "$$$$"),
    });
    (text ? openSearchPanel : closeSearchPanel)(view);
    view.dispatch({ effects: setSearchQuery.of(query) });
    if (!text || before.search === query.search) return;
    // From the start of the selection, so that typing more of a word stays on the same match.
    view.dispatch({ selection: { anchor: view.state.selection.main.from } });
    findNext(view);
}

export function countMatches(state: EditorState): { count: number; current: number } {
    const query = getSearchQuery(state);
    const tally = { count: 0, current: 0 };
    if (!query.valid) return tally;
    for (let cursor = query.getCursor(state), match = cursor.next(); !match.done; match = cursor.next()) {
        tally.count++;
        if (match.value.from === state.selection.main.from) tally.current = tally.count;
    }
    return tally;
}
