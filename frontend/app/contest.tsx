export { ScreenCrash as ErrorBoundary } from "@/components/trouble/ScreenCrash";
export { ContestLinkScreen as default } from "@/components/contest/ContestLinkScreen";
