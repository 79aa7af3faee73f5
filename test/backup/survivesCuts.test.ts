import { survivesCuts } from "./survivesCuts";
import { suiteStack } from "./support/scene";

survivesCuts(suiteStack());
