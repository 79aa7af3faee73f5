import { inviteCode, progressCode } from "@inkpace/shared/contestCode";
import { seededProse } from "../../dev/samples/prose";
import { FRIEND } from "../support/novels";
import { expect, test } from "./fixtures";

const linkIn = (message) => message.split("\n").at(-1);

async function shareProgress(writer, name) {
    const lastShared = await writer.willShare();
    await writer.tap("Share progress");
    await writer.fill({ "Your name": name });
    await writer.tap("Share", "Close");
    return lastShared();
}

test("two browsers run a contest by passing only the shared messages", async ({ writer, other }) => {
    await writer.create({ "Target words": "20000", Deadline: "2027-11-14" });
    const lastShared = await writer.willShare();
    await writer.tap("Invite a friend", "Share", "Close");
    const invitation = await lastShared();
    expect(invitation).toContain("20,000 words, from Nov 1, 2027 to Nov 14, 2027");

    await other.page.goto(linkIn(invitation));
    await other.fill({ "Working title": "Winter Post" });
    await other.tap("Save");
    await other.seesFigures({ "days-left": "14", "required-pace": "1,429" });

    await writer.writeAndLeave(seededProse(300));
    await other.writeAndLeave(seededProse(500));
    const older = await shareProgress(writer, "Lark");
    expect(older).toMatch(/^Lark is at 300 of 20,000 words\. [^\n]*\n\S{1,120}$/);
    await other.pasteMessage(older);
    await writer.page.goto(linkIn(await shareProgress(other, "Owl 🦉")));
    await expect(writer.shown("standing")).toContainText([/1\. Owl 🦉500 of 20,000/, /2\. You300/]);
    await expect(other.shown("standing")).toContainText([/1\. You500/, /2\. Lark300/]);

    await writer.returnAt("2027-11-02T09:00");
    await other.returnAt("2027-11-02T12:30");
    await writer.writeAndLeave(` ${seededProse(400)}`);
    const newer = await shareProgress(writer, "Lark");
    await other.pasteMessage(newer);
    for (const [message, answer] of [
        [older, "already have newer progress"],
        [newer.slice(0, -3), "damaged or cut short"],
        [newer + "0".repeat(5000), "too long"],
    ]) {
        await other.pasteMessage(message);
        await other.sees(answer);
        await other.tap("Cancel");
    }
    await expect(other.shown("standing")).toContainText([/1\. Lark700 of 20,000 words · 3 hours ago/, /2\. You500/]);
    await other.page.getByRole("radio", { name: "Total" }).click();
    await expect(other.page.getByRole("img", { name: /^Total words.*Lark: 700/ }).locator("circle")).toHaveCount(2);

    await other.tap("Remove Lark", "Remove");
    await expect(other.shown("standing")).toHaveCount(0);
});

test("a friend's progress starts a novel where there is none, and asks where there are several", async ({
    writer,
    page,
    site,
}) => {
    const open = (friend) => page.goto(`${site.url}/contest?code=${progressCode(friend)}`);
    await open(FRIEND);
    await writer.tap("A new one, with the same goal");
    await writer.fill({ "Working title": "Winter Post" });
    await writer.tap("Save");
    await expect(writer.shown("standing")).toContainText(["Night owl", "You"]);

    await writer.tap("Back");
    await writer.create();
    await open({ ...FRIEND, id: "lark", name: "Lark" });
    await writer.tap("Harbor Lights");
    await expect(writer.shown("standing")).toContainText(["Lark", "You"]);
});

test("an invitation that has run out says so at once", async ({ writer }) => {
    await writer.returnAt("2027-12-05T09:00");
    await writer.pasteMessage(`inkpace://contest?code=${inviteCode(FRIEND)}`);
    await writer.sees("Deadline must be today or later.");
});
