import { z } from "zod";
import { problemSchema } from "../../problem";
import { connectionOf } from "../../server/device";
import type { Routes } from "../../server/types";
import { createRestoreService } from "./service";
import { bytesSchema, contentsSchema, folderSchema, foldersSchema, piecesSchema, receiptSchema } from "./types";

// Names travel in bodies, since they are the writer's words and proxies log addresses.
export const restoreRoutes: Routes = async (app, dependencies) => {
    const service = createRestoreService(dependencies);

    app.route({
        method: "GET",
        url: "/v1/restore/folders",
        schema: {
            operationId: "listFolders",
            summary: "The folders in the app's cloud folder",
            response: { 200: foldersSchema, default: problemSchema },
        },
        handler: async (request) => ({ folderNames: await service.folderNames(connectionOf(request)) }),
    });

    app.route({
        method: "POST",
        url: "/v1/restore/contents",
        schema: {
            operationId: "listFiles",
            summary: "A folder's text files, in reading order",
            body: folderSchema,
            response: { 200: contentsSchema, default: problemSchema },
        },
        handler: (request) => service.contents(connectionOf(request), request.body.folderName),
    });

    app.route({
        method: "POST",
        url: "/v1/restore/pieces",
        schema: {
            operationId: "readPieces",
            summary: "Read pieces of files",
            body: piecesSchema,
            response: {
                200: {
                    description: "The pieces' bytes, joined in the order asked for",
                    content: { "application/octet-stream": { schema: bytesSchema } },
                },
                default: problemSchema,
            },
        },
        handler: (request) => service.read(connectionOf(request), request.body),
    });

    app.route({
        method: "POST",
        url: "/v1/restore/receipt",
        schema: {
            operationId: "finishRestore",
            summary: "Check that the folder held still, and record what this device took from it",
            body: receiptSchema,
            response: { 200: z.object({}), default: problemSchema },
        },
        async handler(request) {
            await service.acceptReceipt(connectionOf(request), request.body);
            return {};
        },
    });
};
