import {useCallback, useLayoutEffect, useRef} from 'react';

/** A handler that stays the same function, so that a memoised part isn't redrawn for its sake. */
export function useSteady<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args: Args) => latest.current(...args), []);
}
