import type { DebtorResponse } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

export function formatHouseholdName(
  { isFormer, memberNames }: Pick<DebtorResponse, "isFormer" | "memberNames">,
  maxNameCount = memberNames.length,
): string {
  const names = memberNames.slice(0, maxNameCount).join(", ");
  if (names === "") return i18n.t(isFormer ? "billing.formerVacancy" : "billing.vacantUnit");
  return isFormer ? i18n.t("billing.formerHousehold", { names }) : names;
}
