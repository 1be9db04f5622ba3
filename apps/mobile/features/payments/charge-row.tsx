import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import type { ChargeResponse } from "@/lib/api/types";

import { ChargeStatusPill, useOverdueDayCount } from "./charge-summary";

interface ChargeRowProps {
  charge: ChargeResponse;
  title?: string;
  onSelect: (charge: ChargeResponse) => void;
}

export function ChargeRow({ charge, title = charge.title, onSelect }: ChargeRowProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const estateTime = useEstateTime();
  const isOverdue = useOverdueDayCount(charge) > 0;
  return (
    <ListRow
      title={title}
      subtitle={t("charges.due", { date: estateTime.formatDate(charge.dueDate) })}
      onPress={() => onSelect(charge)}
      trailing={
        <View className="max-w-[55%] items-end gap-1">
          <Text variant="rowTitle" color={isOverdue ? "danger" : undefined}>
            {money.formatAmount(charge.amountMinor)}
          </Text>
          <ChargeStatusPill charge={charge} />
        </View>
      }
    />
  );
}
