/**
 * The simulation's own books: a price list, and what each customer agreed to. Nothing here comes
 * from the product, so a wrong sum there can't agree with itself.
 */
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const midnightOf = at => at - ((at + 8 * HOUR) % DAY);

export function mondayOf(at) {
  const date = new Date(at + 8 * HOUR);
  date.setUTCDate(date.getUTCDate() - ((date.getUTCDay() + 6) % 7));
  return date.toISOString().slice(0, 10);
}

export const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** An estimate has no price. Each service is booked with or without one add-on. */
// prettier-ignore
export const LAUNCH_PRICES = {
  'cleaning-regular-studio': {price: 800_00, minutes: 120, surcharge: 200_00, addOn: {id: 'dishwashing', price: 200_00, minutes: 30}},
  'laundry-fold-5kg':        {price: 380_00, minutes: 30, surcharge: 150_00, addOn: {id: 'comforter', price: 300_00, minutes: 0}},
  'massage-swedish-60':      {price: 600_00, minutes: 60, addOn: {id: 'head-massage', price: 150_00, minutes: 15}},
  'nails-manicure-classic':  {price: 400_00, minutes: 45, addOn: {id: 'nail-art', price: 250_00, minutes: 20}},
  'aircon-repair':           {price: null, minutes: 120},
};

export const categoryOf = variantId => variantId.split('-')[0];

/** Cleaning today is always same-day. For laundry it is the customer's wish. */
export function isSameDay({variantId, sameDay}, scheduledAt, now) {
  if (categoryOf(variantId) === 'cleaning') return midnightOf(scheduledAt) === midnightOf(now);
  return categoryOf(variantId) === 'laundry' && sameDay;
}

export const minutesOf = ({rates, withAddOn}) =>
  rates.minutes + (withAddOn ? rates.addOn.minutes : 0);

/** The price before discounts. It is zero for an estimate until a final price is approved. */
export const grossOf = ({rates, withAddOn, sameDay, finalPrice}) =>
  (rates.price ?? finalPrice ?? 0) +
  (withAddOn ? rates.addOn.price : 0) +
  (sameDay ? rates.surcharge : 0);

export const totalOf = (deal, discount = 0) => Math.max(0, grossOf(deal) - discount);

/** In whole numbers, with half a centavo going to the pro. */
export const shareOf = deal => Math.floor((grossOf(deal) * (100 - deal.commission) + 50) / 100);

export function openBooks() {
  const deals = new Map();
  return {
    prices: {...LAUNCH_PRICES},
    commission: 20,
    /** By the id of the request that submitted it, which is known even if the reply was lost. */
    deals,
    dealOf: booking => deals.get(booking.requestIds[0]),
    /** Completed bookings that a customer had before the simulation began. */
    headStarts: new Map(),
    /** The average and the count that a pro began with. */
    earlierRatings: new Map(),
    /** Whose code each customer used. */
    referrers: new Map(),
    /** What staff sent for each week that they marked paid. */
    paidWeeks: new Map(),
  };
}
