import type { Extension } from "@codemirror/state";
import { EditorView, highlightActiveLine } from "@codemirror/view";
import { PALETTES } from "@/constants/colors";
import { EDITOR, SPACE } from "@/constants/layout";
import { FONTS } from "@/constants/type";
import type { EditorOptions } from "../messages";

/** Keeps the caret's line in the middle as it is typed on or moved to by key. A tap moves nothing. */
const typewriterScrolling = EditorView.updateListener.of(({ docChanged, transactions, state, view }) => {
    const wasMoved = transactions.some((one) => one.scrollIntoView && !one.isUserEvent("select.pointer"));
    // Not part of the edit itself, where the place to scroll to is cut to the text's old length.
    if (docChanged || wasMoved)
        view.dispatch({ effects: EditorView.scrollIntoView(state.selection.main.head, { y: "center" }) });
});

export function look({ fontSize, dark, typewriter, focusMode }: EditorOptions): Extension {
    const colors = PALETTES[dark ? "dark" : "light"];
    const line = fontSize * EDITOR.lineHeight;
    const top = typewriter ? "40vh" : `${EDITOR.barHeight + SPACE.l}px`;
    // The padding centres the column, so that a tap beside it still lands in the text.
    const side = `max(${SPACE.gutter}px, calc(50% - ${EDITOR.columnEms / 2}em))`;
    return [
        EditorView.theme(
            {
                "&": {
                    height: "100%",
                    color: colors.ink,
                    backgroundColor: colors.paper,
                    colorScheme: dark ? "dark" : "light",
                },
                "&.cm-focused": { outline: "none" },
                ".cm-scroller": {
                    fontFamily: `${FONTS.manuscript}, Georgia, serif`,
                    fontSize: `${fontSize}px`,
                    lineHeight: String(EDITOR.lineHeight),
                    // The caret has no true place inside a joined pair of letters.
                    fontVariantLigatures: "no-common-ligatures",
                    overscrollBehavior: "contain",
                    contain: "strict",
                },
                "& .cm-scroller .cm-content": {
                    padding: `${top} ${side} 50vh`,
                    caretColor: colors.accent,
                    color: focusMode ? colors.dimInk : colors.ink,
                },
                ".cm-line": { padding: "0" },
                ".cm-line.cm-activeLine": { color: colors.ink, backgroundColor: "transparent" },
                ".cm-placeholder": { color: colors.dimInk },
                ".cm-panels": { display: "none" },
                ".cm-line .cm-searchMatch": { color: colors.ink, backgroundColor: colors.match, borderRadius: "2px" },
                ".cm-line .cm-searchMatch-selected": { color: colors.onAction, backgroundColor: colors.action },
            },
            { dark }
        ),
        EditorView.coveredMargins.of(({ dom }) => ({
            elt: dom,
            top: dom.getBoundingClientRect().top + EDITOR.barHeight,
        })),
        EditorView.cursorScrollMargin.of({ x: 0, y: line / 2 }),
        typewriter ? typewriterScrolling : [],
        focusMode ? highlightActiveLine() : [],
    ];
}
