import type {PayoutAccount} from '../model/provider';
import {dayOf, weekOf, type Day} from '../time';

/** Only such a week can be marked paid, so new earnings always have an unpaid week to go into. */
export const weekHasEnded = (week: Day, now: number): boolean => week < weekOf(dayOf(now));

export const accountProvider = ({kind, bank}: PayoutAccount): string =>
  ({gcash: 'GCash', maya: 'Maya', bank})[kind];
