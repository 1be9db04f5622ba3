import { Image } from "expo-image";
import { View } from "react-native";

import { type IllustrationName, ILLUSTRATIONS } from "@/lib/illustrations";

export function Illustration({ name, size = 40 }: { name: IllustrationName; size?: number }) {
  return (
    <View aria-hidden>
      <Image source={ILLUSTRATIONS[name]} style={{ width: size, height: size }} />
    </View>
  );
}
