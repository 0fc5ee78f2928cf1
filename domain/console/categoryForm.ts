/**
 * A category as the editor holds it: what is typed in each field, by the field's path. An editor's
 * changes are then a few entries, which can be laid over whatever a colleague has saved meanwhile.
 */
import type * as z from 'zod';
import {editedCategorySchema, type EditedCategory} from '../api/staff';
import type {Wording} from '../language';
import type {AddOn, Variant} from '../model/catalogue';
import {parsePesos} from '../money';
import {
  CATEGORY_LISTS,
  CATEGORY_PARTS,
  CATEGORY_TEXTS,
  faultsOf,
  type Fault,
  type PartKind,
} from './categoryChecks';
import {pesosText} from './figures';

export type Form = Record<string, string>;

/** In place of an add-on's list of variants. */
export const EVERY_VARIANT = '*';

const each = <K extends string, V>(keys: readonly K[], valueOf: (key: K) => V) =>
  Object.fromEntries(keys.map(key => [key, valueOf(key)])) as Record<K, V>;

function flatten(value: unknown, path: string[] = []): [string, string][] {
  if (value === null) return [];
  if (typeof value !== 'object') return [[path.join('.'), String(value)]];
  return Object.entries(value).flatMap(([key, inner]) => flatten(inner, [...path, key]));
}

export function formOf(stored: EditedCategory): Form {
  const {revision: _revision, ...category} = editedCategorySchema.parse(stored);
  const byId = <T extends {id: string}>(parts: T[], typed?: (part: T) => object) =>
    Object.fromEntries(parts.map(part => [part.id, {...part, ...typed?.(part)}]));
  return Object.fromEntries(
    flatten({
      ...category,
      ...each(CATEGORY_LISTS, name => ({
        en: category[name].map(({en}) => en).join('\n'),
        fil: category[name].map(({fil}) => fil).join('\n'),
      })),
      returns: category.returnHours !== null,
      groups: byId(category.groups),
      variants: byId(category.variants, variant =>
        each(['priceMin', 'priceMax', 'sameDaySurcharge'] as const, name =>
          pesosText(variant[name]),
        ),
      ),
      addOns: byId(category.addOns, ({price, variantIds}) => ({
        price: pesosText(price),
        variantIds: variantIds?.join(' ') ?? EVERY_VARIANT,
      })),
    }),
  );
}

const NEW_PARTS = {
  groups: {},
  variants: {pricingType: 'fixed', durationMin: 60, noticeHours: 3, active: true},
  addOns: {minutes: 0, variantIds: EVERY_VARIANT, active: true},
};

export const newPart = (kind: PartKind, id: string, more: Form = {}): Form =>
  Object.fromEntries(flatten({id, ...NEW_PARTS[kind], ...more}, [kind, id]));

const NEW_CATEGORY = {
  art: 'cleaning',
  active: true,
  firstStart: 8 * 60,
  latestEnd: 20 * 60,
  workLabel: {en: 'In progress', fil: 'Ginagawa na'},
  groupLabel: {en: 'Service', fil: 'Serbisyo'},
  optionLabel: {en: 'Option', fil: 'Pagpipilian'},
  defaultVariantId: 'standard',
  groups: {main: {id: 'main', name: {en: 'Standard', fil: 'Karaniwan'}}},
};

export const blankForm = (id: string, sortOrder: number): Form => ({
  ...Object.fromEntries(flatten({id, sortOrder, ...NEW_CATEGORY})),
  ...newPart('variants', 'standard', {groupId: 'main'}),
});

export const partIds = (form: Form, kind: PartKind): string[] =>
  Object.entries(form).flatMap(([field, id]) => (field === `${kind}.${id}.id` ? id : []));

export const idsIn = (text: string): string[] => text.split(' ').filter(Boolean);

/** Reads the fields under one path. A figure that can't be read becomes -1, which no check allows. */
function readerOf(form: Form, prefix = '') {
  const text = (name: string) => form[prefix + name]?.trim() ?? '';
  const wording = (name: string): Wording => ({en: text(`${name}.en`), fil: text(`${name}.fil`)});
  const linesOf = (all: string) =>
    all
      .split('\n')
      .map(line => line.trim())
      .filter(Boolean);
  return {
    text,
    wording,
    optional: (name: string) => (text(`${name}.en`) || text(`${name}.fil`) ? wording(name) : null),
    flag: (name: string) => text(name) === 'true',
    whole: (name: string) => (/^\d{1,4}$/.test(text(name)) ? Number(text(name)) : -1),
    pesos: (name: string) => parsePesos(text(name)) ?? -1,
    lines(name: string): Wording[] {
      const [en, fil] = [linesOf(wording(name).en), linesOf(wording(name).fil)];
      const length = Math.max(en.length, fil.length);
      return Array.from({length}, (_, line) => ({en: en[line] ?? '', fil: fil[line] ?? ''}));
    },
  };
}

type Reader = ReturnType<typeof readerOf>;

/** Firestore refuses `undefined`, so an absent hint is left out. */
function named(read: Reader) {
  const hint = read.optional('hint');
  return {id: read.text('id'), name: read.wording('name'), ...(hint && {hint})};
}

function variantFrom(read: Reader): Variant {
  const estimate = read.text('pricingType') === 'estimate';
  return {
    ...named(read),
    groupId: read.text('groupId'),
    option: read.optional('option'),
    pricingType: estimate ? 'estimate' : 'fixed',
    priceMin: read.pesos('priceMin'),
    priceMax: read.pesos(estimate ? 'priceMax' : 'priceMin'),
    ...each(['durationMin', 'noticeHours'], read.whole),
    ...each(['sameDayAllowed', 'active'], read.flag),
    sameDaySurcharge: read.flag('sameDayAllowed') ? read.pesos('sameDaySurcharge') : 0,
  };
}

const addOnFrom = (read: Reader): AddOn => ({
  ...named(read),
  covers: read.wording('covers'),
  price: read.pesos('price'),
  minutes: read.whole('minutes'),
  ...(read.text('variantIds') !== EVERY_VARIANT && {variantIds: idsIn(read.text('variantIds'))}),
  active: read.flag('active'),
});

export function categoryFrom(form: Form, revision: number): EditedCategory {
  const read = readerOf(form);
  const parts = (kind: PartKind) => partIds(form, kind).map(id => readerOf(form, `${kind}.${id}.`));
  return {
    revision,
    art: editedCategorySchema.shape.art.parse(read.text('art')),
    active: read.flag('active'),
    ...each(['id', 'defaultVariantId'], read.text),
    ...each(['sortOrder', 'firstStart', 'latestEnd'], read.whole),
    ...each(CATEGORY_TEXTS, read.wording),
    ...each(CATEGORY_LISTS, read.lines),
    returnHours: read.flag('returns')
      ? each(['standard', 'sameDay'], readerOf(form, 'returnHours.').whole)
      : null,
    groups: parts('groups').map(named),
    variants: parts('variants').map(variantFrom),
    addOns: parts('addOns').map(addOnFrom),
  };
}

function limitFault(category: EditedCategory, issue: z.core.$ZodIssue): Fault {
  const kind = CATEGORY_PARTS.find(name => name === issue.path[0]);
  // A part goes by its id, and a line by the field that holds its whole list.
  const field = issue.path
    .flatMap(step =>
      typeof step === 'number' ? ((kind && category[kind][step]?.id) ?? []) : String(step),
    )
    .join('.');
  if (issue.code === 'too_small')
    return {field, code: 'numberTooLow', params: {min: Number(issue.minimum)}};
  if (issue.code !== 'too_big') return {field, code: 'badInput'};
  const params = {max: Number(issue.maximum)};
  if (issue.origin === 'string') return {field, code: 'tooLong', params};
  return {field, code: issue.origin === 'array' ? 'tooMany' : 'numberTooHigh', params};
}

/** All that the server would refuse: what makes no sense, and what is past a limit. */
export const formFaults = (category: EditedCategory): Fault[] => [
  ...faultsOf(category),
  ...(editedCategorySchema.safeParse(category).error?.issues ?? []).map(issue =>
    limitFault(category, issue),
  ),
];
