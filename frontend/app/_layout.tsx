import { router, Stack } from "expo-router";
import { useEffect } from "react";
import { dashboardOf } from "@/hooks/routes";
import { useApp } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";

// A link or a reminder opens over the list, so that there is somewhere to go back to.
export const unstable_settings = { anchor: "index" };

export default function RootLayout() {
    const { notifications } = useApp().adapters;
    useEffect(() => notifications.onOpen((projectId) => router.navigate(dashboardOf(projectId))), [notifications]);
    return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().page } }} />;
}
