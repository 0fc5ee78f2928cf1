import {LAUNCH_CATALOGUE} from '../../../domain/catalogue';
import {categorySchema} from '../../../domain/model/catalogue';
import {addOnsFor, lowestPrice} from '../../../domain/pricing';
import {choose, VARIANTS} from './choices';

const idsOf = parts => parts.map(({id}) => id);
const repeats = values => values.filter((value, at) => values.indexOf(value) !== at);
const everythingIn = value => [
  value,
  ...(value && typeof value === 'object' ? Object.values(value).flatMap(everythingIn) : []),
];

test('Home lists seven categories in order, each with its hours and lowest price', () => {
  const listed = LAUNCH_CATALOGUE.toSorted((a, b) => a.sortOrder - b.sortOrder);
  expect(
    listed.map(one => [one.id, one.firstStart / 60, one.latestEnd / 60, lowestPrice(one)]),
  ).toEqual([
    ['cleaning', 7, 20, 800_00],
    ['laundry', 8, 20, 380_00],
    ['aircon', 8, 18, 700_00],
    ['massage', 9, 23, 600_00],
    ['nails', 9, 21, 400_00],
    ['hair', 8, 21, 400_00],
    ['waxing', 9, 21, 400_00],
  ]);
});

test('there are 54 variants, each with an id and a name of its own', () => {
  const variants = VARIANTS.map(({variant}) => variant);
  expect(variants).toHaveLength(54);
  expect(repeats(idsOf([...variants, ...LAUNCH_CATALOGUE.flatMap(({addOns}) => addOns)]))).toEqual(
    [],
  );
  expect(repeats(variants.map(({name}) => name.en))).toEqual([]);
  expect(repeats(variants.map(({name}) => name.fil))).toEqual([]);
});

test('three jobs are estimates, and only they have a price range', () => {
  const ranged = VARIANTS.map(({variant}) => variant).filter(
    one => one.pricingType === 'estimate' || one.priceMin !== one.priceMax,
  );
  expect(ranged.map(one => [one.id, one.pricingType, one.priceMin, one.priceMax])).toEqual([
    ['cleaning-renovation', 'estimate', 3_000_00, 9_000_00],
    ['aircon-repair', 'estimate', 800_00, 4_500_00],
    ['hair-highlights', 'estimate', 2_500_00, 6_500_00],
  ]);
});

test.each([
  ['aircon-repair', []],
  ['nails-foot-spa', ['gel-removal']],
  ['hair-cut-child', ['hair-spa']],
  ['hair-cut-barber', ['hair-spa', 'beard-trim']],
  ['hair-colour-long', ['extra-haircut', 'hair-spa', 'beard-trim']],
  ['waxing-underarms', ['extra-half-legs', 'eyebrows', 'upper-lip']],
  ['waxing-full-legs', ['extra-underarms', 'eyebrows', 'upper-lip']],
])('%s offers the add-ons %j', (variantId, addOnIds) => {
  const {category, variant} = choose(variantId);
  expect(idsOf(addOnsFor(category, variant))).toEqual(addOnIds);
});

describe.each(LAUNCH_CATALOGUE)('$id', category => {
  const parts = everythingIn(category);

  test('fits the schema, with nothing undefined for Firestore to refuse', () => {
    expect(categorySchema.parse(category)).toEqual(category);
    expect(parts).not.toContain(undefined);
  });

  test('says everything in both languages, and translates every sentence', () => {
    const wordings = parts.filter(part => part?.en !== undefined);
    expect(wordings.length).toBeGreaterThan(50);
    expect(wordings.filter(({en, fil}) => !en.trim() || !fil.trim())).toEqual([]);
    expect(wordings.filter(({en, fil}) => en === fil && en.split(' ').length > 4)).toEqual([]);
  });

  test('refers only to its own groups, variants and add-ons', () => {
    const variantIds = [
      category.defaultVariantId,
      ...parts.flatMap(part => part?.variantIds ?? []),
    ];
    const addOnIds = parts.flatMap(part => part?.withAddOnId ?? part?.withoutAddOnId ?? []);
    expect(idsOf(category.variants)).toEqual(expect.arrayContaining(variantIds));
    expect(idsOf(category.addOns)).toEqual(expect.arrayContaining(addOnIds));
    expect([...new Set(category.variants.map(({groupId}) => groupId))]).toEqual(
      idsOf(category.groups),
    );
  });

  test('has distinct questions and answers, with defaults that exist', () => {
    expect(repeats(idsOf(category.questions))).toEqual([]);
    for (const {options, defaultOptionId} of category.questions) {
      expect(repeats(idsOf(options))).toEqual([]);
      expect([undefined, ...idsOf(options)]).toContain(defaultOptionId);
    }
  });

  test('hides the second row of chips only where there is nothing to choose', () => {
    for (const {groupId, option} of category.variants) {
      const row = category.variants.filter(variant => variant.groupId === groupId);
      expect(option === null).toBe(row.length === 1);
    }
  });

  test('opens and closes its checklist with hygiene', () => {
    expect(category.checklist[0].en).toBe('ID shown, PPE on, hands and tools sanitised');
    expect(category.checklist.at(-1).en).toBe('Tools sanitised again, waste bagged');
  });
});
