const SUBJECTS = [
    "The keeper",
    "Her mother",
    "The ferryman",
    "A stranger",
    "The youngest sister",
    "Nobody",
    "The pilot",
    "She",
];
const VERBS = [
    "counted",
    "remembered",
    "mended",
    "watched",
    "carried",
    "forgot",
    "measured",
    "followed",
    "hid",
    "found",
];
const THINGS = [
    "the boats",
    "a letter",
    "the nets",
    "the last lantern",
    "an old ledger",
    "the tide",
    "a brass key",
    "the weather",
];
const PLACES = [
    "from the lighthouse stair",
    "before the bell rang",
    "along the north wall",
    "without looking up",
    "at low water",
    "as the fog came in",
    "behind the café",
    "until the glass dropped",
];
const JOINS = [", and ", ", but ", "; ", "—though ", " while "];
const SPEECH = ["“Not tonight.”", "“You’ll see it by morning.”", "“Who else knows?”", "“Count them again…”", "“Wait!”"];

/** The same numbers from 0 up to 1 for the same seed. */
export function seededRandom(seed: number): () => number {
    let state = Math.imul(seed + 1, 2654435761);
    return () => {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    };
}

/** Paragraphs of invented prose with exactly this many words. */
export function seededProse(words: number, seed = 1): string {
    const random = seededRandom(seed);
    const pick = (choices: string[]) => choices[Math.floor(random() * choices.length)] ?? "";
    const clause = () => [SUBJECTS, VERBS, THINGS, PLACES].map(pick).join(" ");
    const sentence = () => {
        if (random() < 0.12) return pick(SPEECH);
        return `${clause()}${random() < 0.4 ? pick(JOINS) + clause().toLowerCase() : ""}.`;
    };

    const paragraphs: string[] = [];
    for (let left = words; left > 0;) {
        const sentences = Array.from({ length: 1 + Math.floor(random() * 9) }, sentence);
        const kept = sentences.join(" ").split(" ").slice(0, left);
        paragraphs.push(kept.join(" "));
        left -= kept.length;
    }
    return paragraphs.join("\n\t");
}
