import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IllustratedTile } from "@/components/ui/illustrated-tile";
import type { EmergencyKind } from "@/lib/api/types";
import type { IllustrationName } from "@/lib/illustrations";

export const EMERGENCY_KINDS = ["fire", "medical", "security"] as const satisfies EmergencyKind[];

export const EMERGENCY_ILLUSTRATIONS: Record<EmergencyKind, IllustrationName> = {
  fire: "fire",
  medical: "ambulance",
  security: "shield",
};

export function EmergencyKindTiles({ onSelect }: { onSelect: (kind: EmergencyKind) => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {EMERGENCY_KINDS.map((kind) => (
        <IllustratedTile
          key={kind}
          illustration={EMERGENCY_ILLUSTRATIONS[kind]}
          label={t(`emergencyAlerts.kinds.${kind}`)}
          onPress={() => onSelect(kind)}
        />
      ))}
    </View>
  );
}
