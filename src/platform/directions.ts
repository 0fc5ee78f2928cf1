import type {Point} from '../../domain/model/address';

const asQuery = (place: Point | string) =>
  encodeURIComponent(typeof place === 'string' ? place : `${place.lat},${place.lng}`);

export const googleDirections = (place: Point | string): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${asQuery(place)}`;

export const appleDirections = (place: Point | string): string =>
  `https://maps.apple.com/?daddr=${asQuery(place)}`;
