import {Defect} from '../defect';
import type {Booking} from '../model/booking';
import {payoutId} from '../model/earnings';
import {paths} from '../paths';
import {grossOf} from '../pricing';
import {addDays, dayOf, weekOf, type Day} from '../time';
import type {Change} from './events';

/** Where a job's earnings can go: its own week, the next if that is paid, or else the present one. */
export function payoutWeeks(booking: Booking, now: number): Day[] {
  const own = weekOf(dayOf(booking.completedAt ?? now));
  return [own, addDays(own, 7), weekOf(dayOf(now))];
}

/** Adds a line to the pro's earnings. A reason marks it as staff's doing. */
export function credit({booking, records, now}: Change, amount: number, reason: string | null) {
  const {providerId, service} = booking;
  if (!providerId) return;
  const pathOf = (week: Day) => paths.payout(payoutId(providerId, week));
  const week = payoutWeeks(booking, now).find(each => !records.find(pathOf(each))?.paidAt);
  if (!week) throw new Defect('A week was marked paid before it ended.');

  const payout =
    records.find(pathOf(week)) ??
    records.put(pathOf(week), {
      id: payoutId(providerId, week),
      providerId,
      week,
      earnings: [],
      total: 0,
      paidAt: null,
      reference: null,
    });
  payout.total += amount;
  payout.earnings.push({
    bookingId: booking.id,
    code: booking.code,
    art: service.art,
    name: service.name,
    at: now,
    gross: grossOf(booking),
    commissionPercent: booking.commissionPercent,
    amount,
    reason,
  });
}
