import { describeApi } from "../internal/server/openapi";

process.stdout.write(await describeApi());
