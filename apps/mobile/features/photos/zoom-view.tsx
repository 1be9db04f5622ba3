import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MAX_SCALE = 4;

/** Limits `offset` so that content of `length` points, enlarged by `scale`, covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch enlarges `children`, and a drag then moves them. */
export function ZoomView({ children }: PropsWithChildren) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  function updateZoom(scaleChange: number, changeX: number, changeY: number): void {
    "worklet";
    const { scale: previousScale, x, y } = zoom.get();
    const scale = clamp(previousScale * scaleChange, 1, MAX_SCALE);
    // Scaling the offset too keeps the same point at the center of the frame.
    const ratio = scale / previousScale;
    zoom.set({
      scale,
      x: clampOffset(x * ratio + changeX, frame.get().width, scale),
      y: clampOffset(y * ratio + changeY, frame.get().height, scale),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId("zoom-pinch")
      .onChange(({ scaleChange }) => updateZoom(scaleChange, 0, 0)),
    Gesture.Pan()
      .withTestId("zoom-pan")
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => updateZoom(1, changeX, changeY)),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
      >
        <Animated.View testID="zoom-content" style={[{ flex: 1 }, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
