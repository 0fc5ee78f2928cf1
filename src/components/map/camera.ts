import {METRES_EAST_PER_DEGREE, METRES_NORTH_PER_DEGREE} from '../../../domain/geo/border';
import water from '../../../domain/geo/water.geo.json';
import type {Point} from '../../../domain/model/address';
import {locatePin} from '../../../domain/serviceArea';

/** On the ground, metres east and south of the middle of Metro Manila. On the screen, points. */
export interface Spot {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Aim {
  /** On the ground. */
  centre: Spot;
  /** To one point of the screen. */
  metres: number;
}

export type Camera = Aim & Size;

const MIDDLE: Point = {lat: 14.57, lng: 121.02};

export const METRES = {closest: 4, district: 24, farthest: 180};

/** A little south of the middle, so that the credit doesn't cover Muntinlupa. */
const OVERVIEW: Aim = {centre: {x: 0, y: 2400}, metres: METRES.farthest};

export const groundOf = ({lat, lng}: Point): Spot => ({
  x: (lng - MIDDLE.lng) * METRES_EAST_PER_DEGREE,
  y: (MIDDLE.lat - lat) * METRES_NORTH_PER_DEGREE,
});

export const pointOf = ({x, y}: Spot): Point => ({
  lat: MIDDLE.lat - y / METRES_NORTH_PER_DEGREE,
  lng: MIDDLE.lng + x / METRES_EAST_PER_DEGREE,
});

export const toScreen = ({centre, metres, width, height}: Camera, ground: Spot): Spot => ({
  x: (ground.x - centre.x) / metres + width / 2,
  y: (ground.y - centre.y) / metres + height / 2,
});

export const toGround = ({centre, metres, width, height}: Camera, screen: Spot): Spot => ({
  x: (screen.x - width / 2) * metres + centre.x,
  y: (screen.y - height / 2) * metres + centre.y,
});

export const apart = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, a.y - b.y);

/** `spot`, moved as far as `from` is from `to`. */
export const carried = (spot: Spot, from: Spot, to: Spot): Spot => ({
  x: spot.x + to.x - from.x,
  y: spot.y + to.y - from.y,
});

/** Close on a pin, unless it is beyond the area, where there would be nothing to see. */
export const aimAt = (pin: Point | null): Aim =>
  pin && locatePin(pin).zone !== 'outside'
    ? {centre: groundOf(pin), metres: METRES.district}
    : OVERVIEW;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export const within = ({width, height}: Size, {x, y}: Spot): Spot => ({
  x: clamp(x, 0, width),
  y: clamp(y, 0, height),
});

/** Magnifies `times`, and brings the ground that was under `from` to `to`. */
export function moved(camera: Camera, times: number, from: Spot, to: Spot): Aim {
  const metres = clamp(camera.metres / times, METRES.closest, METRES.farthest);
  const centre = carried(camera.centre, toGround({...camera, metres}, to), toGround(camera, from));
  return {centre, metres};
}

const [west = 0, south = 0, east = 0, north = 0] = water.bbox;
const NORTH_WEST = groundOf({lat: north, lng: west});
const SOUTH_EAST = groundOf({lat: south, lng: east});

/** Keeps to the part of the world that is drawn, since beyond it the sea would look like land. */
export function cameraOf({centre, metres}: Aim, {width, height}: Size): Camera {
  const across = (width / 2) * metres;
  const down = (height / 2) * metres;
  const x = clamp(centre.x, NORTH_WEST.x + across, SOUTH_EAST.x - across);
  const y = clamp(centre.y, NORTH_WEST.y + down, SOUTH_EAST.y - down);
  return {centre: {x, y}, metres, width, height};
}
