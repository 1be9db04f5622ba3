import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;

interface Bar {
  label: string;
  value: number;
  valueText: string;
}

interface BarChartProps {
  title: string;
  caption?: string;
  /** The last bar is the current period, and is highlighted. */
  bars: Bar[];
}

export function BarChart({ title, caption, bars }: BarChartProps) {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Card>
      <View>
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        {caption ? <Text variant="secondary">{caption}</Text> : null}
      </View>
      <View className="flex-row items-end gap-2.5">
        {bars.map(({ label, value, valueText }, index) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${valueText}`}
            className="flex-1 items-center gap-1"
          >
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {valueText}
            </Text>
            <View
              testID={`bar-${label}`}
              className={`w-full rounded-lg ${index === bars.length - 1 ? "bg-accent" : "bg-border-strong"}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) }}
            />
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
