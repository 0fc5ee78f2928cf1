import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE} from '../../domain/time';
import {onClockSync, serverNow} from '../services/clock';

/** The server's time, renewed on each whole `step`, so that a noon cut-off falls at noon. */
export function useNow(step = MINUTE): number {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = () => {
      const current = serverNow();
      setNow(shown => (Math.floor(shown / step) === Math.floor(current / step) ? shown : current));
      clearTimeout(timer);
      timer = setTimeout(tick, step - (current % step) + 1);
    };
    tick();
    const stopSync = onClockSync(tick);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      stopSync();
      foreground.remove();
    };
  }, [step]);

  return now;
}
