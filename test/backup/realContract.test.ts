import { realContract } from "./realContract";
import { suiteStack } from "./support/scene";

realContract(suiteStack());
