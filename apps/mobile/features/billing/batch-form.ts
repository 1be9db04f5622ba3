import { z } from "zod";

import type { CreateChargeBatchRequest } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import type { Money } from "@/lib/money";
import { buildRequiredText, MAX_NAME_LENGTH } from "@/lib/validation";

export const SCOPES = ["allUnits", "unit"] as const;
export const KINDS = ["dues", "levy", "other"] as const;
export const RECURRENCES = ["once", "monthly", "quarterly", "yearly"] as const;

export const batchPrefillSchema = z.object({
  unitId: z.string().catch(""),
  unitLabel: z.string().catch(""),
  recurrence: z.enum(RECURRENCES).catch("once"),
});

export type BatchDraft = Omit<CreateChargeBatchRequest, "id">;
export type BatchFormValues = z.input<ReturnType<typeof buildBatchSchema>>;

/** `today` is a `YYYY-MM-DD` date in the estate. */
export function buildBatchSchema(money: Money, today: string) {
  return z
    .object({
      scope: z.enum(SCOPES),
      unitId: z.string(),
      unitLabel: z.string(),
      kind: z.enum(KINDS),
      title: buildRequiredText(MAX_NAME_LENGTH, i18n.t("billing.titleRequired")),
      amount: z
        .string()
        .transform((text) => money.parseAmount(text) ?? 0)
        .refine((amountMinor) => amountMinor > 0, i18n.t("billing.amountInvalid")),
      dueDate: z.string(),
      recurrence: z.enum(RECURRENCES),
    })
    .refine(({ scope, unitId }) => scope === "allUnits" || unitId !== "", {
      path: ["unitId"],
      error: i18n.t("billing.unitRequired"),
    })
    .refine(({ recurrence, dueDate }) => recurrence === "once" || dueDate >= today, {
      path: ["dueDate"],
      error: i18n.t("errors.scheduleStartsInPast"),
    })
    .transform(({ scope, unitId, kind, title, amount, dueDate, recurrence }): BatchDraft => ({
      scope,
      unitId: scope === "unit" ? unitId : null,
      kind,
      title,
      amountMinor: amount,
      dueDate,
      recurrence: recurrence === "once" ? null : recurrence,
    }));
}
