import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ColorName } from "@/lib/theme";

interface AmountColumnProps extends PropsWithChildren {
  amountText: string;
  color?: ColorName;
}

/** The trailing part of a charge or payment row. Its child is the status pill. */
export function AmountColumn({ amountText, color, children }: AmountColumnProps) {
  return (
    <View className="ml-auto items-end gap-1">
      <Text variant="rowTitle" color={color}>
        {amountText}
      </Text>
      {children}
    </View>
  );
}
