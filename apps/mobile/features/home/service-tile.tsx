import { type Href, router } from "expo-router";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IllustrationName } from "@/lib/illustrations";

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
  const { flexBasis, className } = LAYOUTS[width];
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
