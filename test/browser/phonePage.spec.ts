import { readFileSync } from "node:fs";
import { countWords } from "@inkpace/shared/words";
import { test as base, expect } from "@playwright/test";
import { createEditorLink } from "@/editor/editorLink";
import { Draft } from "@/services/writing/draft";
import { seededProse, seededRandom } from "../../dev/samples/prose";
import { inProject } from "../support/site";

const ODD_TEXT = "</script><!-- `a` ${x} \\n \"q\" 'r' \u2028\u2029 👩‍👩‍👧 %20 &amp;";

/** The page that a phone's WebView shows, with no network, joined to the app's end by string messages alone. */
const test = base.extend({
    phone: async ({ page, context }, provide) => {
        const link = createEditorLink();
        const phone = { link, heard: [], loses: (_event) => false, open, restart, pageText };
        const trouble = [];
        page.on("request", (request) => trouble.push(request.url()));
        page.on("console", (message) => trouble.push(message.text()));
        page.on("pageerror", (error) => trouble.push(error.message));
        await context.setOffline(true);

        await page.exposeFunction("toApp", (message) => {
            const event = JSON.parse(message);
            phone.heard.push(event);
            if (!phone.loses(event)) link.port.receive(event);
        });
        link.setOptions({ fontSize: 18 });
        link.port.onSend((message) =>
            page.evaluate(
                (data) => document.dispatchEvent(new MessageEvent("message", { data })),
                JSON.stringify(message)
            )
        );

        async function restart() {
            await page.goto("about:blank");
            await page.evaluate(() => void (window.ReactNativeWebView = { postMessage: window.toApp }));
            await page.setContent(
                JSON.parse(readFileSync(inProject("frontend/editor/generated/page.json"), "utf8")).html
            );
            await expect(page.getByLabel("Chapter text")).toBeFocused();
        }

        async function open(text) {
            const file = { chapter: { caret: text.length, wordCount: countWords(text) }, savedText: () => text };
            const draft = new Draft(file, () => new Date());
            link.show(draft);
            await page.evaluate(() => "once that message has gone nowhere");
            await restart();
            return draft;
        }

        /** Asks the page for its text without letting the app's copy hear the answer. */
        async function pageText() {
            const answer = new Promise(
                (resolve) => (phone.loses = (event) => event.type === "wholeText" && !resolve(event.text))
            );
            link.send({ type: "resend" });
            return answer;
        }

        await provide(phone);
        expect(trouble).toEqual([]);
    },
});

test("odd text crosses the bridge unchanged, both ways, in the page's own font", async ({ phone, page }) => {
    const draft = await phone.open(ODD_TEXT);
    await page.keyboard.insertText(ODD_TEXT);
    await expect.poll(() => draft.text()).toBe(ODD_TEXT + ODD_TEXT);
    expect(await phone.pageText()).toBe(ODD_TEXT + ODD_TEXT);
    expect(await page.evaluate(async () => [...(await document.fonts.ready)].map(({ status }) => status))).toEqual([
        "loaded",
    ]);
});

test("over thousands of random edits, the app's copy and its running count stay exact", async ({ phone, page }) => {
    const random = seededRandom(7);
    const pick = (choices) => choices[Math.floor(random() * choices.length)];
    const texts = [
        "a",
        " ",
        "\n",
        "—",
        "* * *",
        "two words ",
        "Глава 2",
        "🌊",
        "𝒜",
        "\u00a0",
        "\t",
        "a\r\nb",
        ODD_TEXT,
    ];
    const keys = ["Backspace", "Delete", "Enter", "Tab", "ArrowLeft", "ArrowRight", "ArrowUp", "ArrowDown", "z", "y"];
    const anyKey = (key) => ({
        key,
        ctrlKey: key.length === 1 || random() < 0.3,
        shiftKey: key.startsWith("Arrow") && random() < 0.3,
    });
    const draft = await phone.open(seededProse(2000));

    for (let round = 0; round < 20; round++) {
        const actions = Array.from({ length: 250 }, () => (random() < 0.45 ? pick(texts) : anyKey(pick(keys))));
        await page.getByLabel("Chapter text").evaluate((editor, all) => {
            for (const action of all) {
                const clipboardData = new DataTransfer();
                clipboardData.setData("text/plain", action);
                editor.dispatchEvent(
                    action.key ? new KeyboardEvent("keydown", action) : new ClipboardEvent("paste", { clipboardData })
                );
            }
        }, actions);
        await page.keyboard.type("by hand ");
        const text = await phone.pageText();
        expect([draft.text(), draft.wordCount]).toEqual([text, countWords(text)]);
    }
    expect(phone.heard.filter(({ type }) => type === "edit").length).toBeGreaterThan(3000);
});

test("a keystroke in a long chapter sends only itself, and a lost one is made good", async ({ phone, page }) => {
    const long = seededProse(200_000);
    const draft = await phone.open(long);
    await page.keyboard.type(" a");
    await expect.poll(() => draft.wordCount).toBe(200_001);
    expect(JSON.stringify(phone.heard).length).toBeLessThan(1000);

    phone.loses = ({ type, number }) => type === "edit" && number === 4;
    await page.keyboard.type(" lost key");
    await expect.poll(() => draft.text().slice(long.length)).toBe(" a lost key");
    expect(draft.wordCount).toBe(200_003);
});

test("a page that was killed comes back with the text and the caret", async ({ phone, page }) => {
    const draft = await phone.open("Fog");
    await page.keyboard.type(" in.");
    for (let step = 0; step < 3; step++) await page.keyboard.press("ArrowLeft");
    await expect.poll(() => [draft.text(), draft.caret]).toEqual(["Fog in.", 4]);
    await phone.restart();
    await page.keyboard.type("came ");
    await expect.poll(() => draft.text()).toBe("Fog came in.");
});
