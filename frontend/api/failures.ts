import { folderProblem } from "@inkpace/shared/backupFiles";
import { cloudLoginSchema } from "@inkpace/shared/backupLogin";
import { PROBLEM_MESSAGES, type ProblemCode } from "@inkpace/shared/backupProblems";
import { utf8Length } from "@inkpace/shared/plainText";
import { BackupError, type BackupFile, type CloudLogin } from "../services/backup/BackupService";

const OWN_KINDS = ["offline", "timeout", "refused", "wrongPassword", "unreachable", "notWebDav", "badAddress"] as const;

export function failure(code: ProblemCode): BackupError {
    return new BackupError(OWN_KINDS.find((kind) => kind === code) ?? "failed", PROBLEM_MESSAGES[code]);
}

export const isFailure = (error: unknown, code: ProblemCode) =>
    error instanceof BackupError && error.message === PROBLEM_MESSAGES[code];

export function checkedLogin(login: CloudLogin): CloudLogin {
    const { data, error } = cloudLoginSchema.safeParse(login);
    if (data) return data;
    const [issue] = error.issues;
    const kind = issue?.path[0] === "address" ? "badAddress" : "wrongPassword";
    throw new BackupError(kind, issue?.message ?? PROBLEM_MESSAGES[kind]);
}

export type SizedFile = BackupFile & { size: number };

// Half a surrogate pair has no UTF-8 form, and platforms disagree on what to hash in its place.
const wellFormed = (text: string) => text.replace(/[\uD800-\uDFFF]/gu, "\uFFFD");

export function checkedFiles(folderName: string, files: readonly BackupFile[]): SizedFile[] {
    const sized = files.map((file) => {
        const text = wellFormed(file.text);
        return { ...file, name: wellFormed(file.name), text, size: utf8Length(text) };
    });
    const problem = files.length === 0 ? "badRequest" : folderProblem(folderName, sized);
    if (problem) throw failure(problem);
    return sized;
}
