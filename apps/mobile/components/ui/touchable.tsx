import { Pressable, type PressableProps, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 100 };

export interface TouchableProps extends Omit<PressableProps, "onPressIn" | "onPressOut"> {
  /** Positions the control in its parent, for example `{ flex: 1 }`. `className` styles it. */
  containerStyle?: ViewStyle;
}

export function Touchable({ containerStyle, className = "", ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role="button"
        className={`active:opacity-80 ${className}`}
        onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
        onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
        {...props}
      />
    </Animated.View>
  );
}
