import {
  getAllProvinces,
  getBarangaysByMunicipality,
  getMunicipalitiesByProvince,
} from '@aivangogh/ph-address';
import {CITY_CENTRES} from '../../../domain/geo/districts';
import {namesIn, TOWN_ALIASES} from './localNames';
import type {PlaceName} from './placeName';
import {keyOf} from './words';
import {withoutBrackets, type ZipRow} from './zipCodes';

const NEIGHBOURS = ['Bulacan', 'Cavite', 'Laguna', 'Rizal'];

/** Residents leave it off: "Molino III" is "Molino". */
const SECTION_NUMBER = /(?<!^Barangay) ([IVX]+|\d+)(-\w)?$/;

const bare = (name: string) => withoutBrackets(name).replace(/^City of | (City|Province)$/i, '');
const idOf = (town: string, province: string) => `${keyOf(bare(town))}, ${keyOf(bare(province))}`;

function namesOfTown(town: string, province: string, code?: string): PlaceName[] {
  const named = (kind: PlaceName['kind']) => (name: string) => ({
    name,
    kind,
    towns: [idOf(town, province)],
  });
  const name = bare(town);
  const isCity = name !== town;
  const near = NEIGHBOURS.includes(province);
  // Barangays matter only where their town could be taken for part of Metro Manila.
  const confusable = near || CITY_CENTRES.some(({city}) => city === name);
  const barangays = code && confusable ? getBarangaysByMunicipality(code) : [];

  return [
    named(isCity || near ? 'town' : 'farTown')(name),
    ...(isCity ? [`${name} City`, `City of ${name}`] : []).map(named('town')),
    ...namesIn(TOWN_ALIASES[town]).map(named('town')),
    // Every town's centre is called this, whatever its barangays there are named.
    named('townBarangay')('Poblacion'),
    ...barangays
      .map(barangay => withoutBrackets(barangay.name).replace(SECTION_NUMBER, ''))
      .map(named('townBarangay')),
  ];
}

/** The rest of the country, so that an address there is recognised and never mistaken for ours. */
export function provincialNames(rows: ZipRow[]): PlaceName[] {
  const provinces = getAllProvinces().flatMap(({name: province, psgcCode}) => {
    const names = [
      ...getMunicipalitiesByProvince(psgcCode).flatMap(town =>
        namesOfTown(town.name, province, town.psgcCode),
      ),
      // The official list puts the largest cities in no province, and the postal one has them.
      ...rows
        .filter(({place, within}) => bare(within) === province && place.endsWith(' City'))
        .flatMap(({place}) => namesOfTown(place, province)),
    ];
    const towns = [...new Set(names.flatMap(place => place.towns))];
    return names.concat(
      [province, `${province} Province`].map(name => ({name, kind: 'province', towns})),
    );
  });
  return provinces.concat(
    rows.map(({zip, place, within}) => ({name: zip, kind: 'zip', towns: [idOf(place, within)]})),
  );
}
