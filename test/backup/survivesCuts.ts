import { expect, test } from "vitest";
import { BackupError } from "@/services/backup/BackupService";
import type { CloudStack } from "../support/cloudStack";
import { byName, chapter, extended, filesOf, newFolderName } from "./support/novels";
import { passThrough, type Rule } from "./support/relay";
import { newScene } from "./support/scene";

const [a, b, c, d] = [chapter(1, "Scene"), chapter(2, "Scene"), chapter(3, "Fog"), chapter(4, "Cut")];
const shortened = { ...c, title: "fog", text: "Only fog." };
const long = chapter(5, "Long", 100_000);

const BACKUPS = {
    "a first backup": { before: [], after: [a, b], kept: [] },
    "a swap, an edit, a cut and a delete": { before: [a, b, c, d], after: [b, extended(a), shortened], kept: [c, d] },
    "a chapter sent in parts": { before: [{ ...long, text: long.text.slice(0, 500) }], after: [long], kept: [] },
};

const MOMENTS: Record<string, (...args: Parameters<Rule>) => unknown> = {
    before: () => {},
    during: ({ body }, forward) => forward({ body: body.subarray(0, body.length / 2) }).catch(() => {}),
    after: (_request, forward) => forward(),
};

const cases = Object.keys(BACKUPS).flatMap((backup) =>
    ["toServer", "toStorage"].flatMap((link) => Object.keys(MOMENTS).map((moment) => [link, moment, backup]))
);

/** Repeats a backup, cutting the connection at its first request, then at its second, and so on to its last. */
export function survivesCuts(stack: CloudStack) {
    test.each(cases)("cutting %s %s each request of %s loses nothing", async (link, moment, backup) => {
        const { before, after, kept } = BACKUPS[backup];
        const scene = await newScene(stack);
        const [oldFiles, newFiles] = [filesOf(before), filesOf(after)];
        const wholeTexts = [...oldFiles, ...newFiles].map(({ text }) => text);

        let cutAt = 0;
        for (let wasCut = true; wasCut;) {
            const folder = newFolderName();
            if (before.length > 0) await scene.phone.upload(folder, oldFiles);

            let requestsLeft = ++cutAt;
            scene[link].rule = async (request, forward) => {
                if (--requestsLeft !== 0) return forward();
                await MOMENTS[moment](request, forward);
                return "cut";
            };
            const outcome = await scene.phone.upload(folder, newFiles).catch((error) => error);
            scene[link].rule = passThrough;
            wasCut = requestsLeft <= 0;
            expect(outcome).toEqual(wasCut ? expect.any(BackupError) : undefined);

            const visible = Object.entries(scene.cloud(folder)).filter(([name]) => name.endsWith(".txt"));
            const texts = visible.map(([, text]) => text);
            expect(wholeTexts).toEqual(expect.arrayContaining(texts));
            for (const old of before) {
                const next = after.find(({ id }) => id === old.id);
                if (next) expect(texts.filter((text) => [old.text, next.text].includes(text))).toHaveLength(1);
            }
            for (const { text } of kept) expect([...texts, ...scene.earlier(folder)]).toContain(text);
            if (texts.includes(newFiles.at(-1)!.text)) expect(Object.fromEntries(visible)).toEqual(byName(newFiles));

            await scene.phone.upload(folder, newFiles);
            expect(scene.cloud(folder)).toEqual(byName(newFiles));
            expect(new Set(scene.earlier(folder))).toEqual(new Set(kept.map(({ text }) => text)));
        }
        expect(cutAt).toBeGreaterThan(2);
    });
}
