import { PortalProvider } from "@gorhom/portal";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ObstacleScreen } from "@/components/trouble/ObstacleScreen";
import { flow } from "@/components/ui/Flow";
import { Toast } from "@/components/ui/Toast";
import { PALETTES } from "@/constants/colors";
import { AppContext } from "@/hooks/useApp";
import { PaletteContext } from "@/hooks/usePalette";
import { applyTheme } from "@/platform/applyTheme";
import { keepCurrent } from "@/stores/keepCurrent";
import { openSheets } from "@/stores/sheets";
import type { launch } from "./launch";

// Queries read files or go through the backup service, which has its own rules for being offline and for retries.
const queries = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: "always",
            retry: false,
            gcTime: 0,
            structuralSharing: false,
            refetchOnWindowFocus: false,
        },
    },
});

function UnderSheets({ children }: { children: ReactNode }) {
    return (
        <View collapsable={false} aria-hidden={useStore(openSheets) > 0} style={flow.fill}>
            {children}
        </View>
    );
}

export function AppRoot({ launched, children }: { launched: ReturnType<typeof launch>; children: ReactNode }) {
    const { app, obstacle, theme } = useStore(launched);

    useEffect(() => applyTheme(theme), [theme]);
    useEffect(() => (app ? keepCurrent(app) : undefined), [app]);
    useEffect(() => {
        if (app || obstacle) hideSplash();
    }, [app, obstacle]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <PaletteContext value={PALETTES[theme]}>
                        <StatusBar style={theme === "dark" ? "light" : "dark"} />
                        {obstacle && <ObstacleScreen {...obstacle} />}
                        {app && (
                            <AppContext value={app}>
                                <QueryClientProvider client={queries}>
                                    <PortalProvider>
                                        <UnderSheets>{children}</UnderSheets>
                                    </PortalProvider>
                                </QueryClientProvider>
                            </AppContext>
                        )}
                        <Toast />
                    </PaletteContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
