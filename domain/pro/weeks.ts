/** A pro's earnings, week by week. */
import type {Payout} from '../model/earnings';
import {addDays, dayOf, daysFrom, weekOf, type Day} from '../time';

export type Week = Omit<Payout, 'id' | 'providerId'>;

/** This week, even before anything is earned in it, and then the earlier ones. */
export function weeksOf(payouts: Payout[], now: number): [Week, ...Week[]] {
  const week = weekOf(dayOf(now));
  const blank = {week, earnings: [], total: 0, paidAt: null, reference: null};
  return [
    payouts.find(payout => payout.week === week) ?? blank,
    ...payouts.filter(payout => payout.week < week),
  ];
}

export const payDay = ({week}: Week): Day => addDays(week, 7);

/** A change made after the week ended counts on its Sunday, so that the days add up to the total. */
export function dailyTotals({week, earnings}: Week): {day: Day; total: number}[] {
  const sunday = addDays(week, 6);
  const countsOn = (at: number) => (dayOf(at) > sunday ? sunday : dayOf(at));
  return daysFrom(week, 7).map(day => ({
    day,
    total: earnings
      .filter(({at}) => countsOn(at) === day)
      .reduce((sum, {amount}) => sum + amount, 0),
  }));
}
