import type {Earning} from '../model/earnings';
import type {PayoutAccount} from '../model/provider';
import {dayOf, weekOf, type Day} from '../time';

/** Only such a week can be marked paid, so new earnings always have an unpaid week to go into. */
export const weekHasEnded = (week: Day, now: number): boolean => week < weekOf(dayOf(now));

/** Staff's changes to a job's payout are lines of their own, and not more jobs. */
export const jobCount = (earnings: Earning[]): number =>
  new Set(earnings.map(({bookingId}) => bookingId)).size;

export const accountProvider = ({kind, bank}: PayoutAccount): string =>
  ({gcash: 'GCash', maya: 'Maya', bank})[kind];
