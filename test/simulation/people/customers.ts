/** What customers do. Whatever takes effect, they write in the books. */
import fc from 'fast-check';
import {HOME} from '../../../dev/sample/people';
import {categoryOf, DAY, HOUR, isSameDay, LAUNCH_PRICES, midnightOf, totalOf} from '../books';

const WISH = fc.record({
  variantId: fc.constantFrom(...Object.keys(LAUNCH_PRICES)),
  withAddOn: fc.boolean(),
  sameDay: fc.boolean(),
  therapist: fc.constantFrom('any', 'any', 'woman', 'man'),
});

/** Few hours, so that jobs compete for pros; and some days so far off that a card hold must end. */
function someTime({now}, dice, {variantId}) {
  const day = midnightOf(now) + dice.pick([0, 0, 0, 1, 1, 1, 1, 1, 2, 2, 2, 7]) * DAY;
  const start = day + dice.pick([10, 10, 11, 12.5, 13, 15, 15]) * HOUR;
  const notice = variantId === 'aircon-repair' ? DAY : 3 * HOUR;
  const daysShort = Math.max(0, Math.ceil((now + notice - start) / DAY));
  return dice.chance(0.95) ? start + daysShort * DAY : start;
}

const paying = (market, dice) => ({
  requestId: market.newRequestId(),
  method: dice.pick(['card', 'card', 'gcash', 'grabpay']),
  returnTo: 'app',
});

/** A new booking, or Book Again from `source`. */
export async function submit(market, dice, customerId, source?) {
  const {books, world, now} = market;
  const earlier = source && books.dealOf(source);
  const wish = dice.draw(WISH);
  const {variantId} = earlier ?? wish;
  const rates = earlier?.rates ?? books.prices[variantId];
  const scheduledAt = someTime(market, dice, {variantId});
  const deal = {
    ...{customerId, variantId, rates, commission: books.commission, refunded: 0},
    withAddOn: wish.withAddOn && !!rates.addOn,
    sameDay: isSameDay({variantId, sameDay: wish.sameDay}, scheduledAt, now),
    askedFor: source?.providerId,
  };
  const unspent = (await world.discountsOf(customerId)).filter(
    ({status}) => status === 'available',
  );
  const order = {
    ...{variantId, scheduledAt, address: HOME, notes: '', photos: [], ...paying(market, dice)},
    categoryId: categoryOf(variantId),
    addOnIds: deal.withAddOn ? [rates.addOn.id] : [],
    sameDay: deal.sameDay,
    answers: {health: ['none'], therapist: [wish.therapist]},
    rebookOf: source?.id ?? null,
  };

  async function agreeTo(total) {
    const reply = await market.tap(dice, customerId, 'bookings.submit', {...order, total});
    if (reply.tookEffect) books.deals.set(order.requestId, {...deal, agreed: total});
    return reply;
  }
  const reply = await agreeTo(totalOf(deal, Math.max(0, ...unspent.map(({amount}) => amount))));
  if (!reply.tookEffect && reply.outcome === 'totalChanged') await agreeTo(reply.params.total);
}

export async function claimReferral(market, dice, customerId) {
  const ownerId = dice.pick(market.customers);
  const {referralCode: code} = await market.world.get(`customers/${ownerId}`);
  // Its rate limit commits first, so a death would leave unknown whether the code was taken.
  const claim = await market.tap(
    dice,
    customerId,
    'rewards.claimReferral',
    {code},
    {mortal: false},
  );
  if (claim.tookEffect) market.books.referrers.set(customerId, ownerId);
}

const tap = async ({market, dice, booking}, name, input = {}) =>
  (await market.tap(dice, booking.customerId, name, {bookingId: booking.id, ...input})).tookEffect;

const ask = name => scene =>
  tap(scene, name, {requestId: scene.market.newRequestId(), message: 'Po'});

export const customerMoves = {
  pay: scene =>
    tap(scene, 'bookings.pay', {
      dueId: scene.booking.due?.id ?? 'none',
      ...paying(scene.market, scene.dice),
    }),
  checkPayment: scene => tap(scene, 'bookings.checkPayment'),
  cancel: scene => tap(scene, 'bookings.cancel'),
  rejectQuote: scene => tap(scene, 'bookings.rejectQuote'),
  askToCancel: ask('bookings.askToCancel'),
  askForHelp: ask('bookings.askForHelp'),
  reschedule: scene =>
    tap(scene, 'bookings.reschedule', {
      scheduledAt: someTime(scene.market, scene.dice, scene.deal),
    }),

  async choose(scene) {
    const {market, dice, booking, deal} = scene;
    const pro = deal.askedFor && dice.chance(0.5) ? 'same' : 'any';
    const scheduledAt = dice.chance(0.3) ? booking.scheduledAt : someTime(market, dice, deal);
    const terms = {
      ...(scheduledAt !== booking.scheduledAt && {
        sameDay: isSameDay(deal, scheduledAt, market.now),
      }),
      ...(deal.askedFor &&
        pro === 'any' && {askedFor: null, rates: market.books.prices[deal.variantId]}),
    };
    const total = totalOf({...deal, ...terms}, booking.appliedDiscount?.amount);
    if (await tap(scene, 'bookings.choose', {pro, scheduledAt, total, ...paying(market, dice)})) {
      Object.assign(deal, terms, {agreed: total});
    }
  },

  async approveQuote(scene) {
    const amount = scene.booking.quote?.amount ?? 500_00;
    const approval = {amount, ...paying(scene.market, scene.dice)};
    if (await tap(scene, 'bookings.approveQuote', approval)) scene.deal.finalPrice = amount;
  },

  async rate(scene) {
    const stars = scene.dice.between(1, 5);
    if (await tap(scene, 'rewards.rate', {stars, tags: [], comment: ''})) scene.deal.stars = stars;
  },
  blockPro: scene =>
    tap(scene, 'rewards.blockPro', {
      providerId: scene.booking.providerId ?? scene.dice.pick(scene.market.pros),
      blocked: scene.dice.chance(0.5),
    }),
};
