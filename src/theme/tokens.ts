import type {Art} from '../../domain/model/catalogue';

const shared = {
  deep: '#2C5282',
  brand: '#2B6CB0',
  onBrand: '#FFFFFF',
  teal: '#38B2AC',
  sun: '#F6C453',
  sunOnBrand: '#FFF0C2',
  star: '#E09B12',
  /** Tiles are light in both modes, and so is what is written on them. */
  onTile: '#1A202C',
  mutedOnTile: '#4A5568',
};

const light = {
  ...shared,
  sky: '#CFE6FB',
  background: '#F5F7FA',
  card: '#FFFFFF',
  cardEdge: '#FFFFFF',
  sunk: '#EDF2F7',
  text: '#1A202C',
  muted: '#566378',
  line: '#E2E8F0',
  primary: '#2B6CB0',
  primaryTint: '#E6F0FA',
  onPrimary: '#FFFFFF',
  success: '#25784D',
  successTint: '#E3F6EA',
  warning: '#A8480F',
  warningTint: '#FEF0E1',
  danger: '#C53030',
  dangerTint: '#FDECEC',
  mutedTint: '#EDF2F7',
  scrim: 'rgba(11, 18, 32, 0.5)',
};

export type Colour = keyof typeof light;

const dark: typeof light = {
  ...shared,
  sky: '#11233D',
  background: '#0B1220',
  card: '#151E2E',
  cardEdge: '#273449',
  sunk: '#1D293D',
  text: '#E8EDF5',
  muted: '#A9B6C9',
  line: '#273449',
  primary: '#7CC0F2',
  primaryTint: '#17304C',
  onPrimary: '#0B1220',
  success: '#68D391',
  successTint: '#14352B',
  warning: '#F6AD55',
  warningTint: '#3B2C19',
  danger: '#FEA3A3',
  dangerTint: '#42222B',
  mutedTint: '#1D293D',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A colour that has a tint to stand on. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'muted';

export const THEMES = {
  light: {
    dark: false,
    colours: light,
    shadow: '0 6px 18px rgba(44, 82, 130, 0.08)',
    raisedShadow: '0 8px 24px rgba(44, 82, 130, 0.18)',
  },
  dark: {
    dark: true,
    colours: dark,
    shadow: '0 6px 18px rgba(0, 0, 0, 0.15)',
    raisedShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
};

export type Theme = (typeof THEMES)['light'];

/** On Sign-in, deeper than the wash behind other screens, so that the skyline stands in a real sky. */
export const DAY_SKY = {from: '#9CCBF7', to: '#E3F1FD'};

export const TILES: Record<Art, string> = {
  cleaning: '#DCEBFA',
  laundry: '#D5F1EE',
  nails: '#FCE1EC',
  hair: '#FDE6CF',
  massage: '#E6E3FA',
  waxing: '#FCF0C8',
  aircon: '#D6EEFA',
};

export const FONTS = {
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const TYPE = {
  display: {fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5},
  title: {fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3},
  heading: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19},
  body: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14},
};

export const RADIUS = {card: 20, button: 16, chip: 14, round: 999};
export const GUTTER = 16;
export const TARGET = 44;
/** Customers and pros get a column this wide in a wide window. */
export const COLUMN = 480;
