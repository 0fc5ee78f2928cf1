import type {MapProps} from '../../platform/types';

export const PlaceMap = (_: Pick<MapProps, 'pin' | 'onMove'> & {height: number}) => null;
