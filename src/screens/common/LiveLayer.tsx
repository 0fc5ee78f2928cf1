import {lazy} from 'react';

/** Nobody needs it before signing in, so it loads with the navigator beside it. */
export const LiveLayer = lazy(() => import('./Live'));
