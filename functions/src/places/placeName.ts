import type {Point} from '../../../domain/model/address';

/** One meaning of a name. "San Juan" has dozens. */
export interface PlaceName {
  name: string;
  kind: MetroKind | ProvincialKind | 'zip';
  /** Where an address with this name can be: Metro Manila cities by name, other towns by an id. */
  towns: string[];
  /** Set for a part of a Metro Manila city. */
  area?: Area;
}

export interface Area {
  name: string;
  city: string;
  centre?: Point;
}

/** A `neighbourhood` is a subdivision, or a district that is neither official nor well known. */
type MetroKind = 'region' | 'city' | 'district' | 'barangay' | 'neighbourhood';

/** A `town` is a city, or lies next to Metro Manila; the rest are `farTown`. */
type ProvincialKind = 'province' | 'town' | 'farTown' | 'townBarangay';

/** Such names are seldom meant, and are often also surnames, streets or everyday words. */
export const isObscure = ({kind}: PlaceName): boolean =>
  kind === 'farTown' || kind === 'townBarangay' || kind === 'neighbourhood';

export const isWellKnown = (place: PlaceName): boolean =>
  !isObscure(place) && place.kind !== 'barangay';
