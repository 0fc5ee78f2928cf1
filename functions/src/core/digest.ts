import {createHash} from 'node:crypto';

/** A document id for any text. It can't be read back, but a guess at the text can be checked. */
export const digest = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
