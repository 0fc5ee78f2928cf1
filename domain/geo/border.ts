import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {MultiPolygon} from 'geojson';
import type {Point} from '../model/address';

export const METRES_NORTH_PER_DEGREE = 111_195;
const MANILA_LATITUDE = 14.6;
export const METRES_EAST_PER_DEGREE =
  METRES_NORTH_PER_DEGREE * Math.cos((MANILA_LATITUDE * Math.PI) / 180);

export const holds = (shape: MultiPolygon, {lat, lng}: Point): boolean =>
  booleanPointInPolygon([lng, lat], shape);

/**
 * How far a point is from a shape's border, on either side. It takes Manila as flat, which is out
 * by under a metre in a kilometre, because Turf's spherical sum is too slow for a pin being dragged.
 */
export function metresToBorder(point: Point, shape: MultiPolygon): number {
  let nearestSquared = Infinity;
  for (const ring of shape.coordinates.flat()) {
    const corners = ring.map(([lng = 0, lat = 0]) => ({
      x: (lng - point.lng) * METRES_EAST_PER_DEGREE,
      y: (lat - point.lat) * METRES_NORTH_PER_DEGREE,
    }));
    corners.forEach((from, index) => {
      const to = corners[index + 1] ?? from;
      const dx = to.x - from.x;
      const dy = to.y - from.y;
      const along = -(from.x * dx + from.y * dy) / (dx * dx + dy * dy || 1);
      const share = Math.min(1, Math.max(0, along));
      nearestSquared = Math.min(
        nearestSquared,
        (from.x + share * dx) ** 2 + (from.y + share * dy) ** 2,
      );
    });
  }
  return Math.sqrt(nearestSquared);
}
