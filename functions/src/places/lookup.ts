import type {PinDescription, PlaceMatch, PlaceSearch} from '../../../domain/api/places';
import {kmBetween} from '../../../domain/geo/distance';
import {DISTRICTS} from '../../../domain/geo/districts';
import type {Point} from '../../../domain/model/address';
import {isServed, locatePin} from '../../../domain/serviceArea';
import {findPlace} from './gazetteer';
import {searchStreets, streetAt, type Street} from './nominatim';

/** Beyond this from its centre, a district's name would mislead the pro. */
const DISTRICT_KM = 1.2;

function districtAt(point: Point, city?: string): string | undefined {
  return DISTRICTS.filter(district => district.city === city)
    .map(district => ({name: district.name, km: kmBetween(district, point)}))
    .filter(({km}) => km <= DISTRICT_KM)
    .sort((a, b) => a.km - b.km)[0]?.name;
}

function servedMatch({town, ...street}: Street): PlaceMatch[] {
  // Nominatim's city lines are finer than ours.
  const city = town
    ? findPlace(town).matches.find(({area}) => !area)?.city
    : locatePin(street).city;
  if (!city || !isServed({...street, city})) return [];
  const area = districtAt(street, city);
  return [{...street, city, ...(area && {area})}];
}

/** The gazetteer's answer, with streets put first where a Nominatim server is set up. */
export async function searchPlaces(text: string, nominatimUrl?: string): Promise<PlaceSearch> {
  const named = findPlace(text);
  if (!nominatimUrl || named.verdict === 'outside') return named;

  const streets = (await searchStreets(nominatimUrl, text))
    .flatMap(servedMatch)
    .filter(({city}) => named.verdict !== 'inside' || city === named.matches[0]?.city)
    // A long street comes back once for each of its stretches.
    .filter(
      (match, at, all) =>
        at ===
        all.findIndex(
          ({street, area, city}) =>
            street === match.street && area === match.area && city === match.city,
        ),
    );
  // A street's name repeats in other towns, so it never settles that an address is inside.
  const verdict = named.verdict === 'unknown' && streets.length > 0 ? 'ambiguous' : named.verdict;
  return {verdict, matches: [...streets, ...named.matches]};
}

export async function describePin(point: Point, nominatimUrl?: string): Promise<PinDescription> {
  const {zone, city} = locatePin(point);
  return {
    area: districtAt(point, city) ?? null,
    street: nominatimUrl && zone !== 'outside' ? await streetAt(nominatimUrl, point) : null,
  };
}
