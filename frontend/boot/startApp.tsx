import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import type { Adapters } from "@/services/adapters";
import { AppRoot } from "./AppRoot";
import { launch } from "./launch";

/** Starts Inkpace on these adapters. `overlay` is drawn over every screen. */
export function startApp(adapters: Adapters, overlay?: ReactNode): void {
    void preventAutoHideAsync();
    const launched = launch(adapters);
    registerRootComponent(() => (
        <AppRoot launched={launched}>
            <ExpoRoot context={require.context("../app")} />
            {overlay}
        </AppRoot>
    ));
}
