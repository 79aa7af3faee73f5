import { expect, test } from "vitest";
import { seededProse, seededRandom } from "../../dev/samples/prose";
import { fullAfter, memoryPhone } from "../support/memoryPhone";

const TITLES = ["Scene", "scene", "Café", "Cafe\u0301", "Chapter 3 [draft] #2 100%", "章".repeat(120), "The end."];
const HOUR = 3_600_000;

const wordsIn = (text) => text.split(/\s+/).filter((run) => /[\p{L}\d]/u.test(run)).length;

/** Each action changes the app and a plain model of it: a list of `[title, text]`, and net words by date. */
function actionsOn(phone, model, random) {
    const below = (limit) => Math.floor(random() * limit);
    const anyTitle = () => TITLES[below(TITLES.length)];
    const anyProse = () => seededProse(1 + below(200), below(1e6));
    function count(words) {
        const date = phone.now.toLocaleDateString("sv");
        model.net[date] = (model.net[date] ?? 0) + words;
    }
    async function edit(app, index, text) {
        await app.rewrite(app.chapter(index + 1), text);
        count(wordsIn(text) - wordsIn(model.chapters[index][1]));
        model.chapters[index][1] = text;
    }

    return {
        write: (app, index, [, text]) => edit(app, index, `${text}\n${anyProse()}`),
        cut: (app, index, [, text]) => edit(app, index, text.slice(0, below(text.length))),
        async add(app) {
            model.chapters.push([(await app.library.addChapter(app.novel().project.id)).title, ""]);
        },
        async import(app) {
            const [title, text] = [anyTitle(), anyProse()];
            await app.library.importChapters(app.novel().project.id, [{ title, text }]);
            model.chapters.push([title, text]);
        },
        async importOnAFillingDisk(app) {
            phone.step = fullAfter(below(12));
            await this.import(app).catch((error) => expect(error.message).toContain("ENOSPC"));
            phone.step = () => {};
        },
        rename: (app, index, chapter) => app.library.renameChapter(app.chapter(index + 1), (chapter[0] = anyTitle())),
        async move(app, index) {
            const to = below(model.chapters.length);
            await app.library.moveChapter(app.chapter(index + 1), to + 1);
            model.chapters.splice(to, 0, ...model.chapters.splice(index, 1));
        },
        async split(app, index, [, text]) {
            const at = text.indexOf(" the ", below(text.length)) + 1;
            if (at < 2) return;
            const { title } = await app.library.splitChapter(app.chapter(index + 1), at);
            model.chapters[index][1] = text.slice(0, at);
            model.chapters.splice(index + 1, 0, [title, text.slice(at)]);
        },
        async delete(app, index, [, text]) {
            if (model.chapters.length === 1) return;
            await app.library.deleteChapter(app.chapter(index + 1));
            count(-wordsIn(text));
            model.chapters.splice(index, 1);
        },
        editOutside: (app, index, chapter) =>
            phone.files.write(`Documents/${app.chapter(index + 1).filePath}`, (chapter[1] = anyProse())),
        moveClock: () => void (phone.now = new Date(phone.now.getTime() + (below(70) - 25) * HOUR)),
    };
}

test.each(Array.from({ length: 25 }, (_, seed) => seed))(
    "random writing matches a simple model (seed %i)",
    async (seed) => {
        const random = seededRandom(seed);
        const phone = memoryPhone();
        const model = { chapters: [["Fog", ""]], net: {} };
        const actions = actionsOn(phone, model, random);
        const names = [...Object.keys(actions), "write", "write", "delete"];
        let app = await phone.launch();
        await app.create({}, { Fog: "" });

        for (let turn = 0; turn < 120; turn++) {
            const [name, index] = [
                names[Math.floor(random() * names.length)],
                Math.floor(random() * model.chapters.length),
            ];
            await actions[name](app, index, model.chapters[index]);
            if (random() < 0.15) {
                phone.kill();
                if (random() < 0.3) phone.stored.databases.clear();
                app = await phone.launch();
            }

            expect(await app.texts(), `${name} at turn ${turn}`).toEqual(model.chapters);
            const { chapters, tallies } = app.novel();
            const documents = await phone.documents();
            expect(Object.keys(documents)).toHaveLength(chapters.length + 1);
            expect(
                chapters.map(({ filePath, wordCount }) => [
                    parseInt(filePath.split("/")[1]),
                    documents[filePath],
                    wordCount,
                ])
            ).toEqual(model.chapters.map(([, text], place) => [place + 1, text, wordsIn(text)]));
            const nonZero = (days) => Object.fromEntries(days.filter(([, words]) => words !== 0));
            expect(nonZero(tallies.map((one) => [one.date, one.wordsAtEndOfDay - one.wordsAtStartOfDay]))).toEqual(
                nonZero(Object.entries(model.net))
            );
            expect(tallies.at(-1)?.wordsAtEndOfDay ?? 0).toBe(
                wordsIn(model.chapters.map(([, text]) => text).join(" "))
            );
        }
    }
);
