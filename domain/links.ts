/** Addresses that lead into the app from outside it. Paths are the same on phones and the web. */
export const APP_SCHEME = 'ginhawa://';

export const bookingPath = (bookingId: string): string => `booking/${bookingId}`;
export const referralPath = (code: string): string => `invite/${code}`;
