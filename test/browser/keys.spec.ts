import { expect, test } from "./fixtures";

const FILE = "01 - Chapter 1.txt";
const KEYS = {
    "Opening quotation mark": "“",
    "Closing quotation mark": "”",
    Apostrophe: "’",
    "Em dash": "—",
    Ellipsis: "…",
    Comma: ",",
    Period: ".",
    "Question mark": "?",
    "Exclamation mark": "!",
    Tab: "\t",
};

test.beforeEach(async ({ writer }) => {
    await writer.create();
    await writer.write();
});

test.describe("on a small touch screen", () => {
    test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

    test("every key inserts at the caret, keeps the focus and gives a haptic", async ({ writer, page }) => {
        const buzzes = await page.evaluateHandle(() => {
            const felt = [];
            navigator.vibrate = (pattern) => felt.push(pattern);
            return felt;
        });
        await writer.type("ab");
        await writer.press("ArrowLeft");
        for (const name of Object.keys(KEYS)) {
            await writer.button(name).tap();
            await expect(writer.editor).toBeFocused();
        }
        await writer.hasFile(FILE, `a${Object.values(KEYS).join("")}b`);
        expect(await buzzes.jsonValue()).toHaveLength(10);
    });

    test("a key replaces the selection, and undo, redo and hide keyboard are in reach", async ({ writer }) => {
        for (const name of ["Undo", "Redo", "Hide keyboard"])
            await expect(writer.button(name)).toBeInViewport({ ratio: 1 });
        await writer.type("wait--");
        await writer.press("Shift+ArrowLeft", "Shift+ArrowLeft");
        for (const [name, text] of [
            ["Em dash", "wait—"],
            ["Undo", "wait--"],
            ["Redo", "wait—"],
        ]) {
            await writer.button(name).tap();
            await expect(writer.editor).toHaveText(text);
        }
        await writer.button("Hide keyboard").tap();
        await expect(writer.editor).not.toBeFocused();
        await expect(writer.button("Em dash")).toBeHidden();
    });

    test("the bar goes when typing starts, and a tap brings it back with the live count", async ({ writer }) => {
        await writer.type("One two three");
        await expect(writer.button("Back")).toBeHidden();
        await writer.editor.tap();
        await writer.seesFigures({ "sitting-words": "+3" });
    });
});

for (const modifier of ["Control", "Meta"]) {
    test(`every shortcut works with ${modifier}, and the focus survives each`, async ({ writer }) => {
        const press = (key) => writer.press(`${modifier}+${key}`);
        await writer.type("One");
        await press("z");
        await expect(writer.editor).toHaveText("");
        await press("Shift+Z");
        await expect(writer.editor).toHaveText("One");

        await press("n");
        await expect(writer.editor).toHaveText("");
        await press("z");
        await writer.type("Two and two");
        await press("[");
        await expect(writer.editor).toHaveText("One");
        await writer.type("!");
        await press("]");
        await expect(writer.editor).toHaveText("Two and two");
        await press("]");
        await writer.sees("This is the last chapter.");

        await writer.seesFigures({ "sitting-words": "+4" });
        await writer.press("Escape");
        await expect(writer.button("Back")).toBeHidden();
        await writer.press("Escape");
        await expect(writer.button("Back")).toBeVisible();
        await writer.hasFile(FILE, "One!");
        await writer.hasFile("02 - Chapter 2.txt", "Two and two");
    });
}

test("what is typed straight after a chapter shortcut goes into the chapter it opens", async ({ writer }) => {
    await writer.type("One.");
    await writer.press("Mod+n");
    await writer.type("Two.");
    await expect(writer.editor).toHaveText("Two.");
    await writer.press("Mod+[");
    await writer.type(" Again.");
    await writer.hasFile(FILE, "One. Again.");
    await writer.hasFile("02 - Chapter 2.txt", "Two.");
});

test("the menu has every shortcut's command, and lists the shortcuts", async ({ writer }) => {
    await writer.type("One");
    for (const [command, text] of [
        ["Undo", ""],
        ["Redo", "One"],
        ["New chapter", ""],
        ["Previous chapter", "One"],
        ["Next chapter", ""],
    ]) {
        await writer.fromBar("Menu", command);
        await expect(writer.editor).toHaveText(text);
        await expect(writer.editor).toBeFocused();
    }
    await writer.fromBar("Menu", "Show or hide bar");
    await expect(writer.button("Menu")).toBeHidden();
    await writer.fromBar("Menu", "Keyboard shortcuts");
    for (const keys of ["Shift-Ctrl-Z", "Ctrl-N", "Ctrl-]", "Ctrl-[", "Esc"]) await writer.sees(keys);
});

test("a wide window without touch counts as having a keyboard", async ({ writer, page }) => {
    await expect(writer.button("Em dash")).toBeVisible();
    await page.setViewportSize({ width: 1100, height: 700 });
    await expect(writer.button("Em dash")).toBeHidden();
});

test("two quick shortcuts move two chapters", async ({ writer }) => {
    await writer.fromBar("Back", "Add chapter", "Add chapter");
    await writer.write(/^Chapter 3, /);
    await writer.editor.evaluate((editor) => {
        for (const key of "[[") editor.dispatchEvent(new KeyboardEvent("keydown", { key, ctrlKey: true }));
    });
    await writer.sees("Chapter 1");
});
