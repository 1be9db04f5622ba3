import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { Tone } from "@/lib/theme";

import { IconBadge } from "./avatar";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ListRowProps {
  title: string;
  /** Truncates a title of any length, such as a description. Large text gets twice the lines. */
  maxTitleLines?: number;
  subtitle?: string | null;
  /** A decorative picture. Large text takes its space. */
  leading?: ReactNode;
  /** With large text, a wide one moves below the title. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  maxTitleLines,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const titleLineCount = maxTitleLines && maxTitleLines * (isLargeText ? 2 : 1);
  const rowClasses = `min-h-control flex-row items-center gap-x-3 gap-y-1 px-4 py-3.5 ${isLargeText ? "flex-wrap" : ""}`;
  const content = (
    <>
      {!isLargeText && leading}
      <View className={isLargeText ? "grow basis-3/4" : "flex-1"}>
        <Text variant="rowTitle" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Touchable className={rowClasses} onPress={() => onPress()}>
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
