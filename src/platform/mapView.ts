import type {Point} from '../../domain/model/address';

const METRO_MANILA: Point = {lat: 14.58, lng: 121.03};

/** A map opens on the pin's streets, or on the whole service area. `zoom` is a tile level. */
export const mapView = (pin: Point | null): {centre: Point; zoom: number} =>
  pin ? {centre: pin, zoom: 16} : {centre: METRO_MANILA, zoom: 10};
