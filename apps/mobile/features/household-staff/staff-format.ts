import type { HouseholdStaffSummary, Occupation } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import type { IllustrationName } from "@/lib/illustrations";

/** ISO numbers, Monday being 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export const OCCUPATION_ILLUSTRATIONS: Record<Occupation, IllustrationName> = {
  nanny: "guest",
  driver: "vehicle",
  cleaner: "broom",
  cook: "bell",
  gardener: "tree",
  other: "key",
};

/** Shortens three or more consecutive days to a range. */
export function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return i18n.t("householdStaff.everyDay");
  const names = WEEKDAYS.filter((day) => weekdays.includes(day)).map((day) =>
    i18n.t(`householdStaff.weekdays.${day}`),
  );
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isConsecutive && names.length >= 3
    ? i18n.t("time.range", { start: names[0], end: names[names.length - 1] })
    : names.join(", ");
}

export function formatHours({
  startTime,
  endTime,
}: Pick<HouseholdStaffSummary, "startTime" | "endTime">): string {
  const times = { start: startTime, end: endTime };
  return endTime > startTime
    ? i18n.t("time.range", times)
    : i18n.t("householdStaff.overnight", times);
}
