import "@/native/intl-polyfills";

import Constants from "expo-constants";

import { nativeDeviceServices } from "@/native/device-services";
import type { AppConfiguration } from "@/providers/app-root";

import { API_PORT } from "./api-port";
import { fakeCrashReporter } from "./fakes/crash-reporter";
import { createPhonePushService } from "./fakes/phone-push-service";

// The API runs on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
const apiUrl = `http://${metroHost}:${API_PORT}`;

export const configuration: AppConfiguration = {
  apiUrl,
  deviceServices: {
    ...nativeDeviceServices,
    pushService: createPhonePushService(apiUrl),
    crashReporter: fakeCrashReporter,
  },
};
