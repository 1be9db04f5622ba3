import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useMoney } from "@/hooks/use-money";
import type { UnitDetailResponse } from "@/lib/api/types";

interface VacancyChargesSheetProps {
  unit: UnitDetailResponse;
  onSelect: (inheritsVacancyCharges: boolean) => void;
  onClose: () => void;
}

export function VacancyChargesSheet({ unit, onSelect, onClose }: VacancyChargesSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const estateTime = useEstateTime();
  const amount = money.formatAmount(unit.balance.outstandingAmountMinor);
  return (
    <Sheet title={t("vacancy.title")} onClose={onClose}>
      <Text>{t("vacancy.description", { label: unit.label, amount })}</Text>
      <RowGroup>
        {unit.vacancyCharges.map((charge) => (
          <ListRow
            key={charge.id}
            title={charge.title}
            subtitle={t("vacancy.due", { date: estateTime.formatDate(charge.dueDate) })}
            trailing={<Text variant="rowTitle">{money.formatAmount(charge.amountMinor)}</Text>}
          />
        ))}
      </RowGroup>
      <Button label={t("vacancy.inherit")} onPress={() => onSelect(true)} />
      <Button label={t("vacancy.separate")} variant="secondary" onPress={() => onSelect(false)} />
    </Sheet>
  );
}
