import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { ColorName } from "@/lib/theme";

interface AmountColumnProps extends PropsWithChildren {
  amountText: string;
  color?: ColorName;
}

/** The trailing part of a charge or payment row. Its child is the status pill. */
export function AmountColumn({ amountText, color, children }: AmountColumnProps) {
  const layoutClasses = useIsLargeText()
    ? "w-full flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1"
    : "items-end gap-1";
  return (
    <View className={layoutClasses}>
      <Text variant="rowTitle" color={color}>
        {amountText}
      </Text>
      {children}
    </View>
  );
}
