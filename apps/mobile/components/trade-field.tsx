import { useTranslation } from "react-i18next";

import type { Trade } from "@/lib/api/types";

import { ChipGroup } from "./ui/chip-group";
import { Field } from "./ui/field";

export const TRADES = ["plumbing", "electrical", "carpentry", "other"] as const satisfies Trade[];

export function TradeField(props: { value: Trade; onChange: (trade: Trade) => void }) {
  const { t } = useTranslation();
  const options = TRADES.map((trade) => ({ value: trade, label: t(`trades.${trade}`) }));
  return (
    <Field label={t("fields.trade")}>
      <ChipGroup label={t("fields.trade")} options={options} {...props} />
    </Field>
  );
}
