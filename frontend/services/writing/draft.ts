import { ChangeSet, Text } from "@codemirror/state";
import { countWords } from "@inkpace/shared/words";
import type { OpenChapter } from "../library/chapterText";

export interface TextChange {
    /** A CodeMirror change set, as JSON. */
    changes: unknown;
    wordDifference: number;
    caret: number;
}

/** The app's own copy of a chapter being edited. Saves come from here, so they never wait for the editor. */
export class Draft {
    caret: number;
    wordCount: number;
    private savedWordCount: number;
    private rope: Text | undefined;
    private edits = 0;
    private savedEdits = 0;
    private typedAt = new Date(0);

    constructor(
        private readonly file: OpenChapter,
        /** Hears each edit, and gives its time. */
        private readonly onEdit: (draft: Draft, wordDifference: number) => Date
    ) {
        this.caret = Math.min(file.chapter.caret, file.savedText().length);
        this.wordCount = this.savedWordCount = file.chapter.wordCount;
    }

    get chapter() {
        return this.file.chapter;
    }

    get isUnsaved(): boolean {
        return this.edits !== this.savedEdits;
    }

    get unsavedWords(): number {
        return this.wordCount - this.savedWordCount;
    }

    /** The chapter has newer text, and nothing here would be lost by showing it. */
    get isSuperseded(): boolean {
        return !this.isUnsaved && this.file.isStale();
    }

    text(): string {
        return this.rope?.toString() ?? this.file.savedText();
    }

    textBeforeCaret(length: number): string {
        return this.document().sliceString(Math.max(0, this.caret - length), this.caret);
    }

    /** Throws, changing nothing, if the change was made to some other text. */
    apply({ changes, wordDifference, caret }: TextChange): void {
        this.become(ChangeSet.fromJSON(changes).apply(this.document()), wordDifference, caret);
    }

    replace(text: string, caret: number): void {
        this.become(Text.of(text.split("\n")), countWords(text) - this.wordCount, caret);
    }

    /** Typing that arrives meanwhile stays unsaved. */
    async save(): Promise<void> {
        const { edits, wordCount, caret, typedAt } = this;
        await this.file.save({ text: this.text(), wordCount, caret, typedAt });
        this.savedEdits = edits;
        this.savedWordCount = wordCount;
    }

    private document(): Text {
        return (this.rope ??= Text.of(this.file.savedText().split("\n")));
    }

    private become(rope: Text, wordDifference: number, caret: number): void {
        this.rope = rope;
        this.wordCount += wordDifference;
        this.caret = caret;
        this.edits++;
        this.typedAt = this.onEdit(this, wordDifference);
    }
}
