import { startApp } from "@/boot/startApp";
import { realAdapters } from "@/platform/realAdapters";
import { DevPanel } from "./panel/DevPanel";
import { createFakeBackup } from "./standIns/fakeBackup";
import { createMovableClock } from "./standIns/movableClock";
import { createRecordedNotifications } from "./standIns/recordedNotifications";
import { createScriptedSharing } from "./standIns/scriptedSharing";

const real = realAdapters();
const standIns = {
    clock: createMovableClock(real.clock, real.keyValue),
    notifications: createRecordedNotifications(real.notifications),
    sharing: createScriptedSharing(real.sharing),
};
// `npm run dev:cloud` names a backend, and then the real service is used.
const fakeBackup = real.backup ? null : createFakeBackup({ keyValue: real.keyValue });

startApp({ ...real, ...standIns, backup: fakeBackup ?? real.backup }, <DevPanel {...standIns} backup={fakeBackup} />);
