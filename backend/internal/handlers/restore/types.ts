import {
    BATCH_BYTES,
    fileNameSchema,
    folderNameSchema,
    MAX_FILE_BYTES,
    MAX_FILES,
    READ_PIECES,
} from "@inkpace/shared/backupFiles";
import { z } from "zod";
import { hashSchema, sizeSchema } from "../backup/types";

const versionSchema = z.string().max(64).describe("Differs once any file in the folder has changed.");

export const foldersSchema = z.object({ folderNames: z.array(z.string()) });

export const folderSchema = z.object({ folderName: folderNameSchema });

export const contentsSchema = z.object({
    files: z.array(z.object({ name: z.string(), size: sizeSchema })),
    version: versionSchema,
});

const pieceSchema = z.object({
    name: fileNameSchema,
    offset: sizeSchema.max(MAX_FILE_BYTES),
    size: sizeSchema.min(1),
    isLast: z.boolean().describe("Whether the file must end with this piece."),
});

export const piecesSchema = folderSchema.extend({
    pieces: z
        .array(pieceSchema)
        .max(READ_PIECES)
        .refine(
            (pieces) => pieces.reduce((sum, { size }) => sum + size, 0) <= BATCH_BYTES,
            `Over ${BATCH_BYTES} bytes in all`
        ),
});

export const bytesSchema = z.custom<Buffer>().meta({ type: "string", format: "binary" });

export const receiptSchema = folderSchema.extend({
    version: versionSchema,
    texts: z
        .array(z.object({ hash: hashSchema, size: sizeSchema.max(MAX_FILE_BYTES) }))
        .max(MAX_FILES)
        .describe("What the device now holds."),
});

export type Contents = z.infer<typeof contentsSchema>;
export type Pieces = z.infer<typeof piecesSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
