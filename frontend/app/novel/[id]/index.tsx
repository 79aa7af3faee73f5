import { DashboardScreen } from "@/components/dashboard/DashboardScreen";
import { withNovel } from "@/components/trouble/withNovel";

export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export default withNovel(DashboardScreen);
