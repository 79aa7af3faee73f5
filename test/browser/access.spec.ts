import { AxeBuilder } from "@axe-core/playwright";
import { tour } from "../support/tour";
import { expect, test } from "./fixtures";

for (const colorScheme of ["light", "dark"]) {
    test.describe(() => {
        test.use({ colorScheme, contextOptions: { reducedMotion: "reduce" } });
        test(`axe finds nothing on any screen in the ${colorScheme} theme`, async ({ writer, cloud, page }) => {
            test.slow();
            const found = [];
            await tour(writer, cloud, async (screen) => {
                const { violations } = await new AxeBuilder({ page }).analyze();
                found.push(...violations.map(({ id, nodes }) => `${screen}: ${id} in ${nodes[0].html}`));
            });
            expect(found).toEqual([]);
        });
    });
}

test("a novel is made, written, arranged and deleted from the keyboard alone", async ({ writer, page }) => {
    async function reach(target, key = "Tab") {
        await expect(target).toBeVisible();
        for (let presses = 0; !(await target.evaluate((element) => element === document.activeElement)); presses++) {
            expect(presses).toBeLessThan(60);
            await writer.press(key);
        }
    }
    async function choose(...names) {
        for (const name of names) {
            await reach(writer.button(name));
            await writer.press("Enter");
        }
    }

    await choose("App settings");
    await reach(page.getByRole("switch", { name: "Focus mode" }));
    await writer.press("Space");
    await expect(page.getByRole("switch", { name: "Focus mode" })).toBeChecked();
    await choose("Back", "Create");
    await reach(writer.field("Working title"));
    await writer.type("Harbor Lights");
    await choose("Save", "Write");
    await expect(writer.editor).toBeFocused();
    await writer.type("Fog.");
    await writer.press("Shift+Tab");
    await reach(writer.button("Menu"), "Shift+Tab");
    await writer.press("Enter");
    await writer.sees("Stuck?");
    await writer.press("Escape");
    await expect(writer.editor).toBeFocused();
    await writer.press("Shift+Tab");
    await reach(writer.button("Back"), "Shift+Tab");
    await writer.press("Enter");

    await choose("Add chapter", "More options for Chapter 2", "Move up");
    await writer.hasFiles("01 - Chapter 2.txt", "02 - Chapter 1.txt");
    await writer.hasFile("02 - Chapter 1.txt", "Fog.");
    await choose("Settings", "Delete project", "Delete");
    await writer.sees("Start your novel");
});
