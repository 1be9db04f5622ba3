import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useThemeColors } from "@/hooks/use-theme";
import type { EntryRequestResponse } from "@/lib/api/types";

import { OUTCOME_STYLES } from "./outcome-styles";
import { getOutcome, getRemainingMs, getTimeoutMs, isPending } from "./request-state";

const DIMENSIONS = {
  small: { diameter: 56, strokeWidth: 3 },
  medium: { diameter: 120, strokeWidth: 5 },
  large: { diameter: 188, strokeWidth: 6 },
};

interface CountdownRingProps extends PropsWithChildren {
  request: EntryRequestResponse;
  now: number;
  size: keyof typeof DIMENSIONS;
}

/** Empties as the timeout nears. Once the request is resolved, it is full in the outcome's color. */
export function CountdownRing({ request, now, size, children }: CountdownRingProps) {
  const colors = useThemeColors();
  const { diameter, strokeWidth } = DIMENSIONS[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: "none" };
  const circumference = 2 * Math.PI * circle.r;
  const fraction = isPending(request, now)
    ? getRemainingMs(request, now) / getTimeoutMs(request)
    : 1;
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full bg-surface"
      style={{ width: diameter, height: diameter }}
    >
      {children}
      <View aria-hidden pointerEvents="none" className="absolute inset-0 -rotate-90">
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={colors[OUTCOME_STYLES[getOutcome(request, now)].ringColor]}
            strokeDasharray={[circumference * fraction, circumference]}
          />
        </Svg>
      </View>
    </View>
  );
}
