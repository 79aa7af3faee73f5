import { z } from "zod";

const list = z
    .string()
    .default("")
    .transform((text) => text.toLowerCase().match(/[^\s,]+/g) ?? ([] as string[]));
const perWindow = (usual: number) => z.coerce.number().int().positive().default(usual);

const SECRET_KEY_HELP = "Give 64 hex digits, such as from `openssl rand -hex 32`.";

const configSchema = z.object({
    DATABASE_URL: z
        .string("Give PostgreSQL's address, such as postgres://inkpace@localhost/inkpace.")
        .regex(/^postgres(ql)?:\/\//, "It must start with postgres://."),
    SECRET_KEY: z.string(SECRET_KEY_HELP).regex(/^[\da-f]{64}$/i, SECRET_KEY_HELP),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    ALLOWED_STORAGE_HOSTS: list,
    CORS_ORIGINS: list,
    TRUSTED_PROXIES: list,
    LOG_LEVEL: z.enum(["silent", "fatal", "error", "warn", "info", "debug"]).default("info"),
    ROUND_MS: z.coerce.number().int().min(0).max(15_000).default(8000),
    DEVICE_REQUESTS_PER_MINUTE: perWindow(600),
    ADDRESS_REQUESTS_PER_MINUTE: perWindow(6000),
    CONNECTS_PER_MINUTE: perWindow(300),
    WRONG_PASSWORDS_PER_10_MINUTES: perWindow(8),
});

export type Config = z.infer<typeof configSchema>;

/** Throws a message that names each missing or bad setting, and never its value. */
export function loadConfig(env: Record<string, string | undefined>): Config {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
    const { data, error } = configSchema.safeParse(given);
    if (data) return data;
    throw new Error(error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"));
}
