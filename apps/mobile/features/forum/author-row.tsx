import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { Tone } from "@/lib/theme";

interface AuthorRowProps extends PropsWithChildren {
  name: string;
  details: string;
  tone?: Tone;
}

/** The first row of a post's card. `children` follow the name. */
export function AuthorRow({ name, details, tone, children }: AuthorRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <Avatar name={name} tone={tone} size={40} />}
      <View className="flex-1">
        <Text variant="label" color="foreground" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary">{details}</Text>
      </View>
      {children}
    </View>
  );
}
