import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";
import { setISODay } from "date-fns/setISODay";

import type { AmenityResponse, OpeningHoursResponse } from "@/lib/api/types";
import type { EstateTime, TimeValue } from "@/lib/estate-time";
import { i18n } from "@/lib/i18n";

export const MINUTES_PER_DAY = 24 * 60;

export interface BookableDay {
  date: string;
  hasSlots: boolean;
}

export function findOpeningHours(
  amenity: AmenityResponse,
  day: TimeValue,
  estateTime: EstateTime,
): OpeningHoursResponse | undefined {
  if (!amenity.isBookable || amenity.closedDates.includes(estateTime.toIsoDate(day)))
    return undefined;
  const weekday = getISODay(estateTime.toZonedDate(day));
  return amenity.openingHours.find((hours) => hours.weekday === weekday);
}

function getLastStartMinute(hours: OpeningHoursResponse, slotMinutes: number): number {
  const slotCount = Math.floor((hours.closingMinute - hours.openingMinute) / slotMinutes);
  return hours.openingMinute + (slotCount - 1) * slotMinutes;
}

/** Returns today and each later day within the amenity's booking horizon. */
export function listBookableDays(amenity: AmenityResponse, estateTime: EstateTime): BookableDay[] {
  const now = estateTime.getNow();
  const currentMinute = now.getHours() * 60 + now.getMinutes();
  return Array.from({ length: amenity.maxAdvanceDays + 1 }, (_, dayOffset) => {
    const date = estateTime.toIsoDate(addDays(now, dayOffset));
    const hours = findOpeningHours(amenity, date, estateTime);
    const hasSlots =
      hours !== undefined &&
      (dayOffset > 0 || getLastStartMinute(hours, amenity.slotMinutes) > currentMinute);
    return { date, hasSlots };
  });
}

export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function formatOpeningHours(hours: OpeningHoursResponse): string {
  return i18n.t("time.range", {
    start: formatMinuteOfDay(hours.openingMinute),
    end: formatMinuteOfDay(hours.closingMinute),
  });
}

export function formatSlotDuration(minuteCount: number): string {
  return minuteCount % 60 === 0
    ? i18n.t("amenities.hours", { count: minuteCount / 60 })
    : i18n.t("time.minutes", { count: minuteCount });
}

export function formatSlotTimes(
  slot: { startsAt: string; endsAt: string },
  estateTime: EstateTime,
): string {
  return i18n.t("time.range", {
    start: estateTime.formatTime(slot.startsAt),
    end: estateTime.formatTime(slot.endsAt),
  });
}

export function formatLongDate(day: TimeValue, estateTime: EstateTime): string {
  return `${estateTime.formatPattern(day, "EEEE")} ${estateTime.formatDate(day)}`;
}

export function formatWeekday(isoWeekday: number, pattern: "EEE" | "EEEE" = "EEEE"): string {
  return format(setISODay(0, isoWeekday), pattern);
}
