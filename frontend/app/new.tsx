export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export { NewProjectScreen as default } from "@/components/form/NewProjectScreen";
