import fc from 'fast-check';
import {grossOf, nextDiscount, payoutOf, priceOf, serviceFrom} from '../../domain/pricing';
import {anyChoice, choose} from './catalogue/choices';
import {forAll} from './forAll';

const anyFixed = anyChoice.filter(({variant}) => variant.pricingType === 'fixed');
const anyEstimate = fc
  .constantFrom('cleaning-renovation', 'aircon-repair', 'hair-highlights')
  .map(id => choose(id));
const anyDiscount = fc.option(fc.record({amount: fc.constantFrom(100_00, 400_00, 5_000_00)}));

test('₱1,000 of cleaning with ₱200 of dishwashing is ₱1,200 and takes three and a half hours', () => {
  const {service} = choose('cleaning-regular-1br', ['dishwashing']);
  expect(priceOf(service, {sameDay: false}).total).toBe(1_200_00);
  expect(service.minutes).toBe(210);
});

test('a fixed total is base, add-ons and surcharge, less the discount, and never negative', () => {
  forAll(anyFixed, fc.boolean(), anyDiscount, ({variant, addOns, service}, sameDay, discount) => {
    let bill = variant.priceMin;
    for (const {price} of addOns) bill += price;
    if (sameDay && variant.sameDayAllowed) bill += variant.sameDaySurcharge;

    const price = priceOf(service, {sameDay, discount});
    expect(price.total).toBe(Math.max(0, bill - (discount?.amount ?? 0)));
    expect(price.basePrice + price.addOnTotal + price.surcharge - price.discount).toBe(price.total);
    expect(grossOf(price)).toBe(bill);
  });
});

test('an estimate costs nothing until it is quoted, and then the quote less the discount', () => {
  forAll(
    anyEstimate,
    fc.integer({min: 100_00, max: 100_000_00}),
    anyDiscount,
    ({service}, finalPrice, discount) => {
      expect(priceOf(service, {sameDay: false, discount})).toMatchObject({total: 0, discount: 0});
      expect(priceOf(service, {sameDay: false, discount, finalPrice}).total).toBe(
        Math.max(0, finalPrice - (discount?.amount ?? 0)),
      );
    },
  );
});

test('an add-on counts once, however often and in whatever order it is named', () => {
  forAll(anyChoice, ({category, choice, service}) => {
    const addOnIds = [...choice.addOnIds, ...choice.addOnIds].reverse();
    expect(serviceFrom(category, {...choice, addOnIds})).toEqual(service);
  });
});

test('Book Again keeps the price through any chain of catalogue changes', () => {
  forAll(
    anyChoice,
    fc.array(fc.integer({min: -100_00, max: 900_00}), {minLength: 1}),
    ({category, choice, service}, changes) => {
      let latest = service;
      for (const change of changes) {
        const edited = structuredClone(category);
        for (const addOn of edited.addOns) addOn.price += change;
        for (const variant of edited.variants) {
          variant.priceMin += change;
          variant.priceMax += change;
          if (variant.sameDayAllowed) variant.sameDaySurcharge += change;
        }
        latest = serviceFrom(edited, choice, latest);
      }
      expect(latest).toEqual(service);
    },
  );
});

test("an add-on that is new in Book Again costs today's price", () => {
  const {category, service} = choose('cleaning-regular-1br', ['dishwashing']);
  const dearer = {...category, addOns: category.addOns.map(addOn => ({...addOn, price: 900_00}))};
  const again = serviceFrom(
    dearer,
    {variantId: service.variantId, addOnIds: ['dishwashing', 'grease-trap']},
    service,
  );
  expect(again.addOns.map(({price}) => price)).toEqual([200_00, 900_00]);
});

test('a retired variant, or an add-on that is not on offer for it, is refused', () => {
  const {category, choice} = choose('aircon-window-1', ['anti-mould']);
  const retiring = field => ({
    ...category,
    [field]: category[field].map(one => ({...one, active: false})),
  });
  expect(() => serviceFrom({...category, active: false}, choice)).toThrow('variantRetired');
  expect(() => serviceFrom(retiring('variants'), choice)).toThrow('variantRetired');
  expect(() => serviceFrom(retiring('addOns'), choice)).toThrow('addOnUnavailable');
  expect(() => choose('aircon-window-1', ['dishwashing'])).toThrow('addOnUnavailable');
  expect(() => choose('aircon-repair', ['anti-mould'])).toThrow('addOnUnavailable');
});

test("a payout is the pro's share to the nearest centavo", () => {
  forAll(fc.nat(100_000_00), fc.nat(100), (gross, commission) => {
    expect(payoutOf(gross, commission)).toBe(
      Number((BigInt(gross) * BigInt(100 - commission) + 50n) / 100n),
    );
  });
});

test('the next discount is the oldest available loyalty one, or else the oldest referral', () => {
  const discount = fc.record({
    kind: fc.constantFrom('loyalty', 'referral'),
    status: fc.constantFrom('available', 'used'),
    createdAt: fc.nat(),
  });
  forAll(fc.uniqueArray(discount, {selector: ({createdAt}) => createdAt}), discounts => {
    const oldest = kind => {
      const usable = discounts.filter(one => one.kind === kind && one.status === 'available');
      return usable.find(one => usable.every(other => one.createdAt <= other.createdAt));
    };
    expect(nextDiscount(discounts)).toBe(oldest('loyalty') ?? oldest('referral') ?? null);
  });
});
