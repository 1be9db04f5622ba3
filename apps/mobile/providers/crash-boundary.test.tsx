import { render, screen } from "@testing-library/react-native";

import { CrashBoundary } from "./crash-boundary";

const RENDER_ERROR = new TypeError("render failed");
const recordError = jest.fn();

function FailingComponent(): never {
  throw RENDER_ERROR;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  render(
    <CrashBoundary crashReporter={{ recordError }}>
      <FailingComponent />
    </CrashBoundary>,
  );
});

test("reports a rendering error", () => {
  expect(recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test("offers to start again after a rendering error", () => {
  expect(screen.getByRole("button", { name: "Start again" })).toBeOnTheScreen();
});
