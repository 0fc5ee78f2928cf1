import {holds, metresToBorder} from './geo/border';
import {AREA_SHAPE, CITY_SHAPES} from './geo/outline';
import type {Point} from './model/address';
import {EDGE_METRES} from './policy';

/** The city lines are rougher than the outline, so the true city can be drawn this far away. */
const NEARBY_CITY_METRES = 1500;

export interface PinLocation {
  /** The outline is too rough to judge a pin at its `edge`, so there the customer names the city. */
  zone: 'inside' | 'edge' | 'outside';
  /** A suggestion for the customer to confirm. A pin beyond the line has none. */
  city?: string;
}

/** The Metro Manila cities that a pin could be in, nearest first. */
export const citiesNear = (point: Point): string[] =>
  CITY_SHAPES.map(({name, shape}) => ({
    name,
    metres: holds(shape, point) ? 0 : metresToBorder(point, shape),
  }))
    .filter(({metres}) => metres <= NEARBY_CITY_METRES)
    .sort((a, b) => a.metres - b.metres)
    .map(({name}) => name);

function zoneOf(point: Point): PinLocation['zone'] {
  if (metresToBorder(point, AREA_SHAPE) <= EDGE_METRES) return 'edge';
  return holds(AREA_SHAPE, point) ? 'inside' : 'outside';
}

export function locatePin(point: Point): PinLocation {
  const zone = zoneOf(point);
  return holds(AREA_SHAPE, point) ? {zone, city: citiesNear(point)[0]} : {zone};
}

/** The pin decides, except at the edge, where the city that the customer named does. */
export function isServed(address: Point & {city: string}): boolean {
  const zone = zoneOf(address);
  return zone === 'edge' ? citiesNear(address).includes(address.city) : zone === 'inside';
}
