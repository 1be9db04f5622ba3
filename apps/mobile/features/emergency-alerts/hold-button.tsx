import type { PropsWithChildren } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Circle, Svg } from "react-native-svg";

import { useThemeColors } from "@/hooks/use-theme";
import { playKeyFeedback } from "@/lib/haptics";
import { TRANSITION_DURATION_MS } from "@/lib/theme";

export const HOLD_DURATION_MS = 1500;

// The ring reports progress, so it also runs under reduced motion.
const HOLD_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const SIZE = 240;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 6, strokeWidth: 12, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface HoldButtonProps extends PropsWithChildren {
  label: string;
  isBusy: boolean;
  onHold: () => void;
  /** Called for a shorter press, which is also how a screen reader activates the button. */
  onPress: () => void;
}

export function HoldButton({ label, isBusy, onHold, onPress, children }: HoldButtonProps) {
  const colors = useThemeColors();
  const progress = useSharedValue(0);
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => {
        playKeyFeedback();
        progress.set(withTiming(1, HOLD_TIMING));
      }}
      onPressOut={() => progress.set(withTiming(0, { duration: TRANSITION_DURATION_MS }))}
      onLongPress={onHold}
      onPress={onPress}
      style={{ width: SIZE, height: SIZE }}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors["danger-tint"]} />
          <AnimatedCircle
            {...RING}
            stroke={colors.danger}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={progressProps}
          />
        </Svg>
      </View>
      <View className="m-5 flex-1 items-center justify-center gap-1 rounded-full bg-danger-fill px-4">
        {children}
      </View>
    </Pressable>
  );
}
