import { fireEvent, render, screen } from "@testing-library/react-native";
import { type HostInstance, ScrollView, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { ScrollBody } from "./scroll-body";

/** Focuses an input of 50 points at `inputTop`, and shrinks the viewport to 300 points. */
function openKeyboard(inputTop: number): void {
  const input: Pick<HostInstance, "measureLayout"> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 320, 50),
  };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input as HostInstance);
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height: 300 } } });
}

test("scrolls to a focused input that the keyboard would cover", () => {
  render(<ScrollBody />);

  openKeyboard(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 282, animated: false });
});

test("keeps its position when the focused input stays visible", () => {
  render(<ScrollBody />);
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 400 } } });

  openKeyboard(500);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
