import { z } from "zod";

import type { EstateSettingsResponse } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { formatIdentifier } from "@/lib/phone";
import {
  buildOptionalText,
  buildRequiredText,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from "@/lib/validation";

export const PHONE_FIELD_NAMES = ["gatePhone", "officePhone"] as const;
export const BANK_FIELD_NAMES = ["bankName", "bankAccountName", "bankAccountNumber"] as const;

function buildNullableText(maxLength: number) {
  return buildOptionalText(maxLength).transform((text) => text || null);
}

export const estateSettingsSchema = z
  .object({
    name: buildRequiredText(MAX_NAME_LENGTH, i18n.t("validation.nameRequired")),
    gatePhone: buildNullableText(MAX_PHONE_LENGTH),
    officePhone: buildNullableText(MAX_PHONE_LENGTH),
    bankName: buildNullableText(MAX_NAME_LENGTH),
    bankAccountName: buildNullableText(MAX_NAME_LENGTH),
    bankAccountNumber: buildNullableText(MAX_NAME_LENGTH),
  })
  .superRefine((settings, context) => {
    const emptyNames = BANK_FIELD_NAMES.filter((name) => !settings[name]);
    if (emptyNames.length === BANK_FIELD_NAMES.length) return;
    const message = i18n.t("estateSettings.bankIncomplete");
    for (const name of emptyNames) context.addIssue({ code: "custom", path: [name], message });
  });

export function buildSettingsValues(
  settings: EstateSettingsResponse,
): z.input<typeof estateSettingsSchema> {
  return {
    name: settings.name,
    gatePhone: formatIdentifier(settings.gatePhone ?? ""),
    officePhone: formatIdentifier(settings.officePhone ?? ""),
    bankName: settings.bankName ?? "",
    bankAccountName: settings.bankAccountName ?? "",
    bankAccountNumber: settings.bankAccountNumber ?? "",
  };
}
