import { type RefObject, useRef } from "react";
import {
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Points kept visible below an input, for its error message. */
const INPUT_BOTTOM_MARGIN = 32;

interface FocusedInputScroll {
  scrollViewProps: Pick<ScrollViewProps, "onLayout" | "onScroll" | "scrollEventThrottle"> & {
    ref: RefObject<ScrollView | null>;
  };
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
}

/**
 * Keeps the focused input visible while the keyboard shrinks a scroll view, which iOS does not.
 * KeyboardAwareScrollView would add a second keyboard height inside a KeyboardAvoidingView.
 */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function handleLayout(event: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    // The callback does not run for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - viewportHeight);
        if (scrollOffset.current < minOffset)
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      },
    );
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: handleLayout,
      onScroll: (event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
      scrollEventThrottle: 16,
    },
  };
}
