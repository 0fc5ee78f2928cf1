import {lazy, Suspense} from 'react';
import type {Settings} from '../../config/settings';
import type {MapProps, Platform} from '../types';

const LeafletMap = lazy(() => import('./LeafletMap'));

export function streetMap({tileUrl, tileCredit}: Settings): Platform['StreetMap'] {
  if (!tileUrl) return null;
  return function StreetMap(props: MapProps) {
    return (
      <Suspense>
        <LeafletMap {...props} tileUrl={tileUrl} tileCredit={tileCredit} />
      </Suspense>
    );
  };
}
