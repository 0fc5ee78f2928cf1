import {distance} from '@turf/distance';
import type {Point} from '../model/address';

export const kmBetween = (a: Point, b: Point): number => distance([a.lng, a.lat], [b.lng, b.lat]);
