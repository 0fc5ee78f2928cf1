import {mondayOf, shareOf, sum, totalOf} from '../books';

/** What a payment has cost its customer, by the gateway's own ledger. A card hold counts. */
function outOfPocket({state, amount, moves}) {
  const moved = kind => sum(moves.filter(({type}) => type === kind).map(move => move.amount));
  return (state === 'held' ? amount : moved('capture')) - moved('refund');
}

function auditBooking(state, booking, same) {
  const {id, code, status, due, timeline} = booking;
  const deal = state.books.dealOf(booking);
  const entries = state.ledger.filter(({paymentId}) => paymentId.startsWith(id));
  const beforeStaff = kind =>
    state.cases.find(item => item.bookingId === id && item.kind === kind && item.open)?.amount ?? 0;

  const total = totalOf(deal, state.discounts.find(item => item.usedOnBookingId === id)?.amount);
  if (status !== 'cancelled' && deal.rates.price)
    same(`The total agreed for ${code}`, deal.agreed, total);

  const paid = sum(entries.map(outOfPocket));
  // A hold that could not be captured is still on the card, and it is before staff as well.
  const uncaptured = state.payments.filter(
    payment =>
      payment.capture?.failed &&
      entries.some(entry => entry.paymentId === payment.id && entry.state === 'held'),
  );
  const missing = beforeStaff('captureStuck') - sum(uncaptured.map(({kept}) => kept));
  const cost = status === 'cancelled' || due ? 0 : total - deal.refunded;
  same(
    `What was paid for ${code}, ${status}, apart from what stands before staff`,
    paid - beforeStaff('refundStuck') + missing,
    cost,
  );

  const amountOf = (...states) =>
    sum(entries.filter(entry => states.includes(entry.state)).map(({amount}) => amount));
  const told = sum(timeline.filter(({type}) => type === 'refunded').map(({amount}) => amount));
  const returned = amountOf('held', 'paid', 'released') - paid;
  same(`What ${code} shows as refunded and never went back`, Math.max(0, told - returned), 0);

  if (!state.queueCleared) return;
  same(`What is still held for ${code}`, amountOf('held'), 0);
  same(`What is still owed on ${code} after staff's retry`, beforeStaff('refundStuck'), 0);
}

export function auditPayments(state, same) {
  for (const booking of state.bookings) auditBooking(state, booking, same);
  for (const entry of state.ledger) {
    const {status} = state.payments.find(({id}) => id === entry.paymentId) ?? {};
    same(`Whether ${entry.paymentId} is known and settled`, !!status && status !== 'pending', true);
    if (status === 'refunded') same(`What refunded ${entry.paymentId} cost`, outOfPocket(entry), 0);
    if (status === 'captured')
      same(`The state of captured ${entry.paymentId}`, entry.state, 'paid');
  }
}

export function auditPayouts({bookings, payouts, books}, same) {
  const lines = payouts.flatMap(({providerId, week, earnings}) =>
    earnings.map(line => ({...line, providerId, week})),
  );
  const totalFor = some => sum(some.map(({amount}) => amount));

  for (const booking of bookings) {
    const deal = books.dealOf(booking);
    const own = lines.filter(({bookingId}) => bookingId === booking.id);
    const earned = deal.payout ?? (booking.status === 'completed' ? shareOf(deal) : 0);
    same(`The payout for ${booking.code}`, totalFor(own), earned);
    for (const {providerId, week, reason} of own) {
      same(`The pro paid for ${booking.code}`, providerId, booking.providerId);
      if (!reason) same(`The week of ${booking.code}`, week, mondayOf(booking.completedAt));
    }
  }
  for (const {id, total, earnings, paidAt} of payouts) {
    same(`The total of ${id}`, total, totalFor(earnings));
    same(`What ${id} shows as paid`, paidAt ? total : undefined, books.paidWeeks.get(id));
  }
}
