import type {MultiPolygon} from 'geojson';
import {holds} from '../../../domain/geo/border';
import {DISTRICTS} from '../../../domain/geo/districts';
import {CITY_SHAPES} from '../../../domain/geo/outline';
import {apart, groundOf, pointOf, toScreen, type Camera, type Size, type Spot} from './camera';

export type LabelKind = 'city' | 'district' | 'province' | 'water';

/** Part of the screen. `x` and `y` are its middle. */
export type Box = Spot & Size;

export interface Label extends Box {
  kind: LabelKind;
  text: string;
  fontSize: number;
}

interface Name {
  kind: LabelKind;
  text: string;
  /** Where on the ground it may be written, best first. */
  spots: Spot[];
  /** A city's name never leaves the city. */
  shape?: MultiPolygon;
}

const GRID_METRES = 500;
const DISTRICTS_FROM_METRES = 50;
const SMALL_FROM_METRES = 100;

function extentOf(rings: number[][][], axis: keyof Spot) {
  const values = rings.flat().map(([lng = 0, lat = 0]) => groundOf({lat, lng})[axis]);
  const [first, last] = [Math.min(...values), Math.max(...values)];
  return {first, length: last - first, middle: (first + last) / 2};
}

/** A grid over a city, from its middle outward, so that it is named even when only a corner shows. */
function spotsOver({coordinates}: MultiPolygon): Spot[] {
  const [mainPart = []] = coordinates;
  const middle = {x: extentOf(mainPart, 'x').middle, y: extentOf(mainPart, 'y').middle};
  function steps(axis: keyof Spot) {
    const {first, length} = extentOf(coordinates.flat(), axis);
    return Array.from(
      {length: length / GRID_METRES},
      (_, step) => first + (step + 1) * GRID_METRES,
    );
  }
  const rows = steps('y');
  return steps('x')
    .flatMap(x => rows.map(y => ({x, y, away: apart({x, y}, middle)})))
    .sort((a, b) => a.away - b.away);
}

const named = (kind: LabelKind, text: string, ...at: [lat: number, lng: number][]): Name => ({
  kind,
  text,
  spots: at.map(([lat, lng]) => groundOf({lat, lng})),
});

/** Largest first, for when there isn't room for all. */
const CITIES = CITY_SHAPES.map(({name, shape}): Name => ({
  kind: 'city',
  text: name,
  shape,
  spots: spotsOver(shape),
})).sort((a, b) => b.spots.length - a.spots.length);

const AROUND = [
  named('water', 'Manila Bay', [14.57, 120.84], [14.55, 120.88], [14.55, 120.94], [14.64, 120.91]),
  named(
    'water',
    'Laguna de Bay',
    [14.37, 121.135],
    [14.43, 121.135],
    [14.46, 121.09],
    [14.41, 121.08],
  ),
  named('province', 'BULACAN', [14.78, 120.91], [14.745, 120.965]),
  named('province', 'RIZAL', [14.61, 121.19], [14.59, 121.125]),
  named('province', 'CAVITE', [14.39, 120.91], [14.43, 120.96]),
  named('province', 'LAGUNA', [14.3, 121.07], [14.345, 121.045]),
];

const CLOSE_UP = DISTRICTS.map(({name, lat, lng}) => named('district', name, [lat, lng]));

/** What a pin covers, when its tip is here. */
export const pinBox = ({x, y}: Spot): Box => ({x, y: y - 16, width: 28, height: 42});

export const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** SVG text can't be measured before it is drawn, so this errs a little on the wide side. */
const widthOf = (text: string, fontSize: number) =>
  fontSize * (text.length * 0.55 + text.replace(/[^A-Zmw]/g, '').length * 0.25) + 4;

function place({kind, text, spots, shape}: Name, camera: Camera, taken: Box[]): Label | undefined {
  const fontSize = kind === 'city' && camera.metres < SMALL_FROM_METRES ? 12 : 10;
  const width = widthOf(text, fontSize);
  const height = fontSize + 3;
  // From afar a name is wider than its city, and then only its middle has to be inside.
  const reach = Math.min((width / 2) * camera.metres, 500);
  const inShape = ({x, y}: Spot) =>
    !shape || [0, -reach, reach].every(dx => holds(shape, pointOf({x: x + dx, y})));
  // A pin from a typed address stands exactly where its district's name would be.
  const nudges = kind === 'district' ? [0, height, -height] : [0];

  for (const spot of spots) {
    const {x, y: level} = toScreen(camera, spot);
    if (x < width / 2 + 2 || x > camera.width - width / 2 - 2) continue;
    for (const nudge of nudges) {
      const box = {x, y: level + nudge, width, height};
      const shows = box.y > height * 0.75 && box.y < camera.height - height * 0.75;
      if (shows && !taken.some(other => overlap(box, other)) && inShape(spot))
        return {...box, kind, text, fontSize};
    }
  }
  return undefined;
}

/** The names that fit wholly on the screen, clear of each other and of what is `covered`. */
export function labelsFor(camera: Camera, covered: Box[]): Label[] {
  const labels: Label[] = [];
  const away = ({spots}: Name) => Math.min(...spots.map(spot => apart(spot, camera.centre)));
  const districts =
    camera.metres < DISTRICTS_FROM_METRES ? [...CLOSE_UP].sort((a, b) => away(a) - away(b)) : [];
  // Districts go first because they can't move aside, as a city's name can.
  for (const name of [...districts, ...CITIES, ...AROUND]) {
    const label = place(name, camera, [...covered, ...labels]);
    if (label) labels.push(label);
  }
  return labels;
}
