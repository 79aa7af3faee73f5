import { z } from "zod";

export const accountSchema = z.object({ accountLabel: z.string() });

export const newConnectionSchema = accountSchema.extend({
    token: z.string().describe("The device token. It is given only this once."),
});

export type NewConnection = z.infer<typeof newConnectionSchema>;
