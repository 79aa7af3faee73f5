import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startBackendProcess } from "../../dev/cloud/backendProcess";
import { startLocalWebDav, TEST_ACCOUNT } from "../../dev/cloud/localWebDav";
import type { LocalServer } from "../../dev/cloud/serveLocally";
import { createTestDatabase } from "./postgres";

export type StartStorage = (directory: string) => Promise<LocalServer>;

export interface CloudStackOptions {
    /** The backend's; by default a free one. */
    port?: number;
    settings?: Record<string, string>;
    startStorage?: StartStorage;
}

/** The real backend as its own process, with a new database and a WebDAV server on an empty folder. */
export async function startCloudStack({ port = 0, settings, startStorage = startLocalWebDav }: CloudStackOptions = {}) {
    const started: Pick<LocalServer, "stop">[] = [];
    /** Has `stop` stop this too. */
    function own<Part extends Pick<LocalServer, "stop">>(part: Part): Part {
        started.push(part);
        return part;
    }
    async function stop(): Promise<void> {
        while (started.length > 0) await started.pop()?.stop();
    }

    try {
        const storageDir = await mkdtemp(join(tmpdir(), "inkpace-cloud-"));
        own({ stop: () => rm(storageDir, { recursive: true, force: true, maxRetries: 3 }) });
        const database = await createTestDatabase();
        own({ stop: database.drop });
        const storage = own(await startStorage(storageDir));
        const addInstance = async (more?: Record<string, string>) =>
            own(await startBackendProcess({ DATABASE_URL: database.url, ...settings, ...more }));
        const backend = await addInstance({ PORT: String(port) });
        const login = { address: storage.url, ...TEST_ACCOUNT };
        return { apiUrl: backend.url, login, storageDir, stop, backend, database, addInstance, own };
    } catch (error) {
        await stop();
        throw error;
    }
}

export type CloudStack = Awaited<ReturnType<typeof startCloudStack>>;
