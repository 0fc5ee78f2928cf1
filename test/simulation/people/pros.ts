/** What pros do. Where a booking has no pro or no offer, a stranger tries. */
const tap = ({market, dice, booking}, name, input) =>
  market.tap(dice, booking.providerId ?? dice.pick(market.pros), name, {
    bookingId: booking.id,
    ...input,
  });

const answerOffer =
  (name, more = {}) =>
  ({market, dice, booking}) => {
    const {id = 'none', providerId = dice.pick(market.pros)} =
      market.providers
        .flatMap(({offers}) => offers)
        .find(({bookingId}) => bookingId === booking.id) ?? {};
    return market.tap(dice, providerId, name, {bookingId: booking.id, offerId: id, ...more});
  };

const step = name => scene => tap(scene, 'bookings.step', {step: name});

export const proMoves = {
  accept: answerOffer('bookings.accept'),
  decline: answerOffer('bookings.decline', {reason: 'badTime'}),
  withdraw: scene => tap(scene, 'bookings.withdraw', {reason: 'Fever'}),
  setOff: step('setOff'),
  arrive: step('arrive'),
  start: step('start'),
  deliver: step('deliver'),
  complete: step('complete'),
  /** Some prices are so low that a discount covers them. */
  quote: scene =>
    tap(scene, 'bookings.quote', {
      amount: scene.dice.chance(0.2) ? 100_00 : scene.dice.between(100_00, 5000_00),
      reason: 'Parts and labour',
    }),
};

/** A pro writes this field themselves, whatever matching is doing. */
export function flipAvailability({world, pros}, dice) {
  return world.db.doc(`providers/${dice.pick(pros)}`).update({available: dice.chance(0.85)});
}
