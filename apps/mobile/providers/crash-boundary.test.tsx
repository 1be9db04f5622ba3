import { render } from "@testing-library/react-native";

import { CrashBoundary } from "./crash-boundary";

function FailingComponent(): never {
  throw new TypeError("cannot call +2348035550142");
}

test("reports a crash with its stack and without its message", () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  const recordError = jest.fn<void, [Error]>();

  render(
    <CrashBoundary crashReporter={{ recordError }}>
      <FailingComponent />
    </CrashBoundary>,
  );

  const reportedError = recordError.mock.lastCall?.[0];
  expect(reportedError?.message).toBe("TypeError");
  expect(reportedError?.stack).toContain("FailingComponent");
  expect(reportedError?.stack).not.toContain("8035550142");
});
