import { tz, type TZDate, tzOffset } from "@date-fns/tz";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { i18n } from "./i18n";

const MILLISECONDS_PER_MINUTE = 60_000;

/** A date, epoch milliseconds, an ISO 8601 instant, or a `YYYY-MM-DD` date in the estate. */
export type TimeValue = Date | number | string;

/** Converts and formats times in the estate's zone, whatever zone the phone is in. */
export class EstateTime {
  constructor(
    readonly timeZone: string,
    private readonly getCurrentTime: () => number,
  ) {}

  getNow(): TZDate {
    return this.toZonedDate(this.getCurrentTime());
  }

  /** date-fns functions do calendar arithmetic on the result in the estate's zone. */
  toZonedDate(value: TimeValue): TZDate {
    const convertDate = tz(this.timeZone);
    return typeof value === "string" ? parseISO(value, { in: convertDate }) : convertDate(value);
  }

  private toInstant(value: TimeValue): Date {
    const isCalendarDate = typeof value === "string" && !value.includes("T");
    return isCalendarDate ? this.toZonedDate(value) : new Date(value);
  }

  /**
   * Returns the estate's local time in ISO 8601 form, with one offset lookup. A TZDate makes
   * several, which is too slow for list rows, because on Hermes each runs the Intl polyfill.
   */
  private toLocalIsoString(value: TimeValue): string {
    const instant = this.toInstant(value);
    const offsetMs = tzOffset(this.timeZone, instant) * MILLISECONDS_PER_MINUTE;
    return new Date(instant.getTime() + offsetMs).toISOString();
  }

  toIsoDate(value: TimeValue): string {
    return this.toLocalIsoString(value).slice(0, 10);
  }

  /** Returns the estate's date of `value` as midnight in the phone's zone. */
  private toCalendarDate(value: TimeValue): Date {
    return parseISO(this.toIsoDate(value));
  }

  /** Returns 0 for today, 1 for tomorrow and -1 for yesterday. */
  getDayOffset(value: TimeValue): number {
    return differenceInCalendarDays(
      this.toCalendarDate(value),
      this.toCalendarDate(this.getCurrentTime()),
    );
  }

  formatPattern(value: TimeValue, pattern: string): string {
    return format(this.toZonedDate(value), pattern);
  }

  formatTime(value: TimeValue): string {
    return this.toLocalIsoString(value).slice(11, 16);
  }

  formatDate(value: TimeValue): string {
    const date = this.toCalendarDate(value);
    const today = this.toCalendarDate(this.getCurrentTime());
    return format(date, date.getFullYear() === today.getFullYear() ? "d MMM" : "d MMM yyyy");
  }

  formatDay(value: TimeValue): string {
    switch (this.getDayOffset(value)) {
      case -1:
        return i18n.t("time.yesterday");
      case 0:
        return i18n.t("time.today");
      case 1:
        return i18n.t("time.tomorrow");
      default:
        return this.formatDate(value);
    }
  }

  formatDateTime(value: TimeValue): string {
    return `${this.formatDay(value)}, ${this.formatTime(value)}`;
  }

  /** Includes the date only when `value` is not today. */
  formatRecentTime(value: TimeValue): string {
    return this.formatWindowEnd(this.getCurrentTime(), value);
  }

  formatWindow(start: TimeValue, end: TimeValue): string {
    return i18n.t("time.range", {
      start: this.formatDateTime(start),
      end: this.formatWindowEnd(start, end),
    });
  }

  /** Includes the date only when `end` is on another day than `start`. */
  formatWindowEnd(start: TimeValue, end: TimeValue): string {
    return this.toIsoDate(start) === this.toIsoDate(end)
      ? this.formatTime(end)
      : this.formatDateTime(end);
  }

  formatAge(value: TimeValue): string {
    const minuteCount = differenceInMinutes(this.getCurrentTime(), this.toInstant(value));
    const dayCount = -this.getDayOffset(value);
    if (minuteCount < 1) return i18n.t("time.justNow");
    if (minuteCount < 60) return i18n.t("time.minutesAgo", { count: minuteCount });
    if (dayCount === 0) return i18n.t("time.hoursAgo", { count: Math.floor(minuteCount / 60) });
    if (dayCount > 1 && dayCount < 7) return i18n.t("time.daysAgo", { count: dayCount });
    return this.formatDay(value);
  }
}

export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}
