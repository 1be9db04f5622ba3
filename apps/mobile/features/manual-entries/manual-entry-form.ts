import { z } from "zod";

import { VISITOR_KINDS } from "@/components/visitor-kinds";
import { i18n } from "@/lib/i18n";
import {
  buildOptionalText,
  buildRequiredText,
  MAX_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_REASON_LENGTH,
} from "@/lib/validation";

export const REASON_KINDS = ["confirmedByPhone", "emergencyService", "other"] as const;

export const manualEntrySchema = z
  .object({
    visitorKind: z.enum(VISITOR_KINDS),
    visitorName: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
    unitId: z.string().min(1, i18n.t("manualEntries.unitRequired")),
    unitLabel: z.string(),
    plate: buildOptionalText(MAX_PLATE_LENGTH),
    reasonKind: z.enum(REASON_KINDS, i18n.t("manualEntries.reasonRequired")),
    otherReason: buildOptionalText(MAX_REASON_LENGTH),
  })
  .refine(({ reasonKind, otherReason }) => reasonKind !== "other" || otherReason !== "", {
    path: ["otherReason"],
    error: i18n.t("validation.reasonRequired"),
  });

export type ManualEntryValues = z.infer<typeof manualEntrySchema>;

/** The route parameters of `/manual-entries/new` that fill in the form. */
export const manualEntryPrefillSchema = z.object({
  visitorKind: z.enum(VISITOR_KINDS).catch("guest"),
  visitorName: z.string().catch(""),
  unitId: z.string().catch(""),
  unitLabel: z.string().catch(""),
  plate: z.string().catch(""),
});

export function formatReason({ reasonKind, otherReason }: ManualEntryValues): string {
  return reasonKind === "other" ? otherReason : i18n.t(`manualEntries.reasons.${reasonKind}`);
}
