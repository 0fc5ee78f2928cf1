import type {Input, Output} from '../../../domain/api';
import {submitBooking} from '../../../domain/lifecycle/submit';
import type {Discount} from '../../../domain/model/customer';
import {paths} from '../../../domain/paths';
import type {UserContext} from '../core/context';
import {transact} from '../core/store';
import {digest} from '../core/digest';
import {gatewayOf, openCheckout} from '../payments/gateway';
import {followUp} from './timers';

export async function submit(
  context: UserContext,
  order: Input<'bookings', 'submit'>,
): Promise<Output<'bookings', 'submit'>> {
  const {db, user} = context;
  gatewayOf(context);
  // The id follows from the request's, so a repeated request finds its own booking.
  const id = digest(user.id, order.requestId);

  const {booking, payment} = await transact(context, async ({records, load, loadQuery}) => {
    const source = order.rebookOf ? [paths.booking(order.rebookOf)] : [];
    await load(
      paths.booking(id),
      paths.customer(user.id),
      paths.category(order.categoryId),
      paths.settings(),
      ...source,
    );
    const earlier = records.find(paths.booking(id));
    if (earlier) return {booking: earlier};

    const [discounts] = await Promise.all([
      loadQuery<Discount>(
        db
          .collection('discounts')
          .where('userId', '==', user.id)
          .where('status', '==', 'available'),
      ),
      load(...source.flatMap(path => records.find(path)?.providerId ?? []).map(paths.provider)),
    ]);
    const made = submitBooking(records, {id, user, discounts}, order);
    const [attempt] = made.paymentIds.map(paths.payment);
    return {booking: made, payment: attempt ? records.get(attempt) : undefined};
  });

  await followUp(context, booking);
  // The booking stands if the gateway is down: its own screen offers to pay again.
  const checkoutUrl = await openCheckout(context, booking, order, payment).catch(() => null);
  return {bookingId: id, checkoutUrl};
}
