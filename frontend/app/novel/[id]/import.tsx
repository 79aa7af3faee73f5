import { ImportScreen } from "@/components/import/ImportScreen";
import { withNovel } from "@/components/trouble/withNovel";

export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export default withNovel(ImportScreen);
