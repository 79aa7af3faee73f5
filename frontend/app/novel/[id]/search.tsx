import { SearchScreen } from "@/components/search/SearchScreen";
import { withNovel } from "@/components/trouble/withNovel";

export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export default withNovel(SearchScreen);
