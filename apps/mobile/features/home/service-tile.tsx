import { type Href, router } from "expo-router";
import { useWindowDimensions, View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IllustrationName } from "@/lib/illustrations";

/** Above this scale, a one-word title does not fit in a half-width tile. */
const MAX_HALF_WIDTH_FONT_SCALE = 1.2;

const LAYOUTS = {
  full: { flexBasis: "100%", className: "flex-row items-center" },
  half: { flexBasis: "40%", className: "min-h-40" },
} as const;

interface ServiceTileProps {
  title: string;
  subtitle: string;
  illustration: IllustrationName;
  href: Href;
  width?: keyof typeof LAYOUTS;
}

export function ServiceTile({
  title,
  subtitle,
  illustration,
  href,
  width = "half",
}: ServiceTileProps) {
  const { fontScale } = useWindowDimensions();
  const { flexBasis, className } = LAYOUTS[fontScale > MAX_HALF_WIDTH_FONT_SCALE ? "full" : width];
  return (
    <Touchable
      onPress={() => router.push(href)}
      containerStyle={{ flexBasis, flexGrow: 1 }}
      className={`grow justify-between gap-2 rounded-card bg-surface p-4 ${className}`}
    >
      <View className="shrink">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      <View className="items-end">
        <Illustration name={illustration} size={68} />
      </View>
    </Touchable>
  );
}
