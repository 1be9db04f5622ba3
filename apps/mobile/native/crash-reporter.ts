import Constants from "expo-constants";
import { Platform } from "react-native";

import type { CrashReporter } from "@/lib/device-services";

type CrashlyticsModule = typeof import("@react-native-firebase/crashlytics");

/** Returns null in a build without Firebase's services file, which links no Firebase code. */
function loadCrashlytics(): CrashlyticsModule | null {
  const platformConfig =
    Platform.OS === "ios" ? Constants.expoConfig?.ios : Constants.expoConfig?.android;
  if (!platformConfig?.googleServicesFile) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading the module needs Firebase's native code
  return require("@react-native-firebase/crashlytics") as CrashlyticsModule;
}

/** Keeps the type and the stack frames. A message can quote a name, a code or a phone number. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(typeof error);
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(error.message, "");
  return redactedError;
}

/** Reports each uncaught JavaScript error, without its message. */
export function installCrashHandler(): void {
  const crashlytics = loadCrashlytics();
  if (!crashlytics) return;
  // The first call installs the library's global handler, which must run after the redaction.
  crashlytics.getCrashlytics();
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportError(redactError(error), isFatal));
}

export const crashReporter: CrashReporter = {
  recordError: (error) => {
    const crashlytics = loadCrashlytics();
    crashlytics?.recordError(crashlytics.getCrashlytics(), redactError(error));
  },
};
