import type {Booking, Price, Service} from './model/booking';
import type {AddOn, Category, Variant} from './model/catalogue';
import type {Discount} from './model/customer';
import {refuse} from './refusal';

export const appliesTo = (part: {variantIds?: string[]}, variantId: string): boolean =>
  part.variantIds?.includes(variantId) ?? true;

/** The variant, unless it or its category is retired. */
export const liveVariant = (category: Category, variantId: string): Variant | undefined =>
  category.variants.find(({id, active}) => id === variantId && active && category.active);

export const addOnsFor = (category: Category, variant: Variant): AddOn[] =>
  variant.pricingType === 'estimate'
    ? []
    : category.addOns.filter(addOn => addOn.active && appliesTo(addOn, variant.id));

/**
 * Copies a choice out of the catalogue, or refuses a stale one. With the service of an `earlier`
 * booking, as in Book Again, the variant and the add-ons that it had keep their prices.
 */
export function serviceFrom(
  category: Category,
  choice: {variantId: string; addOnIds: string[]},
  earlier?: Service,
): Service {
  const variant = liveVariant(category, choice.variantId) ?? refuse('variantRetired');
  const addOns = addOnsFor(category, variant).filter(({id}) => choice.addOnIds.includes(id));
  if (addOns.length < new Set(choice.addOnIds).size) refuse('addOnUnavailable');
  const {pricingType, priceMin, priceMax} = earlier ?? variant;

  return {
    categoryId: category.id,
    variantId: variant.id,
    art: category.art,
    categoryName: category.name,
    workLabel: category.workLabel,
    name: variant.name,
    pricingType,
    priceMin,
    priceMax,
    sameDayAllowed: variant.sameDayAllowed,
    sameDaySurcharge: (earlier?.sameDayAllowed ? earlier : variant).sameDaySurcharge,
    addOns: addOns.map(({id, name, price, minutes}) => ({
      id,
      name,
      minutes,
      price: earlier?.addOns.find(kept => kept.id === id)?.price ?? price,
    })),
    minutes: addOns.reduce((sum, {minutes}) => sum + minutes, variant.durationMin),
  };
}

export const awaitsFinalPrice = (job: Pick<Booking, 'service' | 'finalPrice'>): boolean =>
  job.service.pricingType === 'estimate' && job.finalPrice === null;

interface PriceTerms {
  sameDay: boolean;
  discount?: {amount: number} | null;
  finalPrice?: number | null;
}

export function priceOf(service: Service, terms: PriceTerms): Price {
  const parts = {
    basePrice: service.pricingType === 'fixed' ? service.priceMin : 0,
    addOnTotal: service.addOns.reduce((sum, {price}) => sum + price, 0),
    surcharge: terms.sameDay ? service.sameDaySurcharge : 0,
    finalPrice: terms.finalPrice ?? null,
  };
  const payable = awaitsFinalPrice({service, ...parts}) ? 0 : grossOf(parts);
  const discount = Math.min(terms.discount?.amount ?? 0, payable);
  return {...parts, discount, total: payable - discount};
}

/** A booking's price once a final price is approved. */
export const quotedPrice = (booking: Booking, finalPrice: number): Price =>
  priceOf(booking.service, {
    sameDay: booking.sameDay,
    discount: booking.appliedDiscount,
    finalPrice,
  });

/** The price before discounts, of which the pro's share is taken. */
export const grossOf = (price: Omit<Price, 'discount' | 'total'>): number =>
  (price.finalPrice ?? price.basePrice) + price.addOnTotal + price.surcharge;

export const payoutOf = (gross: number, commissionPercent: number): number =>
  Math.round((gross * (100 - commissionPercent)) / 100);

/** The one discount that the next booking takes: loyalty before referral, then the oldest. */
export const nextDiscount = (discounts: Discount[]): Discount | null =>
  discounts
    .filter(({status}) => status === 'available')
    .sort(
      (a, b) =>
        Number(b.kind === 'loyalty') - Number(a.kind === 'loyalty') || a.createdAt - b.createdAt,
    )[0] ?? null;

export const lowestPrice = (category: Category): number =>
  Math.min(...category.variants.filter(({active}) => active).map(({priceMin}) => priceMin));

/** What the pro earns; the two ends differ while an estimate has no final price. */
export function payoutRange(booking: Booking): {payoutMin: number; payoutMax: number} {
  const {service, commissionPercent, payout} = booking;
  if (!booking.open || !awaitsFinalPrice(booking)) return {payoutMin: payout, payoutMax: payout};
  return {
    payoutMin: payoutOf(service.priceMin, commissionPercent),
    payoutMax: payoutOf(service.priceMax, commissionPercent),
  };
}

/** The most that staff can pay a pro for a job: its whole price, or the top of its estimate. */
export function highestPayout(booking: Booking): number {
  if (!booking.providerId) return 0;
  return awaitsFinalPrice(booking) ? booking.service.priceMax : grossOf(booking);
}
