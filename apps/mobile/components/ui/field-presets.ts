import { MAX_PLATE_LENGTH } from "@/lib/validation";

import type { TextFieldProps } from "./text-field";

/** The icon, keyboard and correction settings of a common field. Spread it into the field. */
type FieldPreset = Partial<TextFieldProps>;

export const NAME_FIELD = {
  icon: "person-outline",
  autoCapitalize: "words",
  autoCorrect: false,
} satisfies FieldPreset;

export const PHONE_FIELD = { icon: "call", inputMode: "tel" } satisfies FieldPreset;

export const EMAIL_FIELD = {
  icon: "mail-outline",
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies FieldPreset;

export const PLATE_FIELD = {
  icon: "directions-car",
  autoCapitalize: "characters",
  autoCorrect: false,
  maxLength: MAX_PLATE_LENGTH,
} satisfies FieldPreset;

export const UNIT_FIELD = {
  icon: "home",
  autoCapitalize: "characters",
  autoCorrect: false,
} satisfies FieldPreset;
