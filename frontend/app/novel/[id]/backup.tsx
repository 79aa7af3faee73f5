import { BackupScreen } from "@/components/backup/BackupScreen";
import { withNovel } from "@/components/trouble/withNovel";

export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export default withNovel(BackupScreen);
