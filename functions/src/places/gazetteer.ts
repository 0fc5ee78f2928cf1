import type {PlaceMatch, PlaceSearch} from '../../../domain/api/places';
import {CITY_CENTRES} from '../../../domain/geo/districts';
import {MAX_ADDRESS_LENGTH} from '../../../domain/policy';
import {mentionsIn, type Mention} from './mentions';
import {isWellKnown, type Area, type PlaceName} from './placeName';
import {canBeMetro, isMetro, likeliestTowns, WEIGHT} from './ranking';
import {spansIn, type Span} from './spans';
import {wordsOf} from './words';

const MAX_MATCHES = 8;

function matchIn(town: string, area?: Area): PlaceMatch[] {
  const city = area?.city ?? town;
  const centre = area?.centre ?? CITY_CENTRES.find(({name}) => name === city);
  return centre ? [{city, ...(area && {area: area.name}), lat: centre.lat, lng: centre.lng}] : [];
}

const meaningsIn = (town: string, spans: Span[]) =>
  spans.flatMap(({meanings}) => meanings.filter(({towns}) => towns.includes(town)));

/** A barangay's number, or a ZIP code's district, tells a pro less than a name that was typed. */
const isVague = ({kind, name}: PlaceName) =>
  kind === 'zip' || kind === 'neighbourhood' || name.startsWith('Barangay ');

function areaIn(town: string, mentions: Mention[], spans: Span[]): Area | undefined {
  const stated = mentions.filter(({use}) => use === 'stated');
  // "San Antonio Village" is Makati's, but in Pasig it still names Barangay San Antonio.
  const opening = spans.filter(
    span =>
      span.spelling === 'exact' &&
      stated.some(
        ({start, end, meanings}) =>
          span.start === start && span.end < end && meanings.some(({area}) => area),
      ),
  );
  const places = meaningsIn(town, [...stated, ...mentions, ...opening]).filter(({area}) => area);
  const area = (places.find(place => !isVague(place)) ?? places[0])?.area;
  const centre =
    area?.centre ??
    places.find(place => place.area?.centre && place.area.city === area?.city)?.area?.centre;
  return area && {...area, centre};
}

/** A half-typed name alone suggests everything that it could become, best known first. */
const completionsOf = ({meanings}: Mention) =>
  meanings
    .filter(({kind, area}) => area || kind === 'city')
    .toSorted((a, b) => WEIGHT[b.kind] - WEIGHT[a.kind])
    .flatMap(({towns: [town = ''], area}) => matchIn(town, area));

/** A wrong "inside" sends a pro out of town, so it takes more than the best score. */
function isBeyondDoubt(town: string, mentions: Mention[]): boolean {
  const supports = (mention: Mention) => meaningsIn(town, [mention]).length > 0;
  const firm = mentions.some(mention =>
    meaningsIn(town, [mention]).some(place => mention.use === 'stated' || isWellKnown(place)),
  );
  const endsElsewhere = mentions
    .slice(mentions.findLastIndex(supports) + 1)
    .some(
      mention =>
        mention.use !== 'nearby' &&
        !canBeMetro(mention) &&
        mention.meanings.some(({kind}) => kind !== 'townBarangay'),
    );
  // Saints' names repeat all over the country: "San Roque, Socorro" could be anywhere.
  const distinctive = mentions
    .filter(supports)
    .some(
      mention =>
        mention.meanings.every(({towns}) => towns.some(isMetro)) ||
        meaningsIn(town, [mention]).some(({kind}) => kind === 'city' || kind === 'district'),
    );
  return firm && distinctive && !endsElsewhere;
}

/** Reads an address as residents type it, and says whether it is in Metro Manila and where. */
export function findPlace(text: string): PlaceSearch {
  // An address names its place at the end, so that is the part of an overlong one to read.
  const words = wordsOf(text.trim().slice(-MAX_ADDRESS_LENGTH));
  const spans = spansIn(words);
  const mentions = mentionsIn(words, spans);
  const [first] = mentions;
  if (!first) return {verdict: 'unknown', matches: []};

  const towns = likeliestTowns(mentions);
  if (!towns.some(isMetro)) return {verdict: 'outside', matches: []};

  const found =
    first.spelling === 'unfinished'
      ? completionsOf(first)
      : towns.filter(isMetro).flatMap(town => matchIn(town, areaIn(town, mentions, spans)));
  const matches = [
    ...new Map(found.map(match => [`${match.area}, ${match.city}`, match])).values(),
  ];

  const certain =
    matches.length === 1 && towns.every(town => isMetro(town) && isBeyondDoubt(town, mentions));
  return {verdict: certain ? 'inside' : 'ambiguous', matches: matches.slice(0, MAX_MATCHES)};
}
