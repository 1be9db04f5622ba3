import type { DebtorResponse } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

export function formatHouseholdName(
  { isFormer, memberNames }: Pick<DebtorResponse, "isFormer" | "memberNames">,
  maxNameCount = memberNames.length,
): string {
  if (isFormer) return i18n.t("billing.formerHousehold");
  return memberNames.slice(0, maxNameCount).join(", ") || i18n.t("billing.vacantUnit");
}
