import { test as base, expect } from "@playwright/test";
import { startCloudStack } from "../support/cloudStack";
import { serveSite } from "../support/site";
import { writerAt } from "../support/writer";

/** A Monday morning in New York. */
export const FIRST_MORNING = new Date("2027-11-01T09:00:00-04:00");

export const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    site: async ({}, provide) => {
        const site = await serveSite();
        await provide(site);
        site.stop();
    },

    /** Opens the app in a page. Anything it logs as an error or a warning fails the test. */
    arrive: async ({ site }, provide) => {
        const complaints = [];
        await provide(async (page) => {
            page.on("pageerror", (error) => complaints.push(error.message));
            page.on(
                "console",
                (message) => ["error", "warning"].includes(message.type()) && complaints.push(message.text())
            );
            await page.clock.setSystemTime(FIRST_MORNING);
            await page.goto(site.url);
            return { ...writerAt(page), complaints };
        });
        // The browser itself logs every refused request.
        expect(complaints.filter((text) => !/^Failed to load resource.*status of (?!404)/.test(text))).toEqual([]);
    },

    writer: async ({ page, arrive }, provide) => provide(await arrive(page)),

    /** Someone else, in a browser of their own. */
    other: async ({ browser, arrive }, provide) => {
        const context = await browser.newContext();
        await provide(await arrive(await context.newPage()));
        await context.close();
    },

    cloud: async ({ site }, provide) => {
        const stack = await startCloudStack();
        site.apiUrl = stack.apiUrl;
        await provide({ ...stack, connect: (writer, changes) => writer.connect({ ...stack.login, ...changes }) });
        await stack.stop();
    },
});

export { expect };
