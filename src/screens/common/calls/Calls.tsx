import {lazy, Suspense, useEffect} from 'react';
import {useRing} from '../../../hooks/useOtherSide';
import {closeCall, useCalls} from '../../../store/call';

const CallOverlay = lazy(() => import('./CallOverlay'));

/** Shows a ring or a call over whatever screen is open. Signing out hangs up. */
export function Calls() {
  const ring = useRing();
  const current = useCalls(calls => calls.current);
  useEffect(() => closeCall, []);
  return <Suspense>{(ring || current) && <CallOverlay ring={ring} current={current} />}</Suspense>;
}
