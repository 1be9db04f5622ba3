import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_DURATION_MS } from "@/lib/theme";

/** A shorter movement, in points, is a tap on a button in the dragged area. */
const MIN_DRAG_DISTANCE = 10;
const MIN_CLOSE_DISTANCE = 100;
/** In points per second. */
const MIN_CLOSE_VELOCITY = 800;

/** Returns a downward pan gesture that calls `onClose`, and the style of the view that it moves. */
export function useDragToClose(onClose: () => void) {
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .withTestId("drag-to-close")
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY >= MIN_CLOSE_DISTANCE || velocityY >= MIN_CLOSE_VELOCITY))
        scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });
  return { dragGesture, dragStyle };
}
