import "react-native-gesture-handler/jestSetup";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import { ZoomView } from "./zoom-view";

const FRAME_DURATION_MS = 17;

async function readTransform(): Promise<unknown> {
  await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  return getAnimatedStyle(screen.getByTestId("zoom-content")).transform;
}

function firePinch(scale: number): void {
  fireGestureHandler(getByGestureTestId("zoom-pinch"), [{ scale: 1 }, { scale: 1 }, { scale }]);
}

beforeEach(() => {
  render(<ZoomView />, { wrapper: GestureHandlerRootView });
  const layout = { width: 400, height: 600 };
  fireEvent(screen.getByTestId("zoom-content"), "layout", { nativeEvent: { layout } });
});

test.each([
  { scale: 0.5, expected: 1 },
  { scale: 2, expected: 2 },
  { scale: 5, expected: 4 },
])("a pinch by $scale sets the scale to $expected", async ({ scale, expected }) => {
  firePinch(scale);

  expect(await readTransform()).toContainEqual({ scale: expected });
});

test("a drag stops at the edge of the enlarged content", async () => {
  firePinch(2);

  fireGestureHandler(getByGestureTestId("zoom-pan"), [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: 900 },
  ]);

  expect(await readTransform()).toContainEqual({ translateX: 200 });
});
