import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';

/** Spaces, brackets, dots, slashes, every dash, and the invisible marks that contact apps copy. */
const SEPARATORS = /[\s()./\p{Pd}\p{Cf}]/gu;

/**
 * A Philippine mobile number in E.164 however it was typed, or null. This brings 100 KB of
 * numbering plans with it, so the app imports it only from screens that load lazily.
 */
export function parseMobile(text: string): string | null {
  const digits = text.normalize('NFKC').replace(SEPARATORS, '');
  if (!/^\+?\d+$/.test(digits)) return null;
  const phone = parsePhoneNumberFromString(digits, 'PH');
  return phone?.country === 'PH' && phone.getType() === 'MOBILE' ? phone.number : null;
}
