import closeWithGrace from "close-with-grace";
import { loadConfig } from "../internal/config/config";
import { startServer } from "../internal/server/start";

const SHUTDOWN_MS = 25_000;

try {
    const app = await startServer(loadConfig(process.env));
    closeWithGrace({ delay: SHUTDOWN_MS, logger: app.log }, async ({ err, signal }) => {
        if (err) app.log.fatal({ err }, "Stopping after an uncaught error");
        await app.close();
        app.log.info({ signal }, "Stopped");
    });
    // Tells a parent process, where there is one, which port was chosen.
    process.send?.({ url: app.listeningOrigin });
} catch (error) {
    console.error(`The server cannot start.\n${error instanceof Error ? error.message : error}`);
    process.exit(1);
}
