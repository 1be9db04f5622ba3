import Constants from "expo-constants";
import { Platform } from "react-native";

import type { CrashReporter } from "@/lib/device-services";

type CrashlyticsModule = typeof import("@react-native-firebase/crashlytics");

function isFirebaseLinked(): boolean {
  const platformConfig =
    Platform.OS === "ios" ? Constants.expoConfig?.ios : Constants.expoConfig?.android;
  return Boolean(platformConfig?.googleServicesFile);
}

export const crashReporter: CrashReporter = {
  recordError: (error) => {
    if (!isFirebaseLinked()) return;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading the module needs Firebase's native code
    const crashlytics = require("@react-native-firebase/crashlytics") as CrashlyticsModule;
    crashlytics.recordError(crashlytics.getCrashlytics(), error);
  },
};
