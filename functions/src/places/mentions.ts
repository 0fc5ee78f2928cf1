import {isObscure, isWellKnown, type PlaceName} from './placeName';
import {withoutOverlaps, type Span} from './spans';
import type {Word} from './words';

/**
 * A name used as a place. It is `stated` as where the address is, or `borrowed` by something
 * longer ("Makati Medical Center"), or given as `nearby` ("near Cubao").
 */
export interface Mention extends Span {
  use: 'stated' | 'borrowed' | 'nearby';
}

const anyOf = (list: string) => new RegExp(`^(${list.replaceAll(' ', '|')})$`);

const STREET = anyOf(
  'st avenue road boulevard highway expressway extension drive dr lane alley corner',
);
const STREET_QUALIFIER = anyOf('north south east west national service access diversion');
const BUILDING = anyOf('towers? residences? building bldg condo homes');
const OPENS_STREET = anyOf('corner calle kalye along');
/** Titles, and the words that introduce someone: "Gen. Luna", "hanapin si Teresa". */
const OPENS_PERSON = anyOf('jp general president don dona jose si kay ni for aling mang ate kuya');
const OPENS_PROSE = anyOf('ang ng na may mga yung');
const OPENS_NUMBER = anyOf('unit room suite apt door lot block no house floor box \\d+');
const HOUSE_NUMBER = /^\d+[a-z]?$/;
const NEAR = anyOf(
  'near beside behind across opposite before after past boundary border malapit tapat tabi likod harap lampas papuntang',
);
const LINK = anyOf('sa ng of to from the sm');
/** These can follow a place without making it part of a longer name. */
const AFTER_PLACE = anyOf(
  'city town proper area district cbd village subdivision north south east west barangay zone phase block lot unit zip philippines po lang pls please [vx]i* \\d+',
);

const has = (span: Span | undefined, ...kinds: PlaceName['kind'][]) =>
  !!span?.meanings.some(({kind}) => kinds.includes(kind));

const canBeIn = (town: string, span?: Span) =>
  !!span?.meanings.some(({towns}) => towns.includes(town));

/** What is on either side of a span: the words as far as the commas, and any adjoining names. */
function settingOf({start, end}: Span, words: Word[], spans: Span[]) {
  const opening = words.slice(0, start).findLastIndex(({then}) => then === 'break') + 1;
  const before = words.slice(opening, start).map(({text}) => text);
  return {
    before,
    previous: before.at(-1) ?? '',
    next: words[end - 1]?.then === 'break' ? '' : (words[end]?.text ?? ''),
    leader: spans.find(other => other.end === start),
    follower: spans.find(other => other.start === end),
  };
}
type Setting = ReturnType<typeof settingOf>;

/** "Pasay Road", "Alabang-Zapote Road" and "Manila East Road" are not in the towns they name. */
function namesStreet(words: Word[], {end}: Span): boolean {
  for (let at = end; words[at - 1]?.then !== 'break'; at++) {
    const text = words[at]?.text ?? '';
    if (STREET.test(text)) return true;
    if (words[at - 1]?.then !== 'hyphen' && !STREET_QUALIFIER.test(text)) break;
  }
  return false;
}

function namesPerson(words: Word[], span: Span): boolean {
  const {text = '', then = 'break'} = words[span.start - 1] ?? {};
  const initial = then === 'dot' && /^[a-z]$/.test(text);
  const introduced = initial || (then !== 'break' && OPENS_PERSON.test(text));
  return introduced && span.end - span.start === 1 && !has(span, 'city', 'district');
}

/** House, unit and phone numbers have four digits too. */
function isZipCode(span: Span, {previous, next, follower}: Setting, wordCount: number): boolean {
  const beforeItsTown = span.meanings.some(({towns}) =>
    towns.some(town => canBeIn(town, follower)),
  );
  const closes = (!next || next === 'philippines') && (span.start > 0 || wordCount === 1);
  return (beforeItsTown || closes) && !OPENS_NUMBER.test(previous);
}

/** "1234 Dapitan, Sampaloc": a house number is followed by its street, even with no "St.". */
const isBareStreet = (span: Span, {previous}: Setting, spans: Span[]) =>
  span.start === 1 &&
  HOUSE_NUMBER.test(previous) &&
  has(span, 'town', 'province') &&
  has(spans.at(-1), 'district');

const opensName = ({previous, leader}: Setting) =>
  !previous || !!leader || [STREET, BUILDING, AFTER_PLACE].some(cue => cue.test(previous));

const closesName = ({previous, next, follower}: Setting) =>
  !next || !!follower || previous === 'barangay' || AFTER_PLACE.test(next) || NEAR.test(next);

function useOf(span: Span, words: Word[], spans: Span[]): Mention['use'] | null {
  const setting = settingOf(span, words, spans);

  if (namesStreet(words, span) || isBareStreet(span, setting, spans)) return null;
  if (has(span, 'zip')) return isZipCode(span, setting, words.length) ? 'stated' : null;
  if (OPENS_STREET.test(setting.previous) && span.end < words.length) return null;
  if (!setting.leader && namesPerson(words, span)) return null;
  if (setting.before.findLast(text => !LINK.test(text))?.match(NEAR)) return 'nearby';
  if (OPENS_PROSE.test(setting.previous) && !span.meanings.some(isWellKnown)) return null;
  if (span.spelling === 'unfinished') return opensName(setting) ? 'stated' : null;
  if (closesName(setting)) return 'stated';
  return span.spelling === 'exact' && !span.meanings.every(isObscure) ? 'borrowed' : null;
}

/** "Brgy. San Juan" is no city, and the "Manila" of "BGC, Manila" is all of Metro Manila. */
function meaningsOf(mention: Mention, words: Word[], earlier: Mention[]): PlaceName[] {
  const {meanings, start} = mention;
  if (words[start - 1]?.text === 'barangay') {
    const barangays = meanings.filter(({kind, area}) => area || kind === 'townBarangay');
    if (barangays.length > 0) return barangays;
  }
  const inManila = (span: Span) => canBeIn('Manila', span);
  const looseManila =
    has(mention, 'city') &&
    inManila(mention) &&
    !earlier.some(inManila) &&
    earlier.some(other => other.use === 'stated' && has(other, 'city', 'district', 'town'));
  return looseManila ? [] : meanings;
}

/** The names that say where an address is, in the order written. */
export function mentionsIn(words: Word[], allSpans: Span[]): Mention[] {
  const spans = withoutOverlaps(allSpans);
  return spans
    .flatMap(span => {
      const use = useOf(span, words, spans);
      return use ? {...span, use} : [];
    })
    .map((mention, at, all) => ({
      ...mention,
      meanings: meaningsOf(mention, words, all.slice(0, at)),
    }))
    .filter(({meanings}) => meanings.length > 0);
}
