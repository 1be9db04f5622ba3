import type { Control } from "react-hook-form";
import { z } from "zod";

import type { AmenityIllustration, AmenityResponse } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { buildOptionalText, buildRequiredText, MAX_NAME_LENGTH } from "@/lib/validation";

import { formatWeekday } from "./schedule";

const MAX_DESCRIPTION_LENGTH = 500;
const MAX_SLOT_CAPACITY = 200;
const MAX_ADVANCE_DAYS = 90;
const MAX_UPCOMING_BOOKINGS = 20;
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DEFAULT_HOURS = { openingMinute: 8 * 60, closingMinute: 20 * 60 };

export const AMENITY_ILLUSTRATIONS = [
  "pool",
  "tennis",
  "football",
  "gym",
  "party",
  "tree",
] as const satisfies AmenityIllustration[];

export type AmenityFields = Omit<AmenityResponse, "id">;

export const NEW_AMENITY: AmenityFields = {
  name: "",
  description: "",
  illustration: "pool",
  isBookable: true,
  openingHours: ISO_WEEKDAYS.map((weekday) => ({ weekday, ...DEFAULT_HOURS })),
  closedDates: [],
  slotMinutes: 60,
  slotCapacity: 1,
  maxAdvanceDays: 14,
  maxUpcomingBookings: 2,
};

function buildCountField(max: number) {
  return z
    .string()
    .transform(Number)
    .refine(
      (count) => Number.isInteger(count) && count >= 1 && count <= max,
      i18n.t("amenities.form.numberRange", { max }),
    );
}

const daySchema = z.object({
  weekday: z.number(),
  isOpen: z.boolean(),
  openingMinute: z.number(),
  closingMinute: z.number(),
});

export type DayValues = z.input<typeof daySchema>;

function findHoursError(days: DayValues[], slotMinutes: number): string | undefined {
  const openDays = days.filter((day) => day.isOpen);
  if (openDays.length === 0) return i18n.t("amenities.form.noOpenDay");
  const shortDay = openDays.find((day) => day.closingMinute - day.openingMinute < slotMinutes);
  return (
    shortDay && i18n.t("amenities.form.hoursTooShort", { weekday: formatWeekday(shortDay.weekday) })
  );
}

export const amenitySchema = z
  .object({
    name: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
    description: buildOptionalText(MAX_DESCRIPTION_LENGTH),
    illustration: z.enum(AMENITY_ILLUSTRATIONS),
    isBookable: z.boolean(),
    days: z.array(daySchema),
    closedDates: z.array(z.string()),
    slotMinutes: z.number(),
    slotCapacity: buildCountField(MAX_SLOT_CAPACITY),
    maxAdvanceDays: buildCountField(MAX_ADVANCE_DAYS),
    maxUpcomingBookings: buildCountField(MAX_UPCOMING_BOOKINGS),
  })
  .superRefine(({ days, slotMinutes }, context) => {
    const message = findHoursError(days, slotMinutes);
    if (message) context.addIssue({ code: "custom", path: ["days"], message });
  })
  .transform(({ days, ...fields }): AmenityFields => ({
    ...fields,
    openingHours: days.filter((day) => day.isOpen).map(({ isOpen, ...hours }) => hours),
  }));

export type AmenityFormValues = z.input<typeof amenitySchema>;

export interface AmenityFieldProps {
  control: Control<AmenityFormValues, unknown, AmenityFields>;
}

/** Drops the closed dates before `today`, so that the stored list does not grow for ever. */
export function buildFormValues(amenity: AmenityFields, today: string): AmenityFormValues {
  return {
    name: amenity.name,
    description: amenity.description,
    illustration: amenity.illustration,
    isBookable: amenity.isBookable,
    days: ISO_WEEKDAYS.map((weekday) => {
      const hours = amenity.openingHours.find((item) => item.weekday === weekday);
      return { weekday, isOpen: hours !== undefined, ...DEFAULT_HOURS, ...hours };
    }),
    closedDates: amenity.closedDates.filter((date) => date >= today),
    slotMinutes: amenity.slotMinutes,
    slotCapacity: String(amenity.slotCapacity),
    maxAdvanceDays: String(amenity.maxAdvanceDays),
    maxUpcomingBookings: String(amenity.maxUpcomingBookings),
  };
}
