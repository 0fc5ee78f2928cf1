/** An address in the making: how the customer's words, pin and answers add up to a place. */
import * as z from 'zod';
import type {PinDescription, PlaceMatch, PlaceSearch} from './api/places';
import {kmBetween} from './geo/distance';
import {CITY_CENTRES} from './geo/districts';
import {addressSchema, pointSchema, type Address, type Locality, type Point} from './model/address';
import {idSchema} from './model/basics';
import {MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH} from './policy';
import {citiesNear, locatePin} from './serviceArea';

/** The answer at the edge that names none of our cities. */
export const ELSEWHERE = 'elsewhere';

/** No district reaches this far from its centre. */
const SAME_DISTRICT_KM = 4;

// Texts have no limit here: one that is too long must survive until the customer shortens it.
export const addressDraftSchema = z.object({
  id: idSchema,
  label: z.string(),
  text: z.string(),
  notes: z.string(),
  pin: pointSchema.nullable(),
  /** What put the pin there: the text alone, a suggestion that was picked, or the customer. */
  pinnedBy: z.enum(['text', 'suggestion', 'customer']),
  /** The text as it was when the pin last took account of it. */
  pinnedText: z.string(),
  approximate: z.boolean(),
  /** As typed or chosen. Without them, the pin suggests its own. */
  city: z.string().nullable(),
  area: z.string().nullable(),
});
export type AddressDraft = z.infer<typeof addressDraftSchema>;

const NOWHERE = {pin: null, pinnedBy: 'text', approximate: true, city: null, area: null} as const;

export const blankDraft = (id: string, label: string): AddressDraft => ({
  ...NOWHERE,
  id,
  label,
  text: '',
  pinnedText: '',
  notes: '',
});

export const draftOf = ({lat, lng, ...address}: Address): AddressDraft => ({
  ...address,
  pin: {lat, lng},
  pinnedBy: address.approximate ? 'suggestion' : 'customer',
  pinnedText: address.text,
});

type Change = Partial<AddressDraft>;

export const placePin = (pin: Point): Change => ({
  ...NOWHERE,
  pin,
  pinnedBy: 'customer',
  approximate: false,
});

export const confirmPin = (exact: boolean): Change => ({
  approximate: !exact,
  pinnedBy: exact ? 'customer' : 'suggestion',
});

export const pickPlace = ({lat, lng, city, area}: PlaceMatch): Change => ({
  pin: {lat, lng},
  pinnedBy: 'suggestion',
  approximate: true,
  city,
  area: area ?? null,
});

export const nameCity = (city: string): Change => ({city, area: null});

export const isAt = ({pin, city, area}: AddressDraft, match: PlaceMatch): boolean =>
  pin?.lat === match.lat &&
  pin.lng === match.lng &&
  city === match.city &&
  area === (match.area ?? null);

/** The pin follows the text, unless the customer placed it. `search` is the answer for this text. */
export function followText(draft: AddressDraft, search: PlaceSearch | undefined): AddressDraft {
  if (!search || draft.pinnedText === draft.text) return draft;
  const read = {...draft, pinnedText: draft.text};
  const {verdict, matches} = search;
  const stillFits = verdict === 'unknown' || matches.some(match => isAt(draft, match));
  if (draft.pinnedBy === 'customer' || (draft.pinnedBy === 'suggestion' && stillFits)) return read;
  const only = verdict === 'inside' && matches[0];
  return {...read, ...(only ? pickPlace(only) : NOWHERE), pinnedBy: 'text'};
}

function agrees(match: PlaceMatch, pin: Point, nearby: string[]): boolean {
  const wholeCity = CITY_CENTRES.some(({lat, lng}) => lat === match.lat && lng === match.lng);
  return nearby.includes(match.city) && (wholeCity || kmBetween(match, pin) <= SAME_DISTRICT_KM);
}

export interface PinVerdict {
  /** Why the pin won't do, if it won't. */
  fault: 'missing' | 'outside' | 'unanswered' | 'elsewhere' | null;
  locality: Locality | null;
  atEdge: boolean;
  /** The cities to choose among. */
  cities: string[];
  /** The one place that the text names, when the customer's pin is not there. */
  typedElsewhere: PlaceMatch | null;
}

export function judgePin(
  draft: AddressDraft,
  search?: PlaceSearch,
  description?: PinDescription,
): PinVerdict {
  const {pin} = draft;
  const nothing = {locality: null, atEdge: false, cities: [], typedElsewhere: null};
  if (!pin) return {...nothing, fault: 'missing'};
  const located = locatePin(pin);
  if (located.zone === 'outside') return {...nothing, fault: 'outside'};

  const atEdge = located.zone === 'edge';
  const cities = citiesNear(pin);
  const typed = search?.verdict === 'inside' ? search.matches : [];
  const agreed = typed.find(match => agrees(match, pin, cities));
  const verdict = {
    locality: null,
    atEdge,
    cities,
    typedElsewhere: agreed ? null : (typed[0] ?? null),
  };

  // Our city lines are rough, so a nearby city that the customer typed beats the one drawn.
  const city = draft.city ?? (atEdge ? null : (agreed?.city ?? located.city));
  if (!city) return {...verdict, fault: 'unanswered'};
  if (city === ELSEWHERE) return {...verdict, fault: 'elsewhere'};
  const area =
    [
      draft.area,
      city === agreed?.city && agreed.area,
      city === located.city && description?.area,
    ].find(Boolean) || null;
  return {...verdict, fault: null, locality: {city, area}};
}

/** An address may be typed or pasted over several lines. */
export function oneLine(text: string): string {
  const lines = text
    .split('\n')
    .map(line => line.trim().replace(/,$/, ''))
    .filter(Boolean);
  // The commas must not push a text that fitted its field over the limit.
  return lines.join(lines.join(', ').length > MAX_ADDRESS_LENGTH ? ' ' : ', ');
}

/** The address to save, or null while anything is wrong. With no label, it is named for its place. */
export function addressFrom(
  unread: AddressDraft,
  search: PlaceSearch,
  description?: PinDescription,
): Address | null {
  const draft = followText(unread, search);
  const {locality} = judgePin(draft, search, description);
  if (!locality || search.verdict === 'outside') return null;
  const label = draft.label.trim() || (locality.area ?? locality.city).slice(0, MAX_LABEL_LENGTH);
  return (
    addressSchema.safeParse({...draft, ...draft.pin, ...locality, label, text: oneLine(draft.text)})
      .data ?? null
  );
}
