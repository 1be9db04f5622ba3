import "@/lib/i18n";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Text } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { KeyboardController } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Sheet } from "./sheet";

const TAB_SCREEN_INSETS = { top: 47, right: 0, bottom: 0, left: 0 };
const onClose = jest.fn();

function BottomInset() {
  return <Text testID="bottom-inset">{useSafeAreaInsets().bottom}</Text>;
}

function TabScreen() {
  return (
    <SafeAreaInsetsContext value={TAB_SCREEN_INSETS}>
      <Sheet title="Reject" onClose={onClose}>
        <BottomInset />
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

beforeEach(async () => {
  renderRouter({ index: TabScreen });
  await screen.findByRole("heading", { name: "Reject" });
});

test("uses the window's bottom inset when it opens from a tab", () => {
  const insets = { ...TAB_SCREEN_INSETS, bottom: 34 };

  fireEvent(screen.getByTestId("sheet-backdrop"), "insetsChange", { nativeEvent: { insets } });

  expect(screen.getByTestId("bottom-inset")).toHaveTextContent("34");
});

test.each([
  { translationY: 99, velocityY: 799, expectedCount: 0 },
  { translationY: 100, velocityY: 0, expectedCount: 1 },
  { translationY: 20, velocityY: 800, expectedCount: 1 },
])(
  "closes $expectedCount times after a drag of $translationY points at velocity $velocityY",
  async ({ expectedCount, ...event }) => {
    fireGestureHandler(getByGestureTestId("drag-to-close"), [event]);
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  },
);

test("closes on a backdrop press", () => {
  fireEvent.press(screen.getByTestId("sheet-backdrop"));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("only hides an open keyboard on a backdrop press", () => {
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

  fireEvent.press(screen.getByTestId("sheet-backdrop"));

  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});
