/** What stands between a pro and their offers. */
import {healthValid} from '../matching';
import type {Provider} from '../model/provider';
import {HEALTH_WARNING_DAYS} from '../policy';
import {addDays, dayOf} from '../time';

export function healthState(pro: Provider, now: number) {
  if (!pro.healthCheckExpiresAt) return 'missing';
  if (!healthValid(pro, now)) return 'lapsed';
  return pro.healthCheckExpiresAt <= addDays(dayOf(now), HEALTH_WARNING_DAYS) ? 'ending' : 'valid';
}

/** The first reason that no offer can come, starting with those that the switch can't mend. */
export function offerState(pro: Provider, now: number) {
  if (pro.suspended) return 'suspended';
  if (!pro.verified) return 'unverified';
  if (!healthValid(pro, now)) return 'healthLapsed';
  if (pro.categoryIds.length === 0) return 'noCategories';
  if (!pro.available) return 'switchedOff';
  return pro.hours.some(Boolean) ? 'open' : 'noHours';
}
export type OfferState = ReturnType<typeof offerState>;

export const OWN_TASKS = ['photo', 'home', 'payout'] as const;
export const STAFF_TASKS = ['categories', 'health', 'verified'] as const;
export type SetUpTask = (typeof OWN_TASKS | typeof STAFF_TASKS)[number];

export const isNewPro = (pro: Provider): boolean => !pro.verified && !pro.suspended;

export const tasksDone = (pro: Provider, now: number): Record<SetUpTask, boolean> => ({
  photo: pro.hasPhoto,
  home: pro.homeLat !== null,
  payout: pro.payoutAccount !== null,
  categories: pro.categoryIds.length > 0,
  health: healthValid(pro, now),
  verified: pro.verified,
});
