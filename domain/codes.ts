import type {Random} from './records';

/** No 0/O, 1/I/L, 2/Z, 5/S or 8/B pairs: these codes are read aloud and typed from memory. */
const PLAIN_CHARACTERS = '23456789ACDEFGHJKMNPQRTUVWXY';

const REFERRAL_CODE_LENGTH = 8;

export const newBookingCode = (random: Random): string => `GH-${random(PLAIN_CHARACTERS, 4)}`;
export const newDoorCode = (random: Random): string => random('0123456789', 4);
export const newReferralCode = (random: Random): string =>
  random(PLAIN_CHARACTERS, REFERRAL_CODE_LENGTH);

/** A code as typed or pasted: case, spaces and dashes don't matter. */
export const plainCode = (text: string): string =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
