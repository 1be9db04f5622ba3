import { recordError } from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import { crashReporter } from "./crash-reporter";

jest.mock("expo-constants", () => ({ expoConfig: null }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => "instance",
  recordError: jest.fn(),
}));

test.each([
  ["services-file", 1],
  [undefined, 0],
])("with googleServicesFile=%s it sends %i reports", (googleServicesFile, expectedCount) => {
  Constants.expoConfig = {
    name: "Gatepost",
    slug: "gatepost",
    ios: { googleServicesFile },
    android: { googleServicesFile },
  };

  crashReporter.recordError(new Error("TypeError"));

  expect(recordError).toHaveBeenCalledTimes(expectedCount);
});
