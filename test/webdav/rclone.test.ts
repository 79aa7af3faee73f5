import { startRclone } from "./servers";
import { storageSuites } from "./storageSuites";

storageSuites(startRclone);
