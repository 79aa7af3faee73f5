import { ProjectForm } from "@/components/form/ProjectForm";
import { withNovel } from "@/components/trouble/withNovel";

export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export default withNovel(({ novel }) => <ProjectForm novel={novel} initial={novel.project} />);
