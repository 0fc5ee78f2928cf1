import {getBarangaysByMunicipality, getMunicipalitiesByProvince} from '@aivangogh/ph-address';
import {CITY_CENTRES, DISTRICTS, type Centre} from '../../../domain/geo/districts';
import {FORMERLY_MAKATI, namesIn, NEIGHBOURHOODS} from './localNames';
import type {Area, PlaceName} from './placeName';
import {keyOf} from './words';
import {withoutBrackets, type ZipRow} from './zipCodes';

const METRO_MANILA_CODE = '1300000000';

/** What residents leave off: "Talon Dos" is "Talon", and "East Kamias" is "Kamias". */
const stemOf = (name: string) =>
  name.startsWith('Barangay ')
    ? name.replace(/-[A-Z]$/, '')
    : name
        .replace(/^(North|South|East|West|Central|Greater|NBBS) (?!Triangle|Bay|Proper|Edsa)/, '')
        .replace(/ (North|South|East|West|Uno|Dos|Tres|Nuevo|Viejo|Proper|Itaas|I+|A|\d-A)$/, '');

/** The names in a row of the postal list, such as "Valenzuela CPO - Malinta". */
const namesInRow = ({place}: ZipRow) =>
  withoutBrackets(place)
    .split(/ - |\/|, | and /)
    .filter(name => !/CPO|Boxes/.test(name))
    .map(name => stemOf(name.replace(/ (PO|Subdivision|Subd)\b.*/, '')));

/** Manila files its barangays under districts, and every other city directly. */
function barangaysOf(city: string) {
  return getMunicipalitiesByProvince(METRO_MANILA_CODE)
    .filter(({name}) => name.startsWith(city))
    .flatMap(own => (city === 'Manila' ? getMunicipalitiesByProvince(own.psgcCode) : own))
    .flatMap(parent =>
      getBarangaysByMunicipality(parent.psgcCode).map(({name}) => ({
        name,
        parent: parent.name.replace(' I/II', ''),
      })),
    );
}

function namesOfCity({city, aliases}: Centre, rows: ZipRow[]): PlaceName[] {
  const byKey = new Map<string, PlaceName>();
  const areaNamed = (name: string) => byKey.get(keyOf(name))?.area;
  // Sources are added best first, and the first to claim a name keeps it.
  const add = (kind: PlaceName['kind'], name: string, area?: Area) => {
    const moved = city === 'Taguig' && FORMERLY_MAKATI.test(area?.name ?? '');
    const towns = moved ? [city, 'Makati'] : [city];
    if (!byKey.has(keyOf(name))) byKey.set(keyOf(name), {name, kind, towns, area});
  };

  for (const name of [city, `${city} City`, `City of ${city}`, ...aliases]) add('city', name);

  for (const centre of DISTRICTS.filter(district => district.city === city)) {
    const area = {name: centre.name, city, centre};
    for (const name of [centre.name, ...centre.aliases]) add('district', name, area);
  }

  for (const {name, parent} of barangaysOf(city)) {
    const centre = [parent, stemOf(name), ...name.split(' ')].map(areaNamed).find(Boolean)?.centre;
    for (const form of [name, stemOf(name), parent])
      add('barangay', form, {name: form, city, centre});
  }

  for (const name of [...namesIn(NEIGHBOURHOODS[city]), ...rows.flatMap(namesInRow)]) {
    const official = areaNamed(name.replace(/ (Village|Park|District|Golf|\d)$/, ''));
    add('neighbourhood', name, official ?? areaNamed(`${name} Village`) ?? {name, city});
  }

  for (const {zip} of rows) {
    const sharing = rows.filter(row => row.zip === zip).flatMap(namesInRow);
    const areas = [...new Set(sharing.map(areaNamed))];
    const district = sharing.find(name => byKey.get(keyOf(name))?.kind === 'district');
    add('zip', zip, areas.length === 1 ? areas[0] : areaNamed(district ?? ''));
  }
  return [...byKey.values()];
}

/** The postal list predates the move of ten barangays from Makati to Taguig. */
const cityOfRow = ({place, within}: ZipRow) =>
  /embo|Fort Bonifacio/.test(place) ? 'Taguig' : within;

export function metroNames(rows: ZipRow[]): PlaceName[] {
  const towns = CITY_CENTRES.map(({city}) => city);
  return [
    ...['Metro Manila', 'NCR', 'National Capital Region', 'MM', 'Kalakhang Maynila'].map(
      (name): PlaceName => ({name, kind: 'region', towns}),
    ),
    // Without "City" it is as likely to mean Quezon Province, so it counts for the same.
    {name: 'Quezon', kind: 'province', towns: ['Quezon City']},
    ...CITY_CENTRES.flatMap(centre =>
      namesOfCity(
        centre,
        rows.filter(row => cityOfRow(row).startsWith(centre.city)),
      ),
    ),
  ];
}
