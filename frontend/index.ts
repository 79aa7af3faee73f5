import { startApp } from "./boot/startApp";
import { realAdapters } from "./platform/realAdapters";

startApp(realAdapters());
