import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { type AppConfiguration, AppRoot } from "./app-root";

const routeContext = require.context("../app");

/** Starts the app. Each entry point calls this with its server address and device services. */
export function registerApp(configuration: AppConfiguration): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot {...configuration}>
      <ExpoRoot context={routeContext} />
    </AppRoot>
  ));
}
