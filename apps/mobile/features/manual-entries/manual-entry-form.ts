import { z } from "zod";

import { visitorSchema } from "@/features/entry-requests/visitor-fields";
import { i18n } from "@/lib/i18n";
import { buildOptionalText, MAX_REASON_LENGTH } from "@/lib/validation";

export const REASON_KINDS = ["confirmedByPhone", "emergencyService", "other"] as const;

export const manualEntrySchema = visitorSchema
  .extend({
    reasonKind: z.enum(REASON_KINDS, i18n.t("manualEntries.reasonRequired")),
    otherReason: buildOptionalText(MAX_REASON_LENGTH),
  })
  .refine(({ reasonKind, otherReason }) => reasonKind !== "other" || otherReason !== "", {
    path: ["otherReason"],
    error: i18n.t("validation.reasonRequired"),
  });

export type ManualEntryValues = z.infer<typeof manualEntrySchema>;

export function formatReason({ reasonKind, otherReason }: ManualEntryValues): string {
  return reasonKind === "other" ? otherReason : i18n.t(`manualEntries.reasons.${reasonKind}`);
}
