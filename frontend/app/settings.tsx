export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export { AppSettingsScreen as default } from "@/components/settings/AppSettingsScreen";
