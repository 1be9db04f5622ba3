import { View } from "react-native";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface SectionTitleProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionTitle({ title, actionLabel, onAction }: SectionTitleProps) {
  return (
    <View className="-mb-1 min-h-11 flex-row items-center gap-3">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      {onAction && (
        <Touchable onPress={onAction} className="min-h-11 justify-center">
          <Text variant="label" color="accent-text">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** The small capitals above a group of rows. */
export function GroupTitle({ title }: { title: string }) {
  return (
    <Text variant="overline" role="heading" className="pt-1.5">
      {title}
    </Text>
  );
}
