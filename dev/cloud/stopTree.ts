import { spawnSync } from "node:child_process";

/**
 * Stops a process and all that it started. npm's shell passes no signal on,
 * and a process group of its own would cost Expo the terminal's keys.
 */
export function stopTree(pid: number | string): void {
    const children = spawnSync("pgrep", ["-P", String(pid)], { encoding: "utf8" }).stdout?.match(/\d+/g) ?? [];
    spawnSync("kill", [String(pid)]);
    children.forEach(stopTree);
}
