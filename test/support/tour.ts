import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { progressCode } from "@inkpace/shared/contestCode";
import { seededProse } from "../../dev/samples/prose";
import { sampleFolder, SAMPLES } from "../../dev/samples/sampleNovels";
import { FRIEND } from "./novels";

/** Puts novels in Documents as a computer would; the app takes them in at its next launch. */
export async function placeSamples(writer, samples, today) {
    for (const sample of samples) {
        const { folderName, files } = sampleFolder(sample, randomUUID(), today);
        await Promise.all(files.map(({ name, text }) => writer.disk.write(`Documents/${folderName}/${name}`, text)));
    }
    await writer.page.reload();
    await writer.button("Dismiss").click({ timeout: 120_000 });
}

/** Visits every screen and sheet, calling `look` with a name at each. */
export async function tour(writer, cloud, look, title = "Harbor Lights") {
    const { page, tap } = writer;
    async function visit(name, ...path) {
        await tap(...path.slice(0, -1));
        await look(name);
        await tap(path.at(-1));
    }

    await writer.returnAt("2027-11-12T09:00");
    await writer.sees("Start your novel");
    await look("welcome");
    await tap("Create");
    await look("new-novel");
    await writer.fill({ "Target words": "12", Deadline: "2027-11-01" });
    await visit("form-errors", "Save", "Back");
    await visit("discard", "Discard");
    await visit("app-settings", "App settings", "Back");

    await placeSamples(
        writer,
        SAMPLES.map((sample) => (sample.title === "Harbor Lights" ? { ...sample, title } : sample)),
        "2027-11-12"
    );
    await look("novels");
    await tap(/^The Salt Orchard/);
    await look("behind");
    await visit("way-back", "Find a plan that fits", "Close");
    await visit("target", "Back", /^Winter Post/, /^The finish, reached/, "Close");
    await tap("Back", /^Harbor/);
    await look("dashboard");
    await writer.button("Add chapter").scrollIntoViewIfNeeded();
    await look("chart");
    await tap(/^The first quarter, reached/);
    await look("milestone");
    await visit("no-share-sheet", "Share", "Close");
    await tap("More options for Low water");
    await look("chapter-menu");
    await visit("delete-chapter", "Delete", "Cancel");
    await visit("move-chapter", "More options for Low water", "Move to…", "Cancel");
    await visit("sprint", "Sprint", "Cancel");
    await visit("note", "Leave a note", "Cancel");
    await visit("invite", "Invite a friend", "Close");
    await visit("share-progress", "Share progress", "Close");
    await writer.pasteMessage(`inkpace://contest?code=${progressCode(FRIEND)}`);
    await writer.sees("Standings");
    await look("standings");
    await page.reload();
    await page.getByRole("radio", { name: "Total" }).click();
    await writer.button("Add chapter").scrollIntoViewIfNeeded();
    await look("total-chart");
    await visit("rename", "Settings", "Rename", "Cancel");
    await visit("project-settings", "Back");

    await writer.pick({
        "draft.txt": [1, 2, 3].map((number) => `Chapter ${number}\n\n${seededProse(number * 700)}.`).join("\n\n"),
    });
    await writer.sees("Keep as one chapter");
    await visit("import", "Back");
    await tap("Backup");
    await look("not-connected");
    await tap("Connect");
    await look("connect");
    await cloud.connect(writer);
    await tap("Back up now");
    await writer.sees("Backed up today");
    await look("backup");
    await tap("Restore a novel");
    await writer.sees("Winter Post");
    await visit("restore", "Back");

    await tap("Back");
    await writer.write();
    await page.keyboard.press("ControlOrMeta+End");
    await writer.type(" and the glass had not dropped");
    await writer.hasFile("03 - Low water.txt", expect.stringMatching(/not dropped$/));
    await look("typing");
    await writer.editor.dispatchEvent("click");
    await look("editor");
    await tap("Menu");
    await look("editor-menu");
    await visit("prompt", "Stuck?", "Close");
    await visit("shortcuts", "Menu", "Keyboard shortcuts", "Close");
    await tap("Menu", "Find and replace");
    await writer.fill({ Find: "the boats" });
    await writer.sees(/^1 of/);
    await visit("find", "Done");
    await tap("Menu", "Search the novel");
    await writer.fill({ "Search for": "brass key" });
    await writer.sees(/\d+ matches/);
    await visit("search", "Back");
    await writer.fromBar("Menu", "Earlier versions");
    await writer.sees(/^Today at/);
    await look("versions");
    await tap(/^Today at/);
    await writer.sees("Copy all");
    await look("version");

    await page.goto(new URL("/contest?code=p1.broken", page.url()).href);
    await writer.sees("damaged");
    await look("damaged-link");
}
