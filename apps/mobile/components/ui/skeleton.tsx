import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RowGroup } from "./card";

const PULSE_DURATION_MS = 800;

function Pulse({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}

function SkeletonRow() {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3.5">
      <View className="h-11 w-11 rounded-full bg-surface-raised" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-3/5 rounded-full bg-surface-raised" />
        <View className="h-2.5 w-4/5 rounded-full bg-surface-raised" />
      </View>
    </View>
  );
}

export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Pulse>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </RowGroup>
    </Pulse>
  );
}

export function CardsSkeleton({ heights = [150, 150, 150] }: { heights?: number[] }) {
  return (
    <Pulse>
      {heights.map((height, index) => (
        <View key={index} className="overflow-hidden rounded-card bg-surface" style={{ height }}>
          <SkeletonRow />
          <View className="mx-4 mb-4 flex-1 rounded-input bg-surface-raised" />
        </View>
      ))}
    </Pulse>
  );
}
