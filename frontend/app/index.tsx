export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export { ProjectsScreen as default } from "@/components/projects/ProjectsScreen";
