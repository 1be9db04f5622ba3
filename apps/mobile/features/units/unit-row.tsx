import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/avatar";
import { Chevron, ListRow } from "@/components/ui/list-row";
import type { UnitResponse } from "@/lib/api/types";

export function UnitRow({ unit, onPress }: { unit: UnitResponse; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconBadge icon="home" tone={unit.memberIds.length > 0 ? "accent" : "neutral"} />}
      title={unit.label}
      subtitle={unit.memberNames.join(", ") || t("units.vacant")}
      trailing={onPress && <Chevron />}
      onPress={onPress}
    />
  );
}
