import { BATCH_BYTES, BATCH_TEXTS, fileNameSchema, folderNameSchema } from "@inkpace/shared/backupFiles";
import { z } from "zod";

const MAX_PARTS = 1000;

export const hashSchema = z
    .string()
    .regex(/^[\da-f]{64}$/)
    .describe("SHA-256 of the text as UTF-8, in hex.");
export const sizeSchema = z.int().min(0).describe("In bytes.");

const wantedFileSchema = z.object({
    name: fileNameSchema,
    hash: hashSchema,
    size: sizeSchema,
    chapterId: z.string().max(64).optional(),
    parts: z
        .array(hashSchema)
        .min(2)
        .max(MAX_PARTS)
        .optional()
        .describe("For a file too long for one request: the pieces that join to make it."),
});

export const roundSchema = z.object({
    folderName: folderNameSchema,
    files: z.array(wantedFileSchema).min(1).describe("The whole project, in every round."),
    texts: z
        .array(
            z
                .string()
                .max(BATCH_BYTES)
                .transform((text): Buffer => Buffer.from(text))
        )
        .max(BATCH_TEXTS)
        .describe("Some of the texts that the last round found missing."),
});

export const outcomeSchema = z.object({
    stepsLeft: z.int().describe("0 once the cloud folder matches the project. Until then, send another round."),
    missing: z.array(hashSchema).describe("The files and parts whose text is needed, the most urgent first."),
});

export type WantedFile = z.infer<typeof wantedFileSchema>;
export type Round = z.infer<typeof roundSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;

export const partsOf = ({ hash, parts }: WantedFile) => parts ?? [hash];
