import type {placeActions} from '../../../domain/api/places';
import {admit, type RateLimit} from '../../../domain/rateLimit';
import {MINUTE} from '../../../domain/time';
import type {Handlers, UserContext} from '../core/context';
import {describePin, searchPlaces} from './lookup';

const LOOKUP_RATE: RateLimit = {count: 300, per: MINUTE};

let tally = {minute: 0, times: new Map<string, number[]>()};

/**
 * Counted in each instance's memory, afresh every minute. `throttle` would write one document at
 * every keystroke, which is faster than Firestore sustains.
 */
function countLookup({user, now}: UserContext): void {
  const minute = Math.floor(now / MINUTE);
  if (minute !== tally.minute) tally = {minute, times: new Map()};
  tally.times.set(user.id, admit(tally.times.get(user.id) ?? [], LOOKUP_RATE, now));
}

export const placeHandlers: Handlers<typeof placeActions> = {
  async search(context, {text}) {
    countLookup(context);
    return searchPlaces(text, context.ports.nominatimUrl);
  },

  async describe(context, point) {
    countLookup(context);
    return describePin(point, context.ports.nominatimUrl);
  },
};
