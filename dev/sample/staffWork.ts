import type {Payout} from '../../domain/model/earnings';
import type {Payment} from '../../domain/model/payment';
import {addDays, dayOf, weekOf} from '../../domain/time';
import {list} from '../../functions/src/core/store';
import type {Stage} from './stage';

/** What staff have done so far: weeks paid, a refund, a health date and an invitation. */
export async function staffWork(stage: Stage): Promise<void> {
  const tess = stage.as('tess');
  const {db} = await stage.server.context();
  const today = dayOf(stage.present);

  const payouts = await list<Payout>(
    db.collection('payouts').where('week', '<', addDays(weekOf(today), -7)),
  );
  await Promise.all(
    payouts.map(({providerId, week, total}, index) =>
      tess.call('staff', 'markWeekPaid', {
        providerId,
        week,
        total,
        reference: `GC-${40110 + index}`,
      }),
    ),
  );

  const [payment] = await list<Payment>(
    db.collection('payments').where('customerId', '==', 'carmen').limit(1),
  );
  if (payment) {
    const {id: bookingId, payout} = await stage.booking(payment.bookingId);
    const refund = {paymentId: payment.id, amount: 100_00, reason: 'Goodwill for a late start'};
    await tess.call('staff', 'refund', {bookingId, payout, requestId: 'goodwill', ...refund});
  }

  await tess.call('staff', 'editPro', {providerId: 'jun', healthDate: addDays(today, 12)});
  await tess.call('staff', 'invite', {
    contact: '0917 555 0199',
    role: 'pro',
    categoryIds: ['hair'],
  });
}
