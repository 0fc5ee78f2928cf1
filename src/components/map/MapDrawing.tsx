import {memo} from 'react';
import Svg, {Circle, Ellipse, G, Path, Text} from 'react-native-svg';
import {AREA_SHAPE, CITY_SHAPES} from '../../../domain/geo/outline';
import water from '../../../domain/geo/water.geo.json';
import {FONTS, useTheme} from '../../theme';
import {useMapColours} from '../../theme/map';
import {groundOf, toScreen, type Camera, type Spot} from './camera';
import {labelsFor, pinBox, type Box, type Label, type LabelKind} from './labels';

function pathOf({coordinates}: {coordinates: number[][][][]}): string {
  const corner = ([lng = 0, lat = 0]: number[]) => {
    const {x, y} = groundOf({lat, lng});
    return `${Math.round(x)} ${Math.round(y)}`;
  };
  return coordinates
    .flat()
    .map(ring => `M${ring.map(corner).join('L')}Z`)
    .join('');
}

/** The cities that share each tint. None of them touch. */
const TINTS = [
  ['Quezon City', 'Makati', 'Las Piñas', 'Navotas'],
  ['Manila', 'Taguig', 'Marikina', 'Valenzuela'],
  ['Caloocan', 'Pasig', 'Parañaque', 'San Juan'],
  ['Malabon', 'Mandaluyong', 'Pasay', 'Muntinlupa', 'Pateros'],
];

const WATER = pathOf(water);
const AREA = pathOf(AREA_SHAPE);
const CITIES = TINTS.map(names =>
  CITY_SHAPES.filter(({name}) => names.includes(name))
    .map(({shape}) => pathOf(shape))
    .join(''),
);

const LINE = {vectorEffect: 'non-scaling-stroke', strokeLinejoin: 'round'} as const;

/** Drawn in metres, so that moving the map changes one transform and none of these paths. */
const Ground = memo(function Ground() {
  const colours = useMapColours();
  return (
    <>
      <Path d={WATER} fill={colours.water} fillRule="evenodd" />
      {CITIES.map((d, tint) => (
        <Path
          key={tint}
          d={d}
          fill={colours.cities[tint]}
          stroke={colours.cityLine}
          strokeWidth={1.75}
          {...LINE}
        />
      ))}
      <Path d={AREA} fill="none" stroke={colours.outline} strokeWidth={1.25} {...LINE} />
    </>
  );
});

const FACES: Record<LabelKind, string> = {
  city: FONTS.bold,
  district: FONTS.medium,
  province: FONTS.semibold,
  water: FONTS.medium,
};

function Name({kind, text, x, y, fontSize}: Label) {
  const {names, halo} = useMapColours();
  const type = {
    x,
    y: y + fontSize * 0.35,
    fontSize,
    fontFamily: FACES[kind],
    textAnchor: 'middle',
  } as const;
  return (
    <>
      {(kind === 'city' || kind === 'district') && (
        <Text
          {...type}
          fill={halo}
          stroke={halo}
          strokeOpacity={0.7}
          strokeWidth={2.5}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...type} fill={names[kind]} letterSpacing={kind === 'province' ? 1 : 0}>
        {text}
      </Text>
    </>
  );
}

function Pin({x, y}: Spot) {
  const {primary, card} = useTheme().colours;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={10} ry={4} fill={primary} opacity={0.25} />
      <Path
        d="M0 0C-5-6-13-15-13-23a13 13 0 0 1 26 0C13-15 5-6 0 0Z"
        fill={primary}
        stroke={card}
        strokeWidth={1.5}
      />
      <Circle cy={-23} r={4.5} fill={card} />
    </G>
  );
}

interface Props {
  camera: Camera;
  /** On the screen. */
  pin: Spot | null;
  /** What lies over the drawing, for names to keep clear of. */
  covered: Box[];
}

export function MapDrawing({camera, pin, covered}: Props) {
  const origin = toScreen(camera, {x: 0, y: 0});
  return (
    <Svg width={camera.width} height={camera.height}>
      <G transform={`translate(${origin.x} ${origin.y}) scale(${1 / camera.metres})`}>
        <Ground />
      </G>
      {labelsFor(camera, pin ? [...covered, pinBox(pin)] : covered).map(label => (
        <Name key={label.text} {...label} />
      ))}
      {pin && <Pin {...pin} />}
    </Svg>
  );
}
