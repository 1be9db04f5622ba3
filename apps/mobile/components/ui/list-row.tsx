import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/lib/theme";

import { IconBadge } from "./avatar";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const ROW_CLASSES = "min-h-control flex-row items-center gap-3 px-4 py-3.5";

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, children, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable className={ROW_CLASSES} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

export function Chevron() {
  return <Icon name="chevron-right" color="foreground-muted" />;
}

interface MenuRowProps extends Pick<ListRowProps, "title" | "subtitle"> {
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

/** A row that leads to another screen or a sheet. */
export function MenuRow({ icon, tone, ...props }: MenuRowProps) {
  return (
    <ListRow leading={<IconBadge icon={icon} tone={tone} />} trailing={<Chevron />} {...props} />
  );
}
