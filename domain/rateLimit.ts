import {refuse} from './refusal';
import {MINUTE} from './time';

export interface RateLimit {
  count: number;
  per: number;
}

/** A TTL policy in firestore.indexes.json deletes the document some time after this date. */
export interface ShortLived {
  discardAt: Date;
}

/** A record of uses is worth keeping only while its latest one still counts. */
export const keptFor = ({per}: RateLimit, now: number): ShortLived => ({
  discardAt: new Date(now + per),
});

/** Adds this use to the times of the recent ones, or refuses it and says how long to wait. */
export function admit(times: number[], {count, per}: RateLimit, now: number): number[] {
  const recent = times.filter(at => at > now - per);
  const oldest = recent.at(-count);
  if (oldest !== undefined) refuse('tooOften', {minutes: Math.ceil((oldest + per - now) / MINUTE)});
  return [...recent, now];
}
