import { addMonths } from "date-fns/addMonths";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { z } from "zod";

import type { RegisterHouseholdStaffRequest } from "@/lib/api/types";
import type { EstateTime } from "@/lib/estate-time";
import { i18n } from "@/lib/i18n";
import { buildRequiredText, MAX_NAME_LENGTH } from "@/lib/validation";

const DEFAULT_START_HOUR = 7;
const DEFAULT_END_HOUR = 18;
const DEFAULT_TERM_MONTHS = 6;

// The server checks the end date's range, and names the field.
export const staffSchema = z.object({
  name: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
  occupation: z.enum(["nanny", "driver", "cleaner", "cook", "gardener", "other"]),
  weekdays: z.array(z.number()).min(1, i18n.t("householdStaff.daysRequired")),
  startTime: z.date(),
  endTime: z.date(),
  endDate: z.date(),
});

export type StaffFormValues = z.infer<typeof staffSchema>;

export function buildDefaultValues(estateTime: EstateTime): StaffFormValues {
  const today = startOfDay(estateTime.getNow());
  return {
    name: "",
    occupation: "nanny",
    weekdays: [1, 2, 3, 4, 5],
    startTime: setHours(today, DEFAULT_START_HOUR),
    endTime: setHours(today, DEFAULT_END_HOUR),
    endDate: addMonths(today, DEFAULT_TERM_MONTHS),
  };
}

export function buildStaffRequest(
  id: string,
  values: StaffFormValues,
  estateTime: EstateTime,
): RegisterHouseholdStaffRequest {
  return {
    ...values,
    id,
    startTime: estateTime.formatTime(values.startTime),
    endTime: estateTime.formatTime(values.endTime),
    endDate: estateTime.toIsoDate(values.endDate),
  };
}
