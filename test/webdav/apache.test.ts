import { startApache } from "./servers";
import { storageSuites } from "./storageSuites";

storageSuites(startApache);
