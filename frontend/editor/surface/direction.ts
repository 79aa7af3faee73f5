import { Decoration, EditorView } from "@codemirror/view";

const OPENING_LENGTH = 100;
/** Its first letter is from Hebrew, Arabic or one of their neighbours. */
const RIGHT_TO_LEFT = /^\P{L}*(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

const rightToLeft = Decoration.line({ attributes: { dir: "rtl" } });

/** Each paragraph runs the way that its first letter does. */
export const paragraphDirection = [
    EditorView.perLineTextDirection.of(true),
    EditorView.decorations.of(({ viewportLineBlocks, state }) =>
        Decoration.set(
            viewportLineBlocks
                .filter(({ from, to }) => RIGHT_TO_LEFT.test(state.sliceDoc(from, Math.min(to, from + OPENING_LENGTH))))
                .map(({ from }) => rightToLeft.range(from))
        )
    ),
];
