import { z } from "zod";

import { i18n } from "./i18n";

export const CODE_LENGTH = 6;
export const MAX_NAME_LENGTH = 80;
export const MAX_SEARCH_LENGTH = 80;
export const MAX_UNIT_LABEL_LENGTH = 40;
export const MAX_PHONE_LENGTH = 40;
export const MAX_IDENTIFIER_LENGTH = 254;
export const MAX_PLATE_LENGTH = 20;
export const MAX_REASON_LENGTH = 500;

/** Counts Unicode code points, as the server does. `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function buildOptionalText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      i18n.t("validation.tooLong", { count: maxLength }),
    );
}

export function buildRequiredText(maxLength: number, requiredMessage: string): z.ZodString {
  return buildOptionalText(maxLength).min(1, requiredMessage);
}
