/** The figures of one-time codes and passwords. */
import * as z from 'zod';
import {refuse} from './refusal';
import {HOUR, MINUTE, SECOND} from './time';

export const CODE_DIGITS = 6;
export const CODE_LIFE = 5 * MINUTE;
export const CODE_TRIES = 5;
export const RESEND_WAIT = 60 * SECOND;
export const CODES_TO_A_RECIPIENT = {count: 5, per: HOUR};
/** A mobile network puts many people behind one address. */
export const CODES_FROM_AN_ADDRESS = {count: 60, per: HOUR};
export const CODES_FROM_A_USER = {count: 10, per: HOUR};

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const checkedPassword = (password: string): string =>
  passwordSchema.safeParse(password).data ??
  refuse('passwordLength', {min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH});

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_DIGITS}}\\b`);

/** The digits of a code as typed, or as pasted with spaces or with the whole message around it. */
export function codeDigits(text: string): string {
  const plain = text.normalize('NFKC');
  return WHOLE_CODE.exec(plain)?.[0] ?? plain.replace(/\D/g, '').slice(0, CODE_DIGITS);
}
