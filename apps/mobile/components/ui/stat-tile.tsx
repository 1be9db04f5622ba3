import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const TILE_CLASSES = "justify-between gap-1 rounded-card bg-surface p-4";

interface StatTileProps {
  label: string;
  value: string;
  icon: IconName;
  onPress?: () => void;
}

/** One of a row of equally wide figures. */
export function StatTile({ label, value, icon, onPress }: StatTileProps) {
  const content = (
    <>
      <View className="flex-row gap-1">
        <Text variant="secondary" className="flex-1">
          {label}
        </Text>
        <Icon name={icon} size={20} color="foreground-muted" />
      </View>
      <Text variant="title" color="accent-text">
        {value}
      </Text>
    </>
  );
  if (!onPress) return <View className={`flex-1 ${TILE_CLASSES}`}>{content}</View>;
  return (
    <Touchable onPress={onPress} containerStyle={{ flex: 1 }} className={`grow ${TILE_CLASSES}`}>
      {content}
    </Touchable>
  );
}
