import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useMoney } from "@/hooks/use-money";
import type { UnitDetailResponse } from "@/lib/api/types";

import { useUnitQuery } from "./queries";

/** Says what a household that is about to end still owes. */
export function HouseholdDebtBanner({ unit }: { unit: UnitDetailResponse }) {
  const { t } = useTranslation();
  const { outstandingAmountMinor } = unit.balance;
  const amount = useMoney().formatAmount(outstandingAmountMinor);
  return outstandingAmountMinor > 0 ? (
    <Banner tone="warning" icon="payments" message={t("moveOut.debt", { amount })} />
  ) : (
    <Banner tone="success" icon="check-circle" message={t("moveOut.noDebt")} />
  );
}

/** Warns that the household ends, if the member who is leaving `unitId` is its only one. */
export function LastMemberWarning({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const { data: unit } = useUnitQuery(unitId);
  if (unit?.members.length !== 1) return null;
  return (
    <>
      <Banner tone="info" icon="home" message={t("moveOut.lastMember", { label: unit.label })} />
      <HouseholdDebtBanner unit={unit} />
    </>
  );
}
