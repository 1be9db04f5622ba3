import type { IllustrationName } from "@/lib/illustrations";

import { Illustration } from "./illustration";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface IllustratedTileProps {
  illustration: IllustrationName;
  label: string;
  onPress: () => void;
}

/** One of a row of equally wide shortcuts. */
export function IllustratedTile({ illustration, label, onPress }: IllustratedTileProps) {
  return (
    <Touchable
      onPress={onPress}
      containerStyle={{ flex: 1 }}
      className="grow items-center gap-1 rounded-card bg-surface px-1 py-3"
    >
      <Illustration name={illustration} size={46} />
      <Text variant="label" color="foreground" maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
