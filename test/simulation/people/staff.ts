/** What staff do. Whatever takes effect, they write in the books. */
import {categoryOf, grossOf, shareOf} from '../books';

const tap = async ({market, dice}, action, input) =>
  (await market.tap(dice, 'tess', `staff.${action}`, input)).tookEffect;

/** An action with which staff also set the pro's payout. */
async function settle(scene, action, input = {}) {
  const {dice, booking, deal} = scene;
  const payout = booking.providerId
    ? dice.pick([0, shareOf(deal), dice.between(0, grossOf(deal))])
    : 0;
  const done = await tap(scene, action, {
    bookingId: booking.id,
    reason: 'Agreed',
    payout,
    ...input,
  });
  if (done) deal.payout = payout;
  return done;
}

export const staffMoves = {
  assign: scene =>
    tap(scene, 'assign', {
      bookingId: scene.booking.id,
      providerId: scene.dice.pick(scene.market.pros),
    }),
  retryMoney: scene => tap(scene, 'retryMoney', {bookingId: scene.booking.id}),
  cancelBooking: scene => settle(scene, 'cancelBooking'),
  completeBooking: scene => settle(scene, 'completeBooking'),

  /** Staff take no notice of earlier refunds, so some of these ask for too much. */
  async refund(scene) {
    const {market, dice, booking, deal} = scene;
    const paid = (await market.world.payments(booking.id)).filter(({paidAt}) => paidAt);
    if (paid.length === 0) return;
    const payment = dice.pick(paid);
    const amount = dice.chance(0.25)
      ? payment.amount
      : Math.ceil(payment.amount / dice.between(2, 7));
    const request = {requestId: market.newRequestId(), paymentId: payment.id, amount};
    if (await settle(scene, 'refund', request)) deal.refunded += amount;
  },
};

export async function retryStuckMoney(market, dice) {
  const stuck = (await market.world.openCases()).filter(({amount}) => amount);
  if (stuck.length > 0)
    await tap({market, dice}, 'retryMoney', {bookingId: dice.pick(stuck).bookingId});
}

export async function markWeekPaid(market, dice) {
  const {db, rows} = market.world;
  const unpaid = await rows(db.collection('payouts').where('paidAt', '==', null));
  if (unpaid.length === 0) return;
  const {id, providerId, week, total} = dice.pick(unpaid);
  if (await tap({market, dice}, 'markWeekPaid', {providerId, week, total, reference: 'GC-1'})) {
    market.books.paidWeeks.set(id, total);
  }
}

/** Suspends a pro, or ends the suspension of the one who is out. */
export async function reviewPros(market, dice) {
  const {db, rows} = market.world;
  const [suspended] = await rows(db.collection('providers').where('suspended', '==', true));
  await (suspended
    ? tap({market, dice}, 'verifyPro', {providerId: suspended.id})
    : dice.chance(0.3) &&
      tap({market, dice}, 'suspendPro', {
        providerId: dice.pick(market.pros),
        reason: 'A complaint',
      }));
}

/** Odd centavos and commissions, so that payouts need rounding. */
export async function changeTerms(market, dice) {
  const {books, world} = market;
  const variantId = dice.pick(Object.keys(books.prices).filter(id => books.prices[id].price));
  const price = dice.between(300_00, 1200_00);
  books.prices[variantId] = {...books.prices[variantId], price};
  await world.editCatalogue(categoryOf(variantId), variantId, {priceMin: price, priceMax: price});

  const commissionPercent = dice.pick([15, 20, 23]);
  if (await tap({market, dice}, 'setCommission', {commissionPercent})) {
    books.commission = commissionPercent;
  }
}
