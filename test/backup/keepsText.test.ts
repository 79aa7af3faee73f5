import { keepsText } from "./keepsText";
import { suiteStack } from "./support/scene";

keepsText(suiteStack());
