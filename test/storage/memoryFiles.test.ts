import { expect, test } from "vitest";
import { memoryFiles } from "../support/memoryFiles";
import { FILE_CONTRACT } from "./fileContract";

test.each(FILE_CONTRACT)("the in-memory file store %s", async (_rule, trial, expected) => {
    expect(await trial(memoryFiles())).toEqual(expected);
});
