import { seededProse } from "../../dev/samples/prose";
import { expect, test } from "./fixtures";

const FILE = "01 - Chapter 1.txt";

const caretBox = (page) => page.evaluate(() => getSelection().getRangeAt(0).getBoundingClientRect().toJSON());

test.beforeEach(({ writer }) => writer.create());

for (const { language, steps, result } of [
    { language: "Japanese", steps: ["う", "うみ", "海"], result: "海" },
    { language: "Korean", steps: ["ㅎ", "하", "한"], result: "한" },
]) {
    test(`composing ${language} across an autosave gives the text once`, async ({ writer, page, context }) => {
        const input = await context.newCDPSession(page);
        await writer.write();
        await writer.type("A ");
        for (const text of steps) {
            await input.send("Input.imeSetComposition", {
                text,
                selectionStart: text.length,
                selectionEnd: text.length,
            });
            await writer.hasFile(FILE, `A ${text}`);
        }
        await input.send("Input.insertText", { text: result });
        await writer.type(".");
        await writer.hasFile(FILE, `A ${result}.`);
    });
}

test("rich text is pasted as plain text, and the system's writing aids are on", async ({ writer, page }) => {
    await writer.write();
    await page.evaluate(() =>
        navigator.clipboard.write([
            new ClipboardItem({ "text/html": "<h1>Fog</h1><p><b>came</b> in</p>", "text/plain": "Fog\r\ncame in" }),
        ])
    );
    await writer.press("Mod+v");
    await writer.hasFile(FILE, "Fog\ncame in");
    for (const [name, value] of Object.entries({
        spellcheck: "true",
        autocorrect: "on",
        autocapitalize: "sentences",
    })) {
        await expect(writer.editor).toHaveAttribute(name, value);
    }
});

test("the caret stays clear of the bar and the key row, also when a keyboard takes room", async ({ writer, page }) => {
    await writer.importFiles({ "Fog.txt": seededProse(900) });
    await writer.write();
    await writer.press("Mod+End");
    await writer.type(" end");
    await page.setViewportSize({ width: 390, height: 420 });
    const keyRow = page.getByRole("toolbar");
    await expect.poll(async () => (await keyRow.boundingBox()).y - (await caretBox(page)).bottom).toBeGreaterThan(0);
    await writer.press(...Array(30).fill("ArrowUp"));
    await expect.poll(async () => (await caretBox(page)).top).toBeGreaterThan(48);

    await page.mouse.click(200, 20);
    await expect(writer.button("Menu")).toBeVisible();
    await expect.poll(async () => (await caretBox(page)).top).toBeGreaterThan(48);
});

test("settings apply at once and outlast a restart", async ({ writer, page }) => {
    const caretIsInTheMiddle = () =>
        expect.poll(async () => Math.abs((await caretBox(page)).top - 844 / 2)).toBeLessThan(40);
    await writer.importFiles({ "Fog.txt": seededProse(600) });
    await writer.write();
    await writer.fromBar("Menu", "App settings", "Increase font size", "Increase font size");
    await expect(writer.shown("font-sample")).toHaveCSS("font-size", "20px");
    await page.getByRole("radio", { name: "Dark" }).click();
    for (const name of ["Typewriter scrolling", "Focus mode", "Accessory row"]) await writer.toggle(name);
    await writer.tap("Back");

    for (const restarts of [false, true]) {
        if (restarts) await page.reload();
        await expect(writer.editor).toBeFocused();
        await writer.press("Mod+End");
        await expect(writer.editor).toHaveCSS("font-size", "20px");
        await expect(writer.button("Em dash")).toBeHidden();
        await expect(page.locator(".cm-line").last()).toHaveCSS("color", "rgb(222, 218, 232)");
        await expect(page.locator(".cm-line").nth(-2)).toHaveCSS("color", "rgb(128, 124, 144)");
        await caretIsInTheMiddle();
    }
    await writer.paste(`\n${seededProse(300)}`);
    await writer.sees(seededProse(300).slice(-40));
    await caretIsInTheMiddle();
});

test.describe(() => {
    test.use({ colorScheme: "dark" });
    test("the theme is first taken from the system", async ({ writer }) => {
        await writer.write();
        await writer.tap("Switch to light theme");
        await expect(writer.editor).toHaveCSS("color", "rgb(36, 33, 46)");
        await expect(writer.editor).toBeFocused();
    });
});

test("find shows each match, and replace takes its text literally", async ({ writer, page }) => {
    const withName = (name) => [1, 2, 3].map((seed) => `${seededProse(700, seed)} ${name}.`).join("\n");
    await writer.importFiles({ "Fog.txt": withName("O’Hara") });
    await writer.write();
    await writer.press("Mod+f");
    await writer.fill({ Find: "o'hara", "Replace with": "$& \\n" });
    for (const count of ["1 of 3", "2 of 3", "3 of 3"]) {
        await writer.seesFigures({ "find-count": count });
        await expect(page.locator(".cm-searchMatch-selected")).toBeInViewport();
        await writer.tap("Next match");
    }
    await writer.tap("Replace");
    await writer.seesFigures({ "find-count": "1 of 2" });
    await writer.tap("Replace all", "Done");
    await writer.hasFile("01 - Fog.txt", withName("$& \\n"));
    await expect(writer.editor).toBeFocused();
});

test("a search of the novel jumps to the match", async ({ writer, page }) => {
    await writer.importFiles({ "A.txt": "A heron stood.", "B.txt": `${seededProse(3000)} The Heron left.` });
    await writer.write(/^A, /);
    await writer.fromBar("Menu", "Search the novel");
    await writer.fill({ "Search for": "heron" });
    await writer.sees("2 matches");
    await writer.shown("search-match").last().click();
    await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe("Heron");
    await expect(writer.text("The Heron left.")).toBeInViewport();
    await writer.fromBar("Back");
    await expect(writer.button("Write")).toBeVisible();
});

test("a chapter over 200,000 words suggests a split, which changes no figure", async ({ writer }) => {
    const long = seededProse(200_000);
    await writer.importFiles({ "Fog.txt": `${long}\nThe end.` });
    await writer.write();
    await writer.sees("This chapter is over 200,000 words");
    await writer.press("Mod+End", "Home");
    await writer.tap("Split chapter here");
    await expect(writer.editor).toHaveText("The end.");
    await writer.hasFile("01 - Fog.txt", `${long}\n`);
    await writer.hasFile("02 - Fog (continued).txt", "The end.");
    await writer.fromBar("Back");
    await writer.seesFigures({ "total-words": "200,002", "words-today": "0" });
});

test("each paragraph runs the way its first letter does", async ({ writer, page }) => {
    await writer.write();
    await writer.paste("Fog שלום.\n“كان البحر هادئا!”\n");
    await page.keyboard.insertText("שלום.");
    const directions = () =>
        page.locator(".cm-line").evaluateAll((lines) => lines.map((line) => getComputedStyle(line).direction));
    await expect.poll(directions).toEqual(["ltr", "rtl", "rtl"]);
});
