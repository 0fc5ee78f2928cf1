import type {FeatureCollection, MultiPolygon, Polygon} from 'geojson';
import outline from './metro-manila.geo.json';

const {features} = outline as FeatureCollection<
  Polygon | MultiPolygon,
  {kind: 'area'} | {kind: 'city'; name: string}
>;

const joined = (parts: typeof features): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: parts.flatMap(({geometry}) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  ),
});

/** The outline's licence requires this with every map and in the credits. */
export const OUTLINE_ATTRIBUTION = outline.attribution;

/** All of Metro Manila. Positions are `[lng, lat]`. */
export const AREA_SHAPE = joined(features.filter(({properties}) => properties.kind === 'area'));

/** The 17 cities, which tile the area. */
export const CITY_SHAPES: {name: string; shape: MultiPolygon}[] = features.flatMap(feature =>
  feature.properties.kind === 'city'
    ? {name: feature.properties.name, shape: joined([feature])}
    : [],
);
