import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { CloudProtocol } from "../cloud/CloudDrive";
import type { Config } from "../config/config";
import type { ConnectionStore } from "../storage/connections";
import type { Database } from "../storage/database";
import type { LeaseStore } from "../storage/leases";
import type { LedgerStore } from "../storage/ledgers";

export interface Dependencies {
    config: Config;
    database: Database;
    connections: ConnectionStore;
    ledgers: LedgerStore;
    leases: LeaseStore;
    cloud: CloudProtocol;
}

export type Routes = FastifyPluginAsyncZod<Dependencies>;
