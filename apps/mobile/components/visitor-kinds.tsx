import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { VisitorKind } from "@/lib/api/types";

import { ChipGroup } from "./ui/chip-group";
import { IllustratedTile } from "./ui/illustrated-tile";

export const VISITOR_KINDS = [
  "guest",
  "delivery",
  "taxi",
  "service",
] as const satisfies VisitorKind[];

export function VisitorKindTiles({ onSelect }: { onSelect: (kind: VisitorKind) => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {VISITOR_KINDS.map((kind) => (
        <IllustratedTile
          key={kind}
          illustration={kind}
          label={t(`visitorKinds.${kind}`)}
          onPress={() => onSelect(kind)}
        />
      ))}
    </View>
  );
}

export function VisitorKindChips(props: {
  value: VisitorKind;
  onChange: (kind: VisitorKind) => void;
}) {
  const { t } = useTranslation();
  const options = VISITOR_KINDS.map((kind) => ({ value: kind, label: t(`visitorKinds.${kind}`) }));
  return <ChipGroup label={t("fields.visitorKind")} options={options} {...props} />;
}
