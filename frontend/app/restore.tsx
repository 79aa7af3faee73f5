export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export { RestoreScreen as default } from "@/components/backup/RestoreScreen";
