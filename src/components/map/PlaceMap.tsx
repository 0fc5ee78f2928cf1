import {lazy, Suspense} from 'react';
import {View} from 'react-native';
import {useWords} from '../../hooks/useWords';
import {platform} from '../../platform/current';
import type {MapProps} from '../../platform/types';
import {RADIUS, themed, useTheme} from '../../theme';

const CityMap = lazy(() => import('./CityMap'));

/** Streets where a street map is set up, or else the cities. Without `onMove` it is a still picture. */
export function PlaceMap({height, ...map}: Pick<MapProps, 'pin' | 'onMove'> & {height: number}) {
  const styles = useStyles();
  const {t} = useWords();
  const {dark} = useTheme();
  const Drawn = platform().StreetMap ?? CityMap;
  return (
    <View style={[styles.frame, {height}]}>
      <Suspense fallback={<View aria-busy style={{height}} />}>
        <Drawn
          {...map}
          dark={dark}
          label={t(map.onMove ? 'address.map.movable' : 'address.map.still')}
        />
      </Suspense>
    </View>
  );
}

const useStyles = themed(({colours}) => ({
  frame: {overflow: 'hidden', borderRadius: RADIUS.chip, backgroundColor: colours.sunk},
}));
