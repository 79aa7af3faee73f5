import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const sha256 = (data: string | Uint8Array) => createHash("sha256").update(data).digest("hex");

export function createSecrets(secretKey: string) {
    const keyFor = (use: string) => Buffer.from(hkdfSync("sha256", Buffer.from(secretKey, "hex"), "", use, 32));
    const sealingKey = keyFor("sealing");
    const lookupKey = keyFor("lookup");

    return {
        /** Encrypts a value for one owner, so that it is useless when copied to another's row. */
        seal(value: unknown, owner: string): string {
            const nonce = randomBytes(NONCE_BYTES);
            const cipher = createCipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(owner));
            const parts = [nonce, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
            return Buffer.concat(parts).toString("base64");
        },

        /** Undefined when it was sealed under another key or for another owner. */
        unseal(sealed: string, owner: string): unknown {
            const bytes = Buffer.from(sealed, "base64");
            try {
                const decipher = createDecipheriv(CIPHER, sealingKey, bytes.subarray(0, NONCE_BYTES), {
                    authTagLength: TAG_BYTES,
                });
                decipher.setAAD(Buffer.from(owner)).setAuthTag(bytes.subarray(-TAG_BYTES));
                const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
                return JSON.parse(Buffer.concat(parts).toString());
            } catch {
                return undefined;
            }
        },

        /** Finds a row by names that the database must not learn. */
        blind: (...names: string[]) => createHmac("sha256", lookupKey).update(JSON.stringify(names)).digest("hex"),
    };
}

export type Secrets = ReturnType<typeof createSecrets>;
