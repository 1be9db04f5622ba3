import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";
import { router } from "expo-router";
import { z } from "zod";

import { VISITOR_KINDS } from "@/components/visitor-kinds";
import type { CreateInviteRequest, InviteResponse } from "@/lib/api/types";
import type { EstateTime } from "@/lib/estate-time";
import { i18n } from "@/lib/i18n";
import {
  buildOptionalText,
  buildRequiredText,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_PLATE_LENGTH,
} from "@/lib/validation";
import { getServerTime } from "@/stores/device-store";

const SHORT_WINDOW_HOURS = 4;
const DAY_START_HOUR = 7;
const DAY_END_HOUR = 22;

// The server checks the window's order, length and lead time, and names the field at fault.
export const inviteSchema = z.object({
  visitorKind: z.enum(VISITOR_KINDS),
  guestName: buildRequiredText(MAX_NAME_LENGTH, i18n.t("invites.guestNameRequired")),
  guestPhone: buildOptionalText(MAX_PHONE_LENGTH),
  plate: buildOptionalText(MAX_PLATE_LENGTH),
  type: z.enum(["single", "multi"]),
  validFrom: z.date(),
  validTo: z
    .date()
    .refine((end) => end.getTime() > getServerTime(), i18n.t("errors.inviteWindowEnded")),
});

export type InviteFormValues = z.infer<typeof inviteSchema>;
export type VisitWindow = Pick<InviteFormValues, "validFrom" | "validTo">;

/** The route parameters of `/invites/new` that fill in the form. */
export const invitePrefillSchema = z.object({
  visitorKind: z.enum(VISITOR_KINDS).catch("guest"),
  guestName: z.string().catch(""),
  guestPhone: z.string().catch(""),
  plate: z.string().catch(""),
});

type PastGuest = Pick<InviteResponse, "visitorKind" | "guestName" | "guestPhone" | "plate">;

export function openInviteFormFor({ visitorKind, guestName, guestPhone, plate }: PastGuest): void {
  const params = { visitorKind, guestName, guestPhone: guestPhone ?? "", plate: plate ?? "" };
  router.push({ pathname: "/invites/new", params });
}

export function buildPresetWindow(
  preset: "nextHours" | "tomorrow",
  estateTime: EstateTime,
): VisitWindow {
  const now = startOfMinute(estateTime.getNow());
  if (preset === "nextHours") return { validFrom: now, validTo: addHours(now, SHORT_WINDOW_HOURS) };
  const tomorrow = startOfDay(addDays(now, 1));
  return {
    validFrom: setHours(tomorrow, DAY_START_HOUR),
    validTo: setHours(tomorrow, DAY_END_HOUR),
  };
}

export function buildInviteRequest(id: string, values: InviteFormValues): CreateInviteRequest {
  return {
    ...values,
    id,
    guestPhone: values.guestPhone || null,
    validFrom: values.validFrom.toISOString(),
    validTo: values.validTo.toISOString(),
  };
}
