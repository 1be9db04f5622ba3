import type { InviteStatus, InviteSummary } from "@/lib/api/types";
import type { EstateTime } from "@/lib/estate-time";
import { i18n } from "@/lib/i18n";

const DATE_TIME_PATTERN = "d MMM, HH:mm";

/** The guest can read a shared text or image on a later day, so it has no "Today" or "Tomorrow". */
export function formatAbsoluteWindow(
  { validFrom, validTo }: InviteSummary,
  estateTime: EstateTime,
): string {
  const isSameDay = estateTime.toIsoDate(validFrom) === estateTime.toIsoDate(validTo);
  return i18n.t("time.range", {
    start: estateTime.formatPattern(validFrom, DATE_TIME_PATTERN),
    end: isSameDay
      ? estateTime.formatTime(validTo)
      : estateTime.formatPattern(validTo, DATE_TIME_PATTERN),
  });
}

/** A window over several days does not fit a row, which then shows only one end of it. */
export function formatRowTime(
  { validFrom, validTo, lastUsedAt }: InviteSummary,
  status: InviteStatus,
  estateTime: EstateTime,
): string {
  if (status === "used" && lastUsedAt) return estateTime.formatDateTime(lastUsedAt);
  if (estateTime.toIsoDate(validFrom) === estateTime.toIsoDate(validTo))
    return estateTime.formatWindow(validFrom, validTo);
  return status === "active" || status === "expired"
    ? i18n.t("invites.until", { time: estateTime.formatDateTime(validTo) })
    : i18n.t("invites.from", { time: estateTime.formatDateTime(validFrom) });
}
