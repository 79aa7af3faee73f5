import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { describeApi } from "../../backend/internal/server/openapi";

const frontend = new URL("../../frontend/", import.meta.url);
const committed = (name) => readFileSync(new URL(`api/generated/${name}`, frontend), "utf8");
const REMEDY = "Run `npm run generate:api -w backend`";

test("the committed OpenAPI document describes the server", async () => {
    expect(committed("openapi.json"), REMEDY).toBe(await describeApi());
});

test("the committed types come from that document", () => {
    const types = execSync("npx --no -- openapi-typescript api/generated/openapi.json", { cwd: frontend });
    expect(committed("types.ts"), REMEDY).toBe(String(types));
});
