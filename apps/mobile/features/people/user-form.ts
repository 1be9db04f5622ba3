import { z } from "zod";

import { TRADES } from "@/components/trade-field";
import type { Role } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import {
  buildOptionalText,
  buildRequiredText,
  MAX_IDENTIFIER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from "@/lib/validation";

export const ROLES = ["resident", "guard", "worker", "manager"] as const satisfies Role[];

/** For a user who has no number, after an import by e-mail address or a detachment. */
export const optionalPhoneUserSchema = z.object({
  role: z.enum(ROLES),
  name: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
  phone: buildOptionalText(MAX_PHONE_LENGTH),
  email: buildOptionalText(MAX_IDENTIFIER_LENGTH),
  trade: z.enum(TRADES),
  unitId: z.string(),
});

export const userSchema = optionalPhoneUserSchema
  .extend({ phone: buildRequiredText(MAX_PHONE_LENGTH, i18n.t("validation.phoneRequired")) })
  .refine(({ role, unitId }) => role !== "resident" || unitId !== "", {
    path: ["unitId"],
    error: i18n.t("errors.unitRequired"),
  });

/** Without SMS, a user who cannot be given a staff code can sign in only by e-mail. */
export const userSchemaWithoutSms = userSchema.refine(
  ({ role, email }) => isManagedRole(role) || email !== "",
  { path: ["email"], error: i18n.t("people.emailRequired") },
);

export type UserFormValues = z.infer<typeof userSchema>;

/** Returns whether a manager can issue codes for accounts of `role` and change their identifiers. */
export function isManagedRole(role: Role): boolean {
  return role === "guard" || role === "worker";
}
