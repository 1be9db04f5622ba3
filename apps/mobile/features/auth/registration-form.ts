import { z } from "zod";

import { profileSchema } from "@/components/profile-fields";
import { TRADES } from "@/components/trade-field";
import type { CurrentUserResponse } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { formatIdentifier } from "@/lib/phone";
import { buildOptionalText, MAX_UNIT_LABEL_LENGTH } from "@/lib/validation";

export const APPLICANT_ROLES = ["resident", "worker"] as const;

export const registrationSchema = profileSchema
  .extend({
    estateId: z.string().min(1, i18n.t("register.estateRequired")),
    role: z.enum(APPLICANT_ROLES),
    unitLabel: buildOptionalText(MAX_UNIT_LABEL_LENGTH),
    trade: z.enum(TRADES),
    directoryVisible: z.boolean(),
  })
  .refine(({ role, unitLabel }) => role === "worker" || unitLabel !== "", {
    path: ["unitLabel"],
    error: i18n.t("register.unitRequired"),
  });

/** `user` is the rejected or removed account that registers again, or null for a new one. */
export function buildRegistrationValues(
  user: CurrentUserResponse | null,
  identifier: string,
): z.infer<typeof registrationSchema> {
  return {
    estateId: user?.estate.id ?? "",
    role: user?.role === "worker" ? "worker" : "resident",
    name: user?.name ?? "",
    phone: formatIdentifier(user?.phone ?? (identifier.includes("@") ? "" : identifier)),
    unitLabel: user?.requestedUnitLabel ?? "",
    trade: user?.trade ?? "plumbing",
    directoryVisible: false,
  };
}
