import { expect, test } from "vitest";
import { createBackupService } from "../../backend/internal/handlers/backup/service";
import { roundSchema } from "../../backend/internal/handlers/backup/types";
import { tolerate } from "../../backend/internal/problem";
import { sha256 } from "../../backend/internal/storage/secrets";
import { seededRandom } from "../../dev/samples/prose";
import { checkedFiles } from "@/api/failures";
import { uploadFolder } from "@/api/upload";
import { memoryDrive } from "./support/memoryDrive";
import { byName, filesOf, type TestChapter } from "./support/novels";

const FOLDER = ["Inkpace", "novel"];
const TITLES = ["Scene", "scene", "Café", "CAFÉ"];
const sentencesIn = (files) => files.flatMap(({ name, text }) => (name.endsWith(".txt") && text.match(/<.*?>/g)) || []);

/** The real client and rounds on storage in memory, which is quick enough for thousands of backups. */
function connect(drive, isHeld = () => true) {
    const saved = new Map();
    const service = createBackupService({
        cloud: { open: () => drive },
        ledgers: { load: async (id) => saved.get(id), save: async (id, _folder, ledger) => saved.set(id, ledger) },
        leases: { take: async () => ({ isHeld, release() {}, reserve() {} }) },
    });
    return (id, files, roundMs) => {
        const call = (_method, _path, round) => service.runRound({ id }, roundSchema.parse(round), roundMs);
        return uploadFolder(
            call,
            async (text) => sha256(text),
            "novel",
            checkedFiles("novel", files),
            () => {}
        );
    };
}

test.each(Array.from({ length: 40 }, (_, seed) => seed))(
    "two phones, a computer and a bad line never lose a sentence that reached the cloud (seed %i)",
    async (seed) => {
        const random = seededRandom(seed);
        const index = (items) => Math.floor(random() * items.length);
        const pick = (items) => items[index(items)];
        let written = 0;
        const sentence = () => `<This is sentence number ${++written}.>`;
        let failureRate = 0;
        const { drive, textFiles, put } = memoryDrive(() => random() < failureRate);
        const backUp = connect(drive);

        const add = (novel, text) => novel.splice(index(novel), 0, { id: `${++written}`, title: pick(TITLES), text });
        const edits = [
            (novel) => add(novel, sentence()),
            (novel) => add(novel, pick(["", pick(novel).text])),
            (novel) => (pick(novel).text += sentence()),
            (novel) => (pick(novel).title = pick(TITLES)),
            (novel) => novel.push(...novel.splice(index(novel), 1)),
            (novel) => novel.splice(index(novel), 1),
        ];
        const phones: TestChapter[][] = [[], []];
        const reachedCloud = new Set();
        const remember = () => sentencesIn(textFiles(FOLDER)).forEach((found) => reachedCloud.add(found));

        for (let day = 0; day < 50; day++) {
            const phone = Number(random() < 0.1);
            const novel = phones[phone];
            for (let count = 0; count < 3; count++) (novel.length > 0 ? pick(edits) : edits[0])(novel);
            const opened = random() < 0.2 && pick(textFiles(FOLDER));
            if (opened) put([...FOLDER, opened.name], Buffer.from(opened.text + sentence()), true);
            remember();

            const files = filesOf(novel);
            failureRate = pick([0, 0.05]);
            await backUp(phone, files, pick([0, 60_000])).then(
                () => expect(byName(textFiles(FOLDER))).toEqual(byName(files)),
                tolerate("unreachable")
            );
            remember();
            const kept = sentencesIn([...textFiles(FOLDER), ...textFiles([...FOLDER, "Earlier versions"])]);
            expect([...reachedCloud].filter((found) => !kept.includes(found))).toEqual([]);
        }
        expect(reachedCloud.size).toBeGreaterThan(20);
    }
);

test("a round that has lost its lease replaces nothing", async () => {
    const { drive, textFiles } = memoryDrive(() => false);
    let held = true;
    const backUp = connect(drive, () => held);
    await backUp(0, [{ name: "01 - Fog.txt", text: "Fog." }], 0);
    held = false;
    await expect(backUp(0, [{ name: "01 - Fog.txt", text: "Mist." }], 0)).rejects.toMatchObject({ code: "busy" });
    expect(byName(textFiles(FOLDER))["01 - Fog.txt"]).toBe("Fog.");
});
