import {LAUNCH_CATALOGUE} from '../../../domain/catalogue';
import {categoryFrom, formFaults, formOf, newPart} from '../../../domain/console/categoryForm';

const laundry = formOf(LAUNCH_CATALOGUE.find(({id}) => id === 'laundry'));
const SMALL = 'variants.laundry-fold-5kg';
const edited = edits => categoryFrom({...laundry, ...edits}, 1);

test.each(LAUNCH_CATALOGUE)(
  '$id comes out of the editor as it went in, and passes every check',
  stored => {
    const {questions: _questions, ...expected} = stored;
    const category = categoryFrom(formOf(stored), stored.revision);
    expect(category).toStrictEqual(expected);
    expect(formFaults(category)).toEqual([]);
  },
);

test('a price is read however it is typed, and a fixed one has no range', () => {
  const [variant] = edited({[`${SMALL}.priceMin`]: ' P 1,250.5 '}).variants;
  expect(variant).toMatchObject({priceMin: 1250_50, priceMax: 1250_50});
});

test('blank lines and stray spaces in a list are dropped', () => {
  const {included} = edited({'included.en': ' One \r\n\r\nTwo\n', 'included.fil': 'Isa\nDalawa'});
  expect(included).toEqual([
    {en: 'One', fil: 'Isa'},
    {en: 'Two', fil: 'Dalawa'},
  ]);
});

test('a new add-on comes last, and goes with every variant', () => {
  const addOn = edited(newPart('addOns', 'ironing')).addOns.at(-1);
  expect(addOn).toMatchObject({id: 'ironing', active: true});
  expect(addOn).not.toHaveProperty('variantIds');
});

test.each(
  [
    [{'name.fil': ' '}, 'name.fil', 'bothLanguages'],
    [{[`${SMALL}.hint.en`]: ''}, `${SMALL}.hint.en`, 'bothLanguages'],
    [{'prepare.fil': 'Isa lang'}, 'prepare.fil', 'linesDiffer'],
    [{'headline.en': 'x'.repeat(601)}, 'headline.en', 'tooLong'],
    [{'included.en': 'x\n'.repeat(31), 'included.fil': 'x\n'.repeat(31)}, 'included', 'tooMany'],
    [{[`${SMALL}.priceMin`]: '0'}, `${SMALL}.priceMin`, 'priceOutOfBounds'],
    [{[`${SMALL}.pricingType`]: 'estimate'}, `${SMALL}.priceMax`, 'rangeReversed'],
    [{[`${SMALL}.durationMin`]: 'an hour'}, `${SMALL}.durationMin`, 'numberTooLow'],
    [{[`${SMALL}.noticeHours`]: '200'}, `${SMALL}.noticeHours`, 'numberTooHigh'],
    [{[`${SMALL}.durationMin`]: '90', latestEnd: '540'}, `${SMALL}.durationMin`, 'longerThanHours'],
    [{latestEnd: '420'}, 'latestEnd', 'hoursReversed'],
    [{'returnHours.sameDay': '72'}, 'returnHours.sameDay', 'returnNotFaster'],
    [{'variants.laundry-fold-8kg.active': 'false'}, 'defaultVariantId', 'defaultRetired'],
    [{'addOns.comforter.variantIds': ''}, 'addOns.comforter.variantIds', 'addOnUnplaced'],
  ].map(([edits, field, code]) => ({edits, field, code})),
)('$code is reported on $field', ({edits, field, code}) => {
  expect(formFaults(edited(edits))[0]).toMatchObject({field, code});
});
