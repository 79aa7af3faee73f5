import { VersionsScreen } from "@/components/versions/VersionsScreen";
import { withChapter } from "@/components/trouble/withNovel";

export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export default withChapter(VersionsScreen);
