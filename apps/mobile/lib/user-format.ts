import type { UserResponse } from "./api/types";
import { i18n } from "./i18n";
import { joinDetails } from "./text-format";

/** Returns text such as "Resident · B12" or "Worker · Plumber". */
export function formatUserRole({
  role,
  unitLabel,
  trade,
}: Pick<UserResponse, "role" | "unitLabel" | "trade">): string {
  return joinDetails(i18n.t(`roles.${role}`), unitLabel, trade && i18n.t(`trades.${trade}`));
}
