import { EditorScreen } from "@/components/editor/EditorScreen";
import { withChapter } from "@/components/trouble/withNovel";

export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export default withChapter(EditorScreen);
