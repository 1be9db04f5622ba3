import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import type { ChargeResponse } from "@/lib/api/types";

import { AmountColumn } from "./amount-column";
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
        <AmountColumn
          amountText={money.formatAmount(charge.amountMinor)}
          color={isOverdue ? "danger" : undefined}
        >
          <ChargeStatusPill charge={charge} />
        </AmountColumn>
      }
    />
  );
}
