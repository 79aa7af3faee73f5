import { history } from "@codemirror/commands";
import { searchPanelOpen } from "@codemirror/search";
import { Compartment, EditorState, Text, type Extension, type Transaction } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { normalizeText } from "@inkpace/shared/plainText";
import type { FromSurface, ToSurface } from "../messages";
import { paragraphDirection } from "./direction";
import { countMatches, FIND_STEPS, finding, setFind } from "./find";
import { lockedUntil, touchesLockedText } from "./forwardOnly";
import { insert, keys, runCommand } from "./keys";
import { look } from "./look";
import { startSwitch, takeTypeAhead, typeAhead } from "./typeAhead";
import { wordDifference } from "./wordDifference";

const RECOUNT_MATCHES_MS = 150;

/** The writing surface. A phone runs it inside a WebView, and a browser in the page. */
export function mountSurface(parent: HTMLElement, emit: (event: FromSurface) => void) {
    const adjustable = new Compartment();
    let adjustments: Extension = [];
    let loadId = 0;
    let editNumber = 0;
    let recount: ReturnType<typeof setTimeout> | undefined;

    const fixed = [
        history({ minDepth: 500 }),
        finding,
        typeAhead,
        keys((name) => emit({ type: "shortcut", name })),
        paragraphDirection,
        EditorView.lineWrapping,
        EditorState.tabSize.of(7),
        EditorView.clipboardInputFilter.of(normalizeText),
        EditorView.contentAttributes.of({
            "aria-label": "Chapter text",
            tabindex: "0",
            spellcheck: "true",
            autocorrect: "on",
            autocapitalize: "sentences",
        }),
        EditorView.domEventObservers({
            click() {
                emit({ type: "tap" });
                // The bar that a tap brings must not cover the caret.
                view.dispatch({ scrollIntoView: true, userEvent: "select.pointer" });
            },
            focus: () => emit({ type: "focus", focused: true }),
            blur: () => emit({ type: "focus", focused: false }),
        }),
    ];

    function report({ docChanged, selection, changes, startState, state }: Transaction) {
        const caret = state.selection.main.head;
        if (docChanged) {
            const difference = wordDifference(startState.doc, state.doc, changes);
            emit({
                type: "edit",
                loadId,
                number: ++editNumber,
                changes: changes.toJSON(),
                wordDifference: difference,
                caret,
            });
        } else if (selection) {
            emit({ type: "caret", loadId, caret });
        }
        if (!searchPanelOpen(state)) return;
        clearTimeout(recount);
        recount = setTimeout(() => emit({ type: "matches", ...countMatches(view.state) }), RECOUNT_MATCHES_MS);
    }

    const view: EditorView = new EditorView({
        // Checked here because undo passes by every transaction filter.
        dispatchTransactions(transactions) {
            if (transactions.some(touchesLockedText)) return emit({ type: "blocked" });
            view.update(transactions);
            transactions.forEach(report);
        },
    });

    function load(message: Extract<ToSurface, { type: "load" }>) {
        const [anchor, head] = [message.anchor, message.caret].map((at) => Math.min(at, message.text.length)) as [
            number,
            number,
        ];
        const typedAhead = takeTypeAhead(view);
        loadId = message.loadId;
        editNumber = 0;
        // A new state has a new history, so undo never reaches into another chapter.
        view.setState(
            EditorState.create({
                // Copied, since the browser's own undo stack holds on to lines, and a mere slice keeps its whole chapter.
                doc: Text.of(structuredClone(message.text.split("\n"))),
                selection: { anchor, head },
                extensions: [fixed, adjustable.of(adjustments)],
            })
        );
        // It is shown only once it has a chapter, so that nothing can be typed into nowhere.
        if (!view.dom.isConnected) parent.append(view.dom);
        if (typedAhead) insert(view, typedAhead);
        view.dispatch({ effects: EditorView.scrollIntoView(head, { y: "center" }) });
        view.focus();
    }

    function receive(message: ToSurface): void {
        switch (message.type) {
            case "load":
                return load(message);
            case "switching":
                return view.dispatch({ effects: startSwitch.of(null) });
            case "options":
                adjustments = [look(message.options), message.options.forwardOnly ? lockedUntil : []];
                return view.dispatch({ effects: adjustable.reconfigure(adjustments) });
            case "command":
                return void runCommand(view, message.name);
            case "insert":
                return insert(view, message.text);
            case "focus":
                return view.focus();
            case "find":
                return setFind(view, message.query, message.replacement);
            case "findStep":
                return void FIND_STEPS[message.step](view);
            case "resend":
                return emit({
                    type: "wholeText",
                    loadId,
                    number: editNumber,
                    text: view.state.doc.toString(),
                    caret: view.state.selection.main.head,
                });
        }
    }

    // The keyboard and the key row take their room from the surface, and must not cover the caret.
    const resizes = new ResizeObserver(() => view.hasFocus && view.dispatch({ scrollIntoView: true }));
    resizes.observe(parent);

    return {
        receive,
        destroy() {
            clearTimeout(recount);
            resizes.disconnect();
            view.destroy();
        },
    };
}
