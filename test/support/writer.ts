import { expect } from "@playwright/test";
import { browserDialogs } from "./browserDialogs";
import { originFiles } from "./originFiles";

/** What a writer does with the app, by the names they see. */
export function writerAt(page) {
    const disk = originFiles(page);
    const button = (name) => page.getByRole("button", { name, exact: true });
    const field = (name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
    const shown = (id) => page.getByTestId(id).filter({ visible: true });
    const text = (words) => page.getByText(words).filter({ visible: true });
    const editor = page.getByLabel("Chapter text");
    const folder = async () => `Documents/${(await disk.list("Documents"))[0]}`;

    async function tap(...names) {
        for (const name of names) await button(name).click();
    }

    async function fill(values) {
        for (const [name, value] of Object.entries(values)) await field(name).fill(value);
    }

    async function paste(words) {
        await page.evaluate((copied) => navigator.clipboard.writeText(copied), words);
        await page.keyboard.press("ControlOrMeta+v");
    }

    async function write(way = "Write") {
        await tap(way);
        await expect(editor).toBeFocused();
    }

    /** Reaches the bar without moving the caret. */
    async function fromBar(...names) {
        await editor.blur();
        await tap(...names);
    }

    async function pick(files) {
        const [chooser] = await Promise.all([
            page.waitForEvent("filechooser"),
            button(/^(Import text|Choose files)$/).click(),
        ]);
        await chooser.setFiles(
            Object.entries(files).map(([name, content]) => ({
                name,
                mimeType: "text/plain",
                buffer: Buffer.from(content),
            }))
        );
    }

    return {
        ...browserDialogs(page),
        page,
        disk,
        button,
        field,
        shown,
        text,
        editor,
        folder,
        tap,
        fill,
        paste,
        write,
        fromBar,
        pick,
        type: (words) => page.keyboard.type(words),

        toggle: (name) => page.getByRole("switch", { name }).click(),
        sees: (words) => expect(text(words).first()).toBeVisible(),
        hasFile: (name, content) => expect.poll(async () => disk.read(`${await folder()}/${name}`)).toEqual(content),
        hasFiles: (...names) => expect.poll(async () => disk.list(await folder())).toEqual([...names, "project.txt"]),
        clipboard: () => page.evaluate(() => navigator.clipboard.readText()),

        kept: (name) => page.evaluate((key) => JSON.parse(localStorage[key]).state, `inkpace.${name}`),

        async press(...keys) {
            for (const key of keys) await page.keyboard.press(key.replace("Mod", "ControlOrMeta"));
        },

        async writeAndLeave(words) {
            const before = await shown("total-words").innerText();
            await write();
            await page.keyboard.insertText(words);
            await fromBar("Back");
            await expect(shown("total-words")).not.toHaveText(before);
        },

        async connect({ address, username, password }) {
            if (!(await field("Address").isVisible())) await tap("Connect");
            await fill({ Address: address, "User name": username, "App password": password });
            await tap("Connect");
        },

        async pasteMessage(message) {
            await tap("Paste a friend’s message");
            await fill({ "Their message": message });
            await tap("Open");
        },

        async seesFigures(figures) {
            for (const [id, value] of Object.entries(figures)) await expect(shown(id)).toHaveText(value);
        },

        async create(values = {}) {
            await tap("New project");
            await fill({ "Working title": "Harbor Lights", ...values });
            await tap("Save");
            await expect(button("Write")).toBeVisible();
        },

        async importFiles(files) {
            await pick(files);
            await tap("Import");
            await expect(button("Write")).toBeVisible();
        },

        /** Moves the clock to a local time while the app is out of sight, then comes back to it. */
        async returnAt(localTime) {
            await page.clock.setSystemTime(await page.evaluate((time) => new Date(time).getTime(), localTime));
            await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
        },
    };
}
