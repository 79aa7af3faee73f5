import { afterEach, expect, test, vi } from "vitest";
import { memoryPhone } from "../support/memoryPhone";

afterEach(() => vi.useRealTimers());

test("a sprint counts only its own novel's words, and outlasts a restart", async () => {
    const phone = memoryPhone();
    let app = await phone.launch();
    const [own, other] = [await app.create({}, { Fog: "" }), await app.create({ title: "Winter Post" }, { Snow: "" })];
    vi.useFakeTimers();
    const stop = app.sprinter.watch();
    app.sprinter.start({ projectId: own.project.id, minutes: 10, forwardOnly: true });
    await app.rewrite(own.chapters[0], "One two three.");
    await app.rewrite(other.chapters[0], "These do not count.");
    stop();

    phone.now = new Date("2027-11-01T09:05");
    app = await phone.launch();
    app.sprinter.watch();
    expect([app.sprinter.elapsed(), app.stores.sprint.getState().running.forwardOnly]).toEqual([0.5, true]);
    await app.rewrite(own.chapters[0], "One two three four.");
    phone.now = new Date("2027-11-01T09:30");
    await vi.advanceTimersByTimeAsync(3000);
    expect(app.library.novel(own.project.id).sprints).toEqual([
        { endedAt: new Date("2027-11-01T09:10").toISOString(), minutes: 10, words: 4 },
    ]);
});
