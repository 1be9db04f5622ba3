import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Groups the digits of an E.164 number. An e-mail address is returned unchanged. */
export function formatIdentifier(identifier: string): string {
  const phoneNumber = parsePhoneNumberFromString(identifier, { extract: false });
  return phoneNumber?.formatInternational() ?? identifier;
}
