import {useTheme} from '.';

const light = {
  province: '#E9ECEF',
  water: '#BBDCF5',
  /** Enough tints that no two neighbouring cities share one. */
  cities: ['#FBF3DC', '#E0F2E6', '#ECE9FA', '#FCE9E4'],
  cityLine: '#FFFFFF',
  outline: '#7FA6CF',
  halo: '#FFFFFF',
  names: {city: '#2D3B50', district: '#566378', province: '#5B677A', water: '#245C96'},
  creditGround: 'rgba(255, 255, 255, 0.85)',
};

const dark: typeof light = {
  province: '#222A38',
  water: '#0E3157',
  cities: ['#35445C', '#2A4C52', '#3B4069', '#4A405C'],
  cityLine: '#1A2436',
  outline: '#5583B3',
  halo: '#151E2E',
  names: {city: '#E8EDF5', district: '#C5CFDE', province: '#9AA7BB', water: '#7CB4E3'},
  creditGround: 'rgba(11, 18, 32, 0.85)',
};

export const useMapColours = () => (useTheme().dark ? dark : light);
