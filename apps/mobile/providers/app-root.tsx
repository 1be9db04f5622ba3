import { loadAsync as loadFonts } from "expo-font";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { DeviceServicesContext } from "@/hooks/use-device-services";
import type { DeviceServices } from "@/lib/device-services";
import { FONTS } from "@/lib/fonts";
import { i18n } from "@/lib/i18n";
import { useDeviceStore } from "@/stores/device-store";
import { restoreSession, useSessionStore } from "@/stores/session-store";

import { configureApiClient } from "./api-client";
import { monitorConnectivity } from "./connectivity";
import { CrashBoundary } from "./crash-boundary";
import { QueryProvider } from "./query-provider";
import { RealtimeProvider } from "./realtime-provider";
import { ThemeProvider } from "./theme-provider";

export interface AppConfiguration {
  apiUrl: string;
  deviceServices: DeviceServices;
}

export function AppRoot({ apiUrl, deviceServices, children }: PropsWithChildren<AppConfiguration>) {
  const [isReady, setIsReady] = useState(false);
  const { tokenStorage, fileCache, crashReporter } = deviceServices;

  useEffect(() => {
    configureApiClient(apiUrl, tokenStorage);
    monitorConnectivity(apiUrl);
    // The app starts even if a step fails: with system fonts, or at the sign-in screen.
    const startupSteps = [
      loadFonts(FONTS),
      restoreSession(tokenStorage),
      useDeviceStore.persist.rehydrate(),
    ];
    void Promise.allSettled(startupSteps).then(() => setIsReady(true));
  }, [apiUrl, tokenStorage]);

  useEffect(
    () =>
      useSessionStore.subscribe((session, previousSession) => {
        if (previousSession.isSignedIn && !session.isSignedIn)
          fileCache.deleteFiles().catch(crashReporter.recordError);
      }),
    [fileCache, crashReporter],
  );

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceServicesContext value={deviceServices}>
            <ThemeProvider>
              <CrashBoundary crashReporter={crashReporter}>
                <QueryProvider>
                  <RealtimeProvider>{children}</RealtimeProvider>
                </QueryProvider>
              </CrashBoundary>
            </ThemeProvider>
          </DeviceServicesContext>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
