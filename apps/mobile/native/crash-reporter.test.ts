import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import { crashReporter, installCrashHandler } from "./crash-reporter";

jest.mock("expo-constants", () => ({ expoConfig: null }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const MESSAGE = "cannot call +2348035550142";

function configureBuild(googleServicesFile: string | undefined): void {
  Constants.expoConfig = {
    name: "Gatepost",
    slug: "gatepost",
    ios: { googleServicesFile },
    android: { googleServicesFile },
  };
}

beforeEach(() => configureBuild("services-file"));

test("sends no report from a build without a services file", () => {
  configureBuild(undefined);

  crashReporter.recordError(new TypeError(MESSAGE));

  expect(recordError).not.toHaveBeenCalled();
});

test("reports an error with its stack and without its message", () => {
  crashReporter.recordError(new TypeError(MESSAGE));

  const reportedError = jest.mocked(recordError).mock.lastCall?.[1];
  expect(reportedError?.message).toBe("TypeError");
  expect(reportedError?.stack).toContain("crash-reporter.test");
  expect(reportedError?.stack).not.toContain(MESSAGE);
});

test.each([
  [new TypeError(MESSAGE), "TypeError"],
  [MESSAGE, "string"],
])("passes the uncaught %p to the library's handler as %s", (error, expectedMessage) => {
  const libraryHandler = jest.fn();
  jest.mocked(getCrashlytics).mockImplementationOnce(() => {
    ErrorUtils.setGlobalHandler(libraryHandler);
    return {} as ReturnType<typeof getCrashlytics>;
  });
  installCrashHandler();

  ErrorUtils.getGlobalHandler()(error, true);

  expect(libraryHandler).toHaveBeenCalledWith(new Error(expectedMessage), true);
});
