import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Converts a number as people type it to E.164, or returns `null` if it is not possible. */
export function normalizeMobileNumber(text: string): string | null {
  const number = parsePhoneNumberFromString(text);
  // The parser skips words around a number and accepts an extension.
  return number?.isPossible() && !/\p{L}/u.test(text) ? number.number : null;
}

export function formatMobileNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
