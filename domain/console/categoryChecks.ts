/** Whether a category makes sense. The editor shows every fault, and the server refuses the first. */
import type {RefusalCode} from '../api';
import type {EditedCategory} from '../api/staff';
import {LANGUAGES, type Wording} from '../language';
import type {AddOn, Variant} from '../model/catalogue';
import {MAX_FINAL_PRICE, MIN_FINAL_PRICE, SLOT_MINUTES} from '../policy';
import {appliesTo} from '../pricing';
import type {RefusalParams} from '../refusal';

export const CATEGORY_TEXTS = [
  'name',
  'shortName',
  'headline',
  'blurb',
  'workLabel',
  'groupLabel',
  'optionLabel',
] as const;
export const CATEGORY_LISTS = [
  'included',
  'notIncluded',
  'prepare',
  'proBrings',
  'goodToKnow',
  'checklist',
] as const;
export const CATEGORY_PARTS = ['groups', 'variants', 'addOns'] as const;
export type PartKind = (typeof CATEGORY_PARTS)[number];

const MIN_PRICE = 1_00;

/** `field` is a path in which parts go by id: `variants.laundry-fold-5kg.priceMin`. */
export interface Fault {
  field: string;
  code: RefusalCode;
  params?: RefusalParams;
}

const unless = (
  sound: boolean,
  field: string,
  code: RefusalCode,
  params?: RefusalParams,
): Fault[] => (sound ? [] : [{field, code, params}]);

const inBoth = (field: string, wording?: Wording | null, code: RefusalCode = 'bothLanguages') =>
  LANGUAGES.flatMap(language =>
    unless(!wording || wording[language].trim() !== '', `${field}.${language}`, code),
  );

const priced = (field: string, price: number, min: number) =>
  unless(price >= min && price <= MAX_FINAL_PRICE, field, 'priceOutOfBounds', {
    min,
    max: MAX_FINAL_PRICE,
  });

function variantFaults({groups, firstStart, latestEnd}: EditedCategory, variant: Variant): Fault[] {
  const {priceMin, priceMax} = variant;
  const at = (name: keyof Variant) => `variants.${variant.id}.${name}`;
  const fixed = variant.pricingType === 'fixed';
  const firstEnd = Math.ceil(firstStart / SLOT_MINUTES) * SLOT_MINUTES + variant.durationMin;
  return [
    ...(['name', 'option', 'hint'] as const).flatMap(name => inBoth(at(name), variant[name])),
    ...unless(
      groups.some(({id}) => id === variant.groupId),
      at('groupId'),
      'badInput',
    ),
    ...priced(at('priceMin'), priceMin, fixed ? MIN_PRICE : MIN_FINAL_PRICE),
    ...(fixed ? [] : priced(at('priceMax'), priceMax, MIN_FINAL_PRICE)),
    ...unless(fixed ? priceMax === priceMin : priceMax > priceMin, at('priceMax'), 'rangeReversed'),
    ...priced(at('sameDaySurcharge'), variant.sameDaySurcharge, 0),
    ...unless(!variant.active || firstEnd <= latestEnd, at('durationMin'), 'longerThanHours'),
  ];
}

function addOnFaults({variants}: EditedCategory, addOn: AddOn): Fault[] {
  const at = (name: keyof AddOn) => `addOns.${addOn.id}.${name}`;
  const placed = variants.some(({id}) => appliesTo(addOn, id));
  return [
    ...inBoth(at('name'), addOn.name),
    ...inBoth(at('covers'), addOn.covers),
    ...priced(at('price'), addOn.price, 0),
    ...unless(placed, at('variantIds'), 'addOnUnplaced'),
  ];
}

export function faultsOf(category: EditedCategory): Fault[] {
  const {groups, variants, addOns, returnHours, defaultVariantId} = category;
  const distinct = (parts: {id: string}[]) =>
    new Set(parts.map(({id}) => id)).size === parts.length;
  const faster = !returnHours || returnHours.sameDay < returnHours.standard;
  const defaultLives = variants.some(({id, active}) => active && id === defaultVariantId);
  return [
    ...CATEGORY_TEXTS.flatMap(name => inBoth(name, category[name])),
    ...CATEGORY_LISTS.flatMap(name =>
      category[name].flatMap(line => inBoth(name, line, 'linesDiffer')),
    ),
    ...CATEGORY_PARTS.flatMap(kind => unless(distinct(category[kind]), kind, 'badInput')),
    ...unless(category.firstStart < category.latestEnd, 'latestEnd', 'hoursReversed'),
    ...unless(faster, 'returnHours.sameDay', 'returnNotFaster'),
    ...unless(defaultLives, 'defaultVariantId', 'defaultRetired'),
    ...groups.flatMap(({id, name, hint}) => [
      ...inBoth(`groups.${id}.name`, name),
      ...inBoth(`groups.${id}.hint`, hint),
    ]),
    ...variants.flatMap(variant => variantFaults(category, variant)),
    ...addOns.flatMap(addOn => addOnFaults(category, addOn)),
  ];
}

/** Past bookings and the shipped questions name parts by id, so a part is retired and never removed. */
export const keepsAllParts = (before: EditedCategory, after: EditedCategory): boolean =>
  CATEGORY_PARTS.every(kind =>
    before[kind].every(part => after[kind].some(({id}) => id === part.id)),
  );
