import type {Wording} from '../language';
import type {AddOn, Art, Category, Variant} from '../model/catalogue';

/** English, then Filipino. One word serves both where Manila says it the same way. */
export const w = (en: string, fil = en): Wording => ({en, fil});

/** A chip in the second row. Without a `name`, the variant is named after its group and chip. */
interface Chip {
  option: Wording | null;
  hint?: Wording;
  name?: Wording;
}

// Firestore refuses `undefined`, so the builders leave an absent field out.
export const chip = (option: Wording, hint?: Wording): Chip => ({option, ...(hint && {hint})});

/** For the only variant of a group. */
export const NO_CHIP: Chip = {option: null};

type Row = Chip & Omit<Variant, 'groupId' | 'name' | 'noticeHours'>;

export const fixed = (
  id: string,
  labels: Chip,
  price: number,
  durationMin: number,
  sameDaySurcharge?: number,
): Row => ({
  id,
  ...labels,
  pricingType: 'fixed',
  priceMin: price,
  priceMax: price,
  durationMin,
  sameDayAllowed: sameDaySurcharge !== undefined,
  sameDaySurcharge: sameDaySurcharge ?? 0,
  active: true,
});

export const estimate = (id: string, [low, high]: [number, number], durationMin: number): Row => ({
  ...fixed(id, NO_CHIP, low, durationMin),
  pricingType: 'estimate',
  priceMax: high,
});

/** A chip in the first row, with its variants. */
export interface Group {
  id: string;
  name: Wording;
  hint?: Wording;
  /** Opens each variant's name, where the chip's own name can't stand alone. */
  title?: Wording;
  noticeHours: number;
  rows: Row[];
}

export const idsIn = (...groups: Group[]): string[] =>
  groups.flatMap(({rows}) => rows.map(({id}) => id));

const lowerFirst = (text: string) => text.charAt(0).toLowerCase() + text.slice(1);

const variantsOf = ({id, name, title = name, noticeHours, rows}: Group): Variant[] =>
  rows.map(row => ({
    groupId: id,
    noticeHours,
    name: row.option
      ? w(
          `${title.en}, ${lowerFirst(row.option.en)}`,
          `${title.fil}, ${lowerFirst(row.option.fil)}`,
        )
      : title,
    ...row,
  }));

export const addOn = (
  id: string,
  name: Wording,
  price: number,
  minutes: number,
  terms: Pick<AddOn, 'covers' | 'variantIds'>,
): AddOn => ({id, name, price, minutes, ...terms, active: true});

type Derived = 'art' | 'sortOrder' | 'active' | 'revision' | 'groups' | 'variants';

export function category(
  draft: Omit<Category, Derived> & {id: Art; groups: Group[]},
): Omit<Category, 'sortOrder'> {
  return {
    ...draft,
    art: draft.id,
    active: true,
    revision: 1,
    groups: draft.groups.map(({id, name, hint}) => ({id, name, ...(hint && {hint})})),
    variants: draft.groups.flatMap(variantsOf),
    checklist: [
      w(
        'ID shown, PPE on, hands and tools sanitised',
        'Naipakita ang ID, suot ang PPE, na-sanitize ang kamay at gamit',
      ),
      ...draft.checklist,
      w('Tools sanitised again, waste bagged', 'Na-sanitize ulit ang gamit, nakasupot ang basura'),
    ],
  };
}
