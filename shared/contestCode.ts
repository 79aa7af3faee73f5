import { dayNumber, dayNumbered } from "./days";
import type { Friend } from "./model";
import { cleanTitle } from "./names";
import { characterCount, checksum } from "./plainText";
import { durationOf } from "./progress";
import { isSpan, isTarget } from "./projectForm";
import { Refusal } from "./Refusal";

export type ContestGoal = Pick<Friend, "targetWords" | "startDate" | "deadline">;
export type ContestLink = { kind: "invite"; goal: ContestGoal } | { kind: "progress"; friend: Friend };

export const MAX_NAME_LENGTH = 40;
const MAX_CODE_LENGTH = 4_000;
const MAX_MESSAGE_LENGTH = 20_000;
const MAX_TOTAL = 100_000_000;
const INVITE = "i1";
const PROGRESS = "p1";

const DAMAGED = "This link is damaged or cut short. Ask your friend to send it again.";
const TOO_LONG = "This is too long to be an Inkpace link. Paste just your friend’s message.";

// Base 36 with dots between keeps a year of totals short, in characters that no messenger treats as markup.
const pack = (value: number) => value.toString(36);
const unpack = (field = "") => (/^-?[0-9a-z]{1,9}$/.test(field) ? parseInt(field, 36) : NaN);
const sealed = (fields: string[]) => [...fields, pack(checksum(fields.join(".")))].join(".");
const goalFields = (goal: ContestGoal) =>
    [goal.targetWords, dayNumber(goal.startDate), dayNumber(goal.deadline)].map(pack);

export const inviteCode = (goal: ContestGoal): string => sealed([INVITE, ...goalFields(goal)]);

export function progressCode(friend: Friend): string {
    const name = Array.from(friend.name, (character) => pack(character.codePointAt(0) ?? 0)).join("-");
    const steps = friend.totals.map((total, index) => pack(total - (friend.totals[index - 1] ?? 0)));
    return sealed([PROGRESS, ...goalFields(friend), friend.id, name, pack(Date.parse(friend.sentAt)), ...steps]);
}

const isGoal = (goal: ContestGoal) => isTarget(goal.targetWords) && isSpan(goal.startDate, goal.deadline);

export const isFriend = (friend: Friend): boolean =>
    isGoal(friend) &&
    /^[0-9a-z]{1,16}$/.test(friend.id) &&
    friend.name !== "" &&
    characterCount(friend.name) <= MAX_NAME_LENGTH &&
    friend.totals.length > 0 &&
    friend.totals.length <= durationOf(friend) &&
    friend.totals.every((total) => total >= 0 && total <= MAX_TOTAL);

function readFields([kind, target, start, end, id = "", name = "", sent, ...steps]: string[]): ContestLink | null {
    const goal = {
        targetWords: unpack(target),
        startDate: dayNumbered(unpack(start)),
        deadline: dayNumbered(unpack(end)),
    };
    if (kind === INVITE) return isGoal(goal) ? { kind: "invite", goal } : null;

    let total = 0;
    const friend = {
        ...goal,
        id,
        name: cleanTitle(String.fromCodePoint(...name.split("-").map((field) => unpack(field)))),
        sentAt: new Date(unpack(sent)).toISOString(),
        totals: steps.map((step) => (total += unpack(step))),
    };
    return isFriend(friend) ? { kind: "progress", friend } : null;
}

export function readContestCode(code: string): ContestLink {
    if (code.length > MAX_CODE_LENGTH) throw new Refusal(TOO_LONG);
    const fields = code.split(".").slice(0, -1);
    if (sealed(fields) !== code) throw new Refusal(DAMAGED);
    if (fields[0] !== INVITE && fields[0] !== PROGRESS) {
        throw new Refusal("This link comes from a newer Inkpace. Update the app and open it again.");
    }
    try {
        const link = readFields(fields);
        if (link) return link;
    } catch {
        // A number that is no date or character is damage like any other.
    }
    throw new Refusal(DAMAGED);
}

/** Picks the code out of a whole pasted message, or out of its link alone. */
export function findContestCode(message: string): string {
    if (message.length > MAX_MESSAGE_LENGTH) throw new Refusal(TOO_LONG);
    const code = /contest\/?\?code=([0-9a-z.-]*[0-9a-z])/i.exec(message)?.[1];
    if (!code) throw new Refusal("There is no Inkpace link in that. Paste your friend’s whole message.");
    return code.toLowerCase();
}
